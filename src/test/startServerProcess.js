const { fork } = require('node:child_process');
const { once } = require('node:events');

/** Jest's global set-up. One process serves every test file, because loading the server takes seconds. */
module.exports = async function startServerProcess() {
  const child = fork(require.resolve('@dandali/dev/testing/serverProcess.js'), {
    execArgv: [],
  });
  const [{ hostUrl }] = await once(child, 'message');
  process.env.TEST_HOST_URL = hostUrl;
  // The child stops when Jest's exit closes the channel.
  child.unref();
  child.channel.unref();
};
