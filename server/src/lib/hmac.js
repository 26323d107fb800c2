import { createHmac } from 'node:crypto';

/** `purpose` separates domains, so that equal values of different kinds have unrelated digests. */
export function computeHmac(config, purpose, value) {
  return createHmac('sha256', config.AUTH_SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
