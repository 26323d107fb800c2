import { uploadTestAudio } from '../../testing/fixtures/content.js';
import {
  decideTestCase,
  suspendTestMember,
} from '../../testing/fixtures/safety.js';
import { createTestUser } from '../../testing/fixtures/users.js';
import {
  CRITICAL_POST,
  FOREX_POSTS,
  PHONE_LISTING,
  REPORTED_MEMBERS,
  VISA_JOB,
  VISA_PODCAST,
} from '../data/moderation.js';

function createReportedMember({ app, setHoursAgo }, key) {
  setHoursAgo(9 * 24);
  return createTestUser(app, {
    ...REPORTED_MEMBERS[key],
    email: `${key}@example.com`,
  });
}

/** Creates an item and reports it. `reports` maps a member's key to `[reason, details]`. */
async function seedCase(
  { callApi, members, setHoursAgo },
  { author, targetType, values, hoursAgo, reports },
) {
  setHoursAgo(hoursAgo);
  const { id } = await callApi(author, 'POST', `/${targetType}s`, values);
  const target = { targetType, targetId: id };
  for (const [index, [key, [reason, details]]] of Object.entries(
    reports,
  ).entries()) {
    setHoursAgo(hoursAgo - index - 1);
    await callApi(members[key], 'POST', '/reports', {
      ...target,
      reason,
      details,
    });
  }
  return target;
}

async function seedSuspension(seed) {
  const { app, members } = seed;
  const author = await createReportedMember(seed, 'forex');
  for (const [index, body] of FOREX_POSTS.entries()) {
    const target = await seedCase(seed, {
      author,
      targetType: 'post',
      values: { type: 'post', body },
      hoursAgo: 96 - index * 30,
      reports: { thabo: ['scam'], halima: ['spam'] },
    });
    await decideTestCase(app, {
      ...target,
      moderator: members.staff,
      outcome: 'removed',
      note: 'This promises guaranteed returns for money sent outside Dandali.',
    });
  }
  await suspendTestMember(app, author, {
    moderator: members.staff,
    note: 'You posted the same investment scheme again after we removed it.',
  });
}

async function seedVisaCases(seed) {
  const author = await createReportedMember(seed, 'visadesk');
  await seedCase(seed, {
    author,
    targetType: 'job',
    values: VISA_JOB,
    hoursAgo: 20,
    reports: {
      tunde: ['scam', 'They asked me for the fee and then for my bank code.'],
      olayemi: ['scam'],
      grace: [
        'impersonation',
        'I rang the hotel. They have never heard of them.',
      ],
    },
  });
  const audio = await uploadTestAudio(seed.app, author, { repeatCount: 8 });
  await seedCase(seed, {
    author,
    targetType: 'content',
    values: { ...VISA_PODCAST, mediaUrl: audio.url },
    hoursAgo: 6,
    reports: {
      idrissa: ['inappropriate', 'From 0:40 he sells forged statements.'],
      amira: ['scam'],
      youssef: ['inappropriate'],
    },
  });
}

async function seedListingCase(seed) {
  const author = await createReportedMember(seed, 'dealz');
  const images = [
    await seed.uploadPicture(author, 'mobile-phone', { gradient: 'sky' }),
    await seed.uploadPicture(author, 'laptop', { gradient: 'lilac' }),
  ];
  await seedCase(seed, {
    author,
    targetType: 'listing',
    values: { ...PHONE_LISTING, images },
    hoursAgo: 11,
    reports: {
      wanjiru: ['scam', 'My cousin sent the half. No rider came.'],
      baraka: ['scam'],
      nakato: ['inappropriate', 'These look stolen.'],
    },
  });
}

export default async function seedModeration(seed) {
  await seedSuspension(seed);
  await seedVisaCases(seed);
  await seedListingCase(seed);
  await seedCase(seed, {
    author: seed.members.kwame,
    targetType: 'post',
    values: { type: 'post', body: CRITICAL_POST },
    hoursAgo: 30,
    reports: { marie: ['other', 'Unfair to the schools that do it properly.'] },
  });
}
