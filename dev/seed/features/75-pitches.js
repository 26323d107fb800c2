import { getUtcDate } from '@dandali/common/deadlines.js';
import { getCurrencyExponent } from '@dandali/common/money.js';
import { DAY_MS } from '@dandali/server/src/lib/time.js';
import { processRefunds } from '@dandali/server/src/modules/payments/refunds.js';
import { settleDuePitches } from '@dandali/server/src/modules/pitches/closing.js';
import { announcePitchUpdates } from '@dandali/server/src/modules/pitches/updates.js';
import { createTestBacking } from '../../testing/fixtures/pitches.js';
import { PITCHES } from '../data/pitches.js';

function convertToMinor(amount, currency) {
  return amount * 10 ** getCurrencyExponent(currency);
}

/** Sets the clock to `fraction` of the period in which the pitch has been open. */
function setCampaignTime({ setHoursAgo }, { daysAgo, daysLeft }, fraction) {
  const endDaysAgo = Math.max(-daysLeft, 0);
  setHoursAgo((daysAgo - (daysAgo - endDaysAgo) * fraction) * 24);
}

function uploadCover({ uploadPicture }, founder, [emojiName, gradient]) {
  return uploadPicture(founder, emojiName, { gradient, height: 450 });
}

async function createDraft(seed, founder, data) {
  const { title, summary, cover, currency, goal, daysAgo = 1, daysLeft } = data;
  seed.setHoursAgo(daysAgo * 24);
  await seed.callApi(founder, 'PUT', '/me/roles/founder');
  return seed.callApi(founder, 'POST', '/pitches', {
    title,
    summary,
    currency,
    goalMinor: convertToMinor(goal, currency),
    deadline: getUtcDate(new Date(Date.now() + daysLeft * DAY_MS)),
    coverUrl: cover ? await uploadCover(seed, founder, cover) : null,
  });
}

async function seedBackings(seed, pitch, data) {
  const backings = Object.entries(data.backings);
  for (const [index, [backerKey, amount]] of backings.entries()) {
    setCampaignTime(seed, data, (index + 0.9) / backings.length);
    await createTestBacking(seed.app, pitch, {
      backer: seed.members[backerKey],
      amountMinor: convertToMinor(amount, pitch.currency),
    });
  }
}

async function seedUpdates(seed, pitch, { founderKey, updates = [], ...data }) {
  for (const [index, body] of updates.entries()) {
    setCampaignTime(seed, data, (index + 0.95) / updates.length);
    await seed.callApi(
      seed.members[founderKey],
      'POST',
      `/pitches/${pitch.id}/updates`,
      { body },
    );
  }
  await announcePitchUpdates(seed.app.context);
}

export default async function seedPitches(seed) {
  const { app, callApi, members, setHoursAgo } = seed;
  for (const data of PITCHES) {
    const founder = members[data.founderKey];
    const pitch = await createDraft(seed, founder, data);
    if (data.daysAgo) {
      await callApi(founder, 'POST', `/pitches/${pitch.id}/publish`);
      await seedBackings(seed, pitch, data);
      await seedUpdates(seed, pitch, data);
    }
    if (data.daysLeft < 0) {
      setHoursAgo((-data.daysLeft - 1) * 24);
      await settleDuePitches(app.context);
      await processRefunds(app.context);
    }
  }
}
