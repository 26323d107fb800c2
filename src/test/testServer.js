import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs the real server, with its own database, for the tests of one file.
 * `callFixture(name, ...args)` calls a function of dev/testing/fixtures in the server's process.
 */
export function setUpTestServer() {
  const pendingCalls = [];
  let child;

  const server = {
    url: null,
    callFixture: (fixtureName, ...args) =>
      new Promise((resolve, reject) => {
        child.send({
          callId: pendingCalls.push({ resolve, reject }) - 1,
          fixtureName,
          args,
        });
      }),
  };

  beforeAll(async () => {
    child = fork(require.resolve('@dandali/dev/testing/serverProcess.js'), {
      execArgv: [],
    });
    [{ url: server.url }] = await once(child, 'message');
    child.on('message', ({ callId, result, errorMessage }) =>
      errorMessage
        ? pendingCalls[callId].reject(new Error(errorMessage))
        : pendingCalls[callId].resolve(result),
    );
  });

  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return server;
}
