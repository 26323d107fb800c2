// Tests replace the global fetch to simulate network failures, which must not affect fixtures.
const sendRequest = fetch;

async function postJson(url, payload = {}) {
  const response = await sendRequest(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(payload),
  });
  const body = await response.json();
  if (!response.ok) {
    throw new Error(`POST ${url} failed: ${body.message}`);
  }
  return body;
}

/**
 * Creates a test app, with its own database, in the serverProcess.js that listens at `hostUrl`.
 * `callFixture(fixtureName, ...args)` calls a function of fixtures/ there, with the app as first argument.
 */
export async function createRemoteApp(hostUrl) {
  const { appId, url } = await postJson(`${hostUrl}/apps`);
  const controlUrl = `${hostUrl}/apps/${appId}`;
  return {
    url,
    async callFixture(fixtureName, ...args) {
      const fixtureUrl = `${controlUrl}/fixtures/${fixtureName}`;
      const { result } = await postJson(fixtureUrl, { args });
      return result;
    },
    destroy: () => postJson(`${controlUrl}/destroy`),
  };
}
