/** Returns an in-process HTTP client. It sends `accessToken`, if given, as a bearer token. */
export function createClient(app, { accessToken } = {}) {
  const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
  function sendRequest(method, url, payload) {
    return app.inject({ method, url, payload, headers });
  }
  return {
    get: url => sendRequest('GET', url),
    post: (url, payload) => sendRequest('POST', url, payload),
    put: (url, payload) => sendRequest('PUT', url, payload),
    patch: (url, payload) => sendRequest('PATCH', url, payload),
    delete: (url, payload) => sendRequest('DELETE', url, payload),
  };
}
