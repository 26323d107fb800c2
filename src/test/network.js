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
