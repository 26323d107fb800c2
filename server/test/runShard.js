import { readdirSync } from 'node:fs';
import { describe } from 'node:test';

const SOURCE_DIRECTORY = new URL('../src/', import.meta.url);
// This directory has one test file for each shard.
const SHARD_COUNT = 3;

/**
 * Runs one shard of the test files under src/ in this process, one file at a time, each as a suite.
 * `node --test` would start a process for each file, and loading the server takes longer than most files' tests.
 */
export async function runShard(shardIndex) {
  const testPaths = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(filePath => filePath.endsWith('.test.js'))
    .sort()
    .filter((_, index) => index % SHARD_COUNT === shardIndex);
  for (const testPath of testPaths) {
    await describe(testPath, () => import(new URL(testPath, SOURCE_DIRECTORY)));
  }
}
