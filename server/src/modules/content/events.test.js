import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  buildEvent,
  createTestArticle,
  createTestEvent,
} from '@dandali/dev/testing/fixtures/content.js';
import { listInboxTypes } from '@dandali/dev/testing/fixtures/notifications.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const { clock } = app.context;

beforeEach(() => clock.setTime('2030-03-01T09:00:00Z'));

async function createAttendedEvent(overrides) {
  const attendee = await createTestUser(app);
  return {
    attendee,
    ...(await createTestEvent(app, { attendee, ...overrides })),
  };
}

function updateEvent({ host, event }, changes) {
  return host.client.put(`/contents/${event.id}`, { ...event, ...changes });
}

for (const [description, overrides, expectedError] of [
  [
    'a start in the past',
    { startsAt: '2030-03-01T08:59:00Z' },
    { path: 'startsAt', code: 'EVENT_START_IN_PAST' },
  ],
  [
    'neither venue nor link',
    { onlineUrl: '' },
    { path: 'location', code: 'EVENT_LOCATION_REQUIRED' },
  ],
  [
    'a link that is not a web address',
    { onlineUrl: 'tel:*737#' },
    { path: 'onlineUrl', code: 'WEB_URL_INVALID' },
  ],
]) {
  test(`rejects an event with ${description}`, async () => {
    const host = await createTestUser(app);

    const response = await host.client.post(
      '/contents',
      buildEvent(app, overrides),
    );

    assert.deepEqual(response.json().details.fields, [expectedError]);
  });
}

for (const onlineUrl of [
  'meet.example.com/Abc',
  'Https://meet.example.com/Abc ',
]) {
  test(`normalizes the link "${onlineUrl}"`, async () => {
    const { event } = await createTestEvent(app, { onlineUrl });

    assert.equal(event.onlineUrl, 'https://meet.example.com/Abc');
  });
}

test('hides the online link before an RSVP', async () => {
  const { event } = await createTestEvent(app);
  const member = await createTestUser(app);

  const response = await member.client.get(`/contents/${event.id}`);

  assert.equal(response.json().onlineUrl, null);
});

test('shows the online link after an RSVP', async () => {
  const { event, attendee } = await createAttendedEvent();

  const response = await attendee.client.get(`/contents/${event.id}`);

  assert.equal(response.json().onlineUrl, 'https://meet.example.com/portfolio');
});

test('hides the online link again after the RSVP is cancelled', async () => {
  const { event, attendee } = await createAttendedEvent();

  const response = await attendee.client.delete(`/contents/${event.id}/rsvp`);

  assert.equal(response.json().onlineUrl, null);
});

test('counts concurrent RSVPs of one member once', async () => {
  const { event } = await createTestEvent(app);
  const member = await createTestUser(app);
  const path = `/contents/${event.id}/rsvp`;

  const responses = await Promise.all([
    member.client.put(path),
    member.client.put(path),
  ]);

  assert.deepEqual(
    responses.map(response => response.json().attendeeCount),
    [1, 1],
  );
});

test('rejects an RSVP by the host', async () => {
  const { event, host } = await createTestEvent(app);

  assertApiError(
    await host.client.put(`/contents/${event.id}/rsvp`),
    422,
    'RSVP_OWN_EVENT',
  );
});

test('rejects an RSVP once the event has ended', async () => {
  const { event } = await createTestEvent(app);
  const member = await createTestUser(app);
  clock.setTime(event.endsAt);

  assertApiError(
    await member.client.put(`/contents/${event.id}/rsvp`),
    422,
    'EVENT_ENDED',
  );
});

test('rejects an RSVP to an article', async () => {
  const { article } = await createTestArticle(app);
  const member = await createTestUser(app);

  assertApiError(
    await member.client.put(`/contents/${article.id}/rsvp`),
    404,
    'NOT_FOUND',
  );
});

test('shows the attendees to the host', async () => {
  const { event, host, attendee } = await createAttendedEvent();

  assert.deepEqual(
    getItemIds(await host.client.get(`/contents/${event.id}/attendees`)),
    [attendee.id],
  );
});

test('hides the attendees from an attendee', async () => {
  const { event, attendee } = await createAttendedEvent();

  assertApiError(
    await attendee.client.get(`/contents/${event.id}/attendees`),
    404,
    'NOT_FOUND',
  );
});

test('lists ongoing and future events as upcoming, soonest first', async () => {
  const { event: futureEvent, host } = await createTestEvent(app);
  const { event: ongoingEvent } = await createTestEvent(app, {
    host,
    startsAt: '2030-03-01T12:00:00Z',
  });
  await createTestEvent(app, { host, startsAt: '2030-03-01T10:00:00Z' });
  clock.setTime('2030-03-01T12:30:00Z');

  const response = await host.client.get(
    '/contents?kind=event&period=upcoming&mine=true',
  );

  assert.deepEqual(getItemIds(response), [ongoingEvent.id, futureEvent.id]);
});

test('lists only ended events as past', async () => {
  const { event, host } = await createTestEvent(app);
  await createTestEvent(app, { host, durationMin: 120 });
  clock.setTime(event.endsAt);

  const response = await host.client.get(
    '/contents?kind=event&period=past&mine=true',
  );

  assert.deepEqual(getItemIds(response), [event.id]);
});

test('lists only the events with an RSVP under going', async () => {
  await createTestEvent(app);
  const { event, attendee } = await createAttendedEvent();

  assert.deepEqual(
    getItemIds(await attendee.client.get('/contents?kind=event&going=true')),
    [event.id],
  );
});

for (const [changes, expectedTypes] of [
  [{ startsAt: '2030-03-09T18:00:00Z' }, ['event_rescheduled']],
  [{ durationMin: 120 }, ['event_rescheduled']],
  [{ location: 'Impact Hub, Accra' }, ['event_relocated']],
  [{ onlineUrl: 'https://meet.example.com/new' }, ['event_relocated']],
  [{ body: 'Bring a notebook.' }, []],
]) {
  test(`sends attendees ${expectedTypes[0] ?? 'nothing'} when ${Object.keys(changes)} changes`, async () => {
    const { attendee, ...hostedEvent } = await createAttendedEvent();

    await updateEvent(hostedEvent, changes);

    assert.deepEqual(await listInboxTypes(app, attendee), expectedTypes);
  });
}

test('notifies attendees when the event is deleted', async () => {
  const { event, host, attendee } = await createAttendedEvent();

  await host.client.delete(`/contents/${event.id}`);

  assert.deepEqual(await listInboxTypes(app, attendee), ['event_cancelled']);
});

test('notifies nobody when an ended event is deleted', async () => {
  const { event, host, attendee } = await createAttendedEvent();
  clock.setTime(event.endsAt);

  await host.client.delete(`/contents/${event.id}`);

  assert.deepEqual(await listInboxTypes(app, attendee), []);
});

test('does not notify an attendee who has blocked the host', async () => {
  const { event, host, attendee } = await createAttendedEvent();
  await attendee.client.put(`/me/blocks/${host.id}`);

  await updateEvent({ host, event }, { durationMin: 120 });

  assert.deepEqual(await listInboxTypes(app, attendee), []);
});

test('notifies every member whose RSVP succeeds during the deletion', async () => {
  const { event, host } = await createTestEvent(app);
  const member = await createTestUser(app);

  const [rsvpResponse] = await Promise.all([
    member.client.put(`/contents/${event.id}/rsvp`),
    host.client.delete(`/contents/${event.id}`),
  ]);

  const isNotified = (await listInboxTypes(app, member)).length === 1;
  assert.ok(rsvpResponse.statusCode === 404 || isNotified);
});

test('rejects moving an event into the past', async () => {
  const response = await updateEvent(await createTestEvent(app), {
    startsAt: '2030-02-01T09:00:00Z',
  });

  assertApiError(response, 400, 'VALIDATION_FAILED');
});

test('accepts a new description for an ended event', async () => {
  const { event, host } = await createTestEvent(app);
  clock.setTime(event.endsAt);

  const response = await updateEvent(
    { host, event },
    { body: 'Thank you for coming.' },
  );

  assert.equal(response.json().body, 'Thank you for coming.');
});
