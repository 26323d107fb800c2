/** Returns the path of `url` as a screen case writes it, with `:id` for each UUID. */
export function getApiPath(url) {
  return new URL(url).pathname.replace(/[\da-f-]{36}/g, ':id');
}
