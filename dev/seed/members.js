import { uploadFile } from '../testing/fixtures/media.js';
import { createTestUser } from '../testing/fixtures/users.js';
import { MEMBERS } from './data/members.js';
import { renderAvatar } from './pictures.js';

const FIRST_SIGN_UP_DAYS_AGO = 400;
const SIGN_UP_INTERVAL_DAYS = 15;

/** Returns the signed-in members by key. Each signs in with <key>@example.com. */
export async function createMembers({ app, callApi, setHoursAgo }) {
  const members = {};
  for (const [
    index,
    { key, portrait, referrerKey, ...profile },
  ] of MEMBERS.entries()) {
    setHoursAgo((FIRST_SIGN_UP_DAYS_AGO - index * SIGN_UP_INTERVAL_DAYS) * 24);
    const member = await createTestUser(app, {
      ...profile,
      email: `${key}@example.com`,
      deviceId: `seed-${key}`,
      referrerId: members[referrerKey]?.id,
    });
    if (portrait) {
      const { url } = await uploadFile(
        app,
        member,
        await renderAvatar(portrait, index),
      );
      await callApi(member, 'PATCH', '/me', { avatarUrl: url });
    }
    members[key] = member;
  }
  for (const member of Object.values(members)) {
    await callApi(member, 'POST', '/notifications/read');
  }
  return members;
}
