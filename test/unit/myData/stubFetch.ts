export function createResponse(requestUrl, { status = 200, body = '', headers = {}, url } = {}) {
  return { status, url: url ?? requestUrl, headers: new Headers(headers), text: async () => body };
}

/** A fetch that gives `replies` in order and then repeats the last. A string is a 200 body. */
export function createStubFetch(...replies) {
  let callCount = 0;
  return jest.fn(async url => {
    const reply = replies[Math.min(callCount++, replies.length - 1)];
    if (reply instanceof Error) {
      throw reply;
    }
    return createResponse(url, typeof reply === 'string' ? { body: reply } : reply);
  });
}

/** Resolves to the failure that `promise` rejects with, or to undefined if it resolves. */
export function catchFailure(promise) {
  return promise.then(
    () => undefined,
    error => error.failure ?? error,
  );
}
