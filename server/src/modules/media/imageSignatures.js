import { timingSafeEqual } from 'node:crypto';
import { getUtcDate } from '@dandali/common/deadlines.js';
import { z } from 'zod';
import { computeHmac } from '../../lib/hmac.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { parseMediaId } from './urls.js';

export const imageSignatureSchema = z.base64url().length(43);

function computeSignature(config, mediaId, time) {
  return computeHmac(config, 'image', `${mediaId}:${getUtcDate(time)}`);
}

/** Returns a URL that serves the image of a removed item too, until the end of the next UTC day. */
export function signImageUrl({ config, clock }, imageUrl) {
  const mediaId = parseMediaId(imageUrl);
  const signature = computeSignature(config, mediaId, clock.getCurrentTime());
  return `${imageUrl}?signature=${signature}`;
}

export function isValidSignature({ config, clock }, { mediaId, signature }) {
  return [clock.getCurrentTime(), getCutoffTime(clock, DAY_MS)].some(time =>
    timingSafeEqual(
      Buffer.from(signature),
      Buffer.from(computeSignature(config, mediaId, time)),
    ),
  );
}
