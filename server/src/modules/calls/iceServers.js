import { createHmac } from 'node:crypto';

/** Credentials of the TURN REST API (coturn's `use-auth-secret`), which the TURN server rejects after `expiresAt`. */
function createTurnServer({ TURN_URL, TURN_SECRET }, { userId, expiresAt }) {
  const username = `${Math.ceil(expiresAt.getTime() / 1000)}:${userId}`;
  return {
    urls: TURN_URL,
    username,
    credential: createHmac('sha1', TURN_SECRET)
      .update(username)
      .digest('base64'),
  };
}

export function listIceServers(config, { userId, expiresAt }) {
  const iceServers = [];
  if (config.STUN_URL) {
    iceServers.push({ urls: config.STUN_URL });
  }
  if (config.TURN_URL) {
    iceServers.push(createTurnServer(config, { userId, expiresAt }));
  }
  return iceServers;
}
