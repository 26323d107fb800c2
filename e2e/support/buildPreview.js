import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createPreviewConfig } from '@dandali/dev/preview/viteConfig.js';
import { build } from 'vite';

/** Builds the preview once per run. Workers read its directory from PREVIEW_DIRECTORY. */
export default async function buildPreview() {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'dandali-preview-'),
  );
  await build(createPreviewConfig({ outputDirectory }));
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
