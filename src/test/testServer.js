import { createRemoteApp } from '@dandali/dev/testing/remoteApp.js';

/** Runs the real server, with its own database, for the tests of one file. See `createRemoteApp` for the result. */
export function setUpTestServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await createRemoteApp(process.env.TEST_HOST_URL));
  });
  afterAll(() => server.destroy());
  return server;
}
