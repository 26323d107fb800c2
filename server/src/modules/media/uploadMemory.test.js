import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { readAudioSample } from '@dandali/dev/testing/fixtures/content.js';
import { buildUploadForm } from '@dandali/dev/testing/fixtures/media.js';
import { createRemoteApp } from '@dandali/dev/testing/remoteApp.js';

const MEGABYTE = 1024 * 1024;
const SERVER_PROCESS_URL = new URL(
  import.meta.resolve('@dandali/dev/testing/serverProcess.js'),
);

// The server has its own process, so that the client's copy of the file is not counted.
test("a 100 MB upload raises the server's memory by less than 50 MB", async testContext => {
  const child = fork(SERVER_PROCESS_URL, { execArgv: [] });
  testContext.after(() => child.disconnect());
  const [{ hostUrl }] = await once(child, 'message');
  const { url, callFixture } = await createRemoteApp(hostUrl);
  const { accessToken } = await callFixture('createTestUser');
  const body = buildUploadForm(
    Buffer.alloc(100 * MEGABYTE, await readAudioSample()),
  );
  await callFixture('startMemorySampling');

  const response = await fetch(`${url}/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}` },
    body,
  });

  const growthMegabytes = (await callFixture('stopMemorySampling')) / MEGABYTE;
  testContext.diagnostic(`Peak RSS growth: ${growthMegabytes.toFixed(1)} MB`);
  assert.equal(response.status, 201);
  assert.ok(growthMegabytes < 50);
});
