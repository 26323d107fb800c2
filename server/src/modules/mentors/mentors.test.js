import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  buildMentorProfile,
  createTestBooking,
  createTestMentor,
} from '@dandali/dev/testing/fixtures/mentors.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';
import moment from 'moment-timezone';

const app = await createSharedTestApp();
const { clock } = app.context;
const viewer = await createTestUser(app);

function buildWindow(startTime, endTime, overrides) {
  return { weekday: 1, startTime, endTime, durationMin: 30, ...overrides };
}

/** Returns the UTC start times, as HH:mm, of the slots on `date` of a new mentor with `profile`. */
async function listSlotTimes(date, profile) {
  const mentor = await createTestMentor(app, profile);
  const response = await viewer.client.get(`/mentors/${mentor.id}`);
  return response
    .json()
    .freeSlots.filter(slot => slot.startAt.startsWith(date))
    .map(slot => slot.startAt.slice(11, 16));
}

/** Creates a mentor for each of `profiles` under one unique topic, and returns the indexes of those that `query` lists. */
async function listMatchingIndexes(profiles, query = '') {
  const topic = randomUUID();
  const mentors = await Promise.all(
    profiles.map(profile =>
      createTestMentor(app, { topics: [topic], ...profile }),
    ),
  );
  const listedIds = getItemIds(
    await viewer.client.get(`/mentors?topic=${topic}&${query}`),
  );
  return listedIds
    .map(id => mentors.findIndex(mentor => mentor.id === id))
    .sort();
}

for (const [date, expectedUtcTime] of [
  ['2027-03-22', '18:00'],
  ['2027-03-29', '17:00'],
  ['2027-05-03', '17:00'],
]) {
  test(`expands a London mentor's Monday 18:00 on ${date} to ${expectedUtcTime}Z`, async () => {
    clock.setTime(moment.utc(date).subtract(10, 'days'));

    const times = await listSlotTimes(date, {
      timeZone: 'Europe/London',
      slots: [buildWindow('18:00', '18:30')],
    });

    assert.deepEqual(times, [expectedUtcTime]);
  });
}

test("expands a Casablanca mentor's 10:00 on 2027-01-18 to 10:00Z", async () => {
  clock.setTime('2027-01-10');

  const times = await listSlotTimes('2027-01-18', {
    timeZone: 'Africa/Casablanca',
    slots: [buildWindow('10:00', '10:30')],
  });

  assert.deepEqual(times, ['10:00']);
});

test('omits the times that a daylight-saving transition skips', async () => {
  clock.setTime('2027-03-20');

  const times = await listSlotTimes('2027-03-28', {
    timeZone: 'Europe/London',
    slots: [buildWindow('00:30', '02:30', { weekday: 7 })],
  });

  assert.deepEqual(times, ['00:30', '01:00']);
});

for (const [description, profile, expectedTimes] of [
  [
    'omits a slot that would end after its window',
    { slots: [buildWindow('09:00', '10:15')] },
    ['09:00', '09:30'],
  ],
  [
    'omits a slot that has started',
    { slots: [buildWindow('07:30', '09:00')] },
    ['08:30'],
  ],
  [
    'ends a window at midnight for an endTime of 00:00',
    { slots: [buildWindow('23:00', '00:00')] },
    ['23:00', '23:30'],
  ],
  ['offers no slot on a date off', { datesOff: ['2027-01-18'] }, []],
  ['offers no slot while paused', { isPaused: true }, []],
]) {
  test(description, async () => {
    clock.setTime('2027-01-18T08:00Z');

    assert.deepEqual(await listSlotTimes('2027-01-18', profile), expectedTimes);
  });
}

test('omits the slots of either duration that overlap a booking', async () => {
  clock.setTime('2027-01-18T08:00Z');
  const { mentor } = await createTestBooking(app, {
    startAt: '2027-01-18T09:30:00Z',
  });

  const response = await viewer.client.get(`/mentors/${mentor.id}`);

  assert.deepEqual(response.json().freeSlots.slice(0, 2), [
    {
      startAt: '2027-01-18T09:00:00.000Z',
      durationMin: 30,
      mentorTime: '09:00',
    },
    {
      startAt: '2027-01-18T10:00:00.000Z',
      durationMin: 30,
      mentorTime: '10:00',
    },
  ]);
});

test('lists a mentor with the next slot that is not booked', async () => {
  clock.setTime('2027-01-18T08:00Z');
  const mentor = await createTestMentor(app, { topics: ['Beekeeping'] });
  await createTestBooking(app, { mentor, startAt: '2027-01-18T09:00:00Z' });

  const response = await viewer.client.get('/mentors?topic=beekeeping');

  assert.equal(response.json().items[0].nextSlotAt, '2027-01-18T09:30:00.000Z');
});

test('lists each spelling of a topic once', async () => {
  await createTestMentor(app, { topics: ['Cold chain'] });
  await createTestMentor(app, { topics: ['cold-chain'] });

  const { topics } = (await viewer.client.get('/mentors')).json();

  assert.equal(topics.filter(topic => /^cold/i.test(topic)).length, 1);
});

test('filters by beginnerFriendly', async () => {
  const profiles = [{ beginnerFriendly: false }, { beginnerFriendly: true }];

  assert.deepEqual(
    await listMatchingIndexes(profiles, 'beginnerFriendly=true'),
    [1],
  );
});

test('filters by an inclusive maxPriceCoins', async () => {
  const profiles = [{ priceCoins: 250 }, { priceCoins: 251 }];

  assert.deepEqual(
    await listMatchingIndexes(profiles, 'maxPriceCoins=250'),
    [0],
  );
});

test('does not list a card-only mentor as free', async () => {
  const profiles = [{ priceCoins: 0 }, { priceCoins: 0, priceMinor: 0 }];

  assert.deepEqual(await listMatchingIndexes(profiles, 'maxPriceCoins=0'), [1]);
});

test('matches search tokens across the name and the profile', async () => {
  const profiles = [
    { name: 'Ọláyẹ̀mí Adéṣínà', about: 'Branding' },
    { name: 'Ọláyẹ̀mí Bello', about: 'Exporting' },
  ];

  assert.deepEqual(await listMatchingIndexes(profiles, 'q=olayemi+brand'), [0]);
});

test('requires every token of a long search', async () => {
  const profiles = [
    { about: 'one two three four five' },
    { about: 'one two three four' },
  ];

  assert.deepEqual(
    await listMatchingIndexes(profiles, 'q=one+two+three+four+five'),
    [0],
  );
});

test('lists no mentor who is paused or has no hours', async () => {
  assert.deepEqual(
    await listMatchingIndexes([{ isPaused: true }, { slots: [] }, {}]),
    [2],
  );
});

test('hides a mentor from a member whom they have blocked', async () => {
  const mentor = await createTestMentor(app);
  await mentor.client.put(`/me/blocks/${viewer.id}`);

  assertApiError(
    await viewer.client.get(`/mentors/${mentor.id}`),
    404,
    'NOT_FOUND',
  );
});

test('requires the mentor role to save a profile', async () => {
  const response = await viewer.client.put(
    '/me/mentor-profile',
    buildMentorProfile(),
  );

  assertApiError(response, 403, 'ROLE_REQUIRED');
});

for (const [description, overrides, expectedField] of [
  [
    'an unknown time zone',
    { timeZone: 'Africa/Atlantis' },
    { path: 'timeZone', code: 'INVALID_FORMAT' },
  ],
  [
    'no topic',
    { topics: [] },
    { path: 'topics', code: 'TOO_FEW_ITEMS', min: 1 },
  ],
  [
    'a window shorter than its session',
    { slots: [buildWindow('09:00', '09:29')] },
    { path: 'slots.0.endTime', code: 'WINDOW_TOO_SHORT' },
  ],
  [
    'overlapping windows of one duration',
    { slots: [buildWindow('09:00', '10:00'), buildWindow('09:45', '11:00')] },
    { path: 'slots', code: 'WINDOWS_OVERLAP' },
  ],
]) {
  test(`rejects a profile with ${description}`, async () => {
    const mentor = await createTestMentor(app);

    const response = await mentor.client.put(
      '/me/mentor-profile',
      buildMentorProfile(overrides),
    );

    assert.deepEqual(response.json().details.fields, [expectedField]);
  });
}

test('lists time zones with their current offset', async () => {
  clock.setTime('2027-07-01');

  const { items } = (await viewer.client.get('/time-zones')).json();

  assert.equal(
    items.find(zone => zone.name === 'Europe/London').utcOffset,
    '+01:00',
  );
});
