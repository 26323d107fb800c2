import { z } from 'zod';
import { REFERRAL_CODE_LENGTH } from './auth.js';
import { idSchema } from './schemas.js';

/** AndroidManifest.xml repeats this prefix. It keeps links apart from the API, which has the same origin. */
export const LINK_PATH_PREFIX = '/go';

const referralCodeSchema = z
  .string()
  .toUpperCase()
  .length(REFERRAL_CODE_LENGTH)
  .regex(/^[A-Z0-9]+$/);

/** A link is `{ type, id }`, and its path is `/go/<type>/<id>`. */
const ID_SCHEMAS_BY_LINK_TYPE = {
  business: idSchema,
  listing: idSchema,
  job: idSchema,
  mentor: idSchema,
  pitch: idSchema,
  programme: idSchema,
  article: idSchema,
  podcast: idSchema,
  event: idSchema,
  post: idSchema,
  profile: idSchema,
  invitation: referralCodeSchema,
};

export const LINK_TYPES = Object.keys(ID_SCHEMAS_BY_LINK_TYPE);

// With a link path appended, this gives dandali://go/<type>/<id>.
const APP_BASE_URL = 'dandali:/';
/** Opens the app without a destination. */
export const APP_HOME_URL = `${APP_BASE_URL}${LINK_PATH_PREFIX}`;
// Chat apps append tracking parameters.
const TYPE_AND_ID_PATTERN = /^([a-z]+)\/([^/?#]+)\/?(?:[?#]|$)/;

/** Returns the URL of the public page of `link` on the server at `baseUrl`. */
export function buildLinkUrl(baseUrl, { type, id }) {
  return `${baseUrl}${LINK_PATH_PREFIX}/${type}/${id}`;
}

export function buildAppUrl(link) {
  return buildLinkUrl(APP_BASE_URL, link);
}

/** Returns the link in its canonical form, or null if `type` or `id` is invalid. */
export function parseLink({ type, id }) {
  if (!LINK_TYPES.includes(type)) {
    return null;
  }
  const result = ID_SCHEMAS_BY_LINK_TYPE[type].safeParse(id);
  return result.success ? { type, id: result.data } : null;
}

/** Returns the link in `url`, an app URL or a page of the server at `baseUrl`. Returns null for any other URL. */
export function parseLinkUrl(url, baseUrl) {
  const prefix = [APP_BASE_URL, baseUrl]
    .map(base => `${base}${LINK_PATH_PREFIX}/`)
    .find(candidate => url.startsWith(candidate));
  if (!prefix) {
    return null;
  }
  const [, type, id] = TYPE_AND_ID_PATTERN.exec(url.slice(prefix.length)) ?? [];
  return parseLink({ type, id });
}
