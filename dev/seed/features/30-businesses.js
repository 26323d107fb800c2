import { BUSINESSES } from '../data/businesses.js';

const FIRST_BUSINESS_DAYS_AGO = 120;
const BUSINESS_INTERVAL_DAYS = 7;

function uploadLogo({ uploadPicture }, owner, [emojiName, gradient]) {
  return uploadPicture(owner, emojiName, { gradient, width: 256, height: 256 });
}

export default async function seedBusinesses(seed) {
  const { callApi, members, setHoursAgo } = seed;
  let daysAgo = FIRST_BUSINESS_DAYS_AGO;
  for (const [ownerKey, { logo, ...values }] of Object.entries(BUSINESSES)) {
    const owner = members[ownerKey];
    setHoursAgo(daysAgo * 24);
    await callApi(owner, 'PUT', '/me/roles/seller');
    await callApi(owner, 'PUT', '/me/business', {
      ...values,
      logoUrl: logo ? await uploadLogo(seed, owner, logo) : null,
      published: true,
    });
    daysAgo -= BUSINESS_INTERVAL_DAYS;
  }
}
