const sendRequest = global.fetch;

afterEach(() => {
  global.fetch = sendRequest;
});

function interceptNextRequest(method, pathPattern, handleRequest) {
  global.fetch = (request, options) => {
    if (
      request.method !== method ||
      !pathPattern.test(new URL(request.url).pathname)
    ) {
      return sendRequest(request, options);
    }
    global.fetch = sendRequest;
    return handleRequest(request);
  };
}

/** Makes the next matching request fail before it reaches the server. */
export function failNextRequest(method, pathPattern) {
  interceptNextRequest(method, pathPattern, () =>
    Promise.reject(new TypeError('fetch failed')),
  );
}

/** Answers the next matching request with status 500, which a query does not retry. */
export function failNextRequestWithServerError(method, pathPattern) {
  interceptNextRequest(
    method,
    pathPattern,
    async () => new Response(null, { status: 500 }),
  );
}

/** Lets the server handle the next matching request, then loses the reply. */
export function dropNextResponse(method, pathPattern) {
  interceptNextRequest(method, pathPattern, async request => {
    await sendRequest(request);
    throw new TypeError('fetch failed');
  });
}

/** Delays the next matching request until the returned function is called. */
export function pauseNextRequest(method, pathPattern) {
  let resumeRequest;
  const resumption = new Promise(resolve => {
    resumeRequest = resolve;
  });
  interceptNextRequest(method, pathPattern, async request => {
    await resumption;
    return sendRequest(request);
  });
  return resumeRequest;
}

/** Lets the server handle the next matching request, then resolves with a function that delivers the reply. */
export function pauseNextResponse(method, pathPattern) {
  return new Promise(resolve => {
    interceptNextRequest(method, pathPattern, async request => {
      const response = await sendRequest(request);
      await new Promise(resumeResponse => resolve(resumeResponse));
      return response;
    });
  });
}
