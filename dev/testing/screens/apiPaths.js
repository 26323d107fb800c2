/** A signed-in app requests these once at start-up, whichever screen opens next. */
export const STARTUP_API_PATHS = ['/me', '/me/reminders', '/posts'];

/** Returns the path of `url` as a screen case writes it, with `:id` for each UUID. */
export function getApiPath(url) {
  return new URL(url).pathname.replace(/[\da-f-]{36}/g, ':id');
}
