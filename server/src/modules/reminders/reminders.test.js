import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestEvent } from '@dandali/dev/testing/fixtures/content.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const { clock } = app.context;

beforeEach(() => clock.setTime('2030-03-01T09:00:00Z'));

async function listReminderTimes(user) {
  const { items } = (await user.client.get('/me/reminders')).json();
  return items.map(reminder => reminder.remindAt);
}

for (const role of ['attendee', 'host']) {
  test(`reminds the ${role} of an event an hour before its start`, async () => {
    const user = await createTestUser(app);

    await createTestEvent(app, {
      [role]: user,
      startsAt: '2030-03-09T18:00:00+01:00',
    });

    assert.deepEqual(await listReminderTimes(user), [
      '2030-03-09T16:00:00.000Z',
    ]);
  });
}

test('drops the reminder when the RSVP is cancelled', async () => {
  const attendee = await createTestUser(app);
  const { event } = await createTestEvent(app, { attendee });

  await attendee.client.delete(`/contents/${event.id}/rsvp`);

  assert.deepEqual(await listReminderTimes(attendee), []);
});

test('drops the reminder once the event has started', async () => {
  const { event, host } = await createTestEvent(app);

  clock.setTime(event.startsAt);

  assert.deepEqual(await listReminderTimes(host), []);
});

test('lists only the 40 earliest reminders', async () => {
  const { host } = await createTestEvent(app, {
    startsAt: '2030-04-01T12:00:00Z',
  });
  for (let eventCount = 0; eventCount < 40; eventCount += 1) {
    await createTestEvent(app, { host, startsAt: '2030-03-02T12:00:00Z' });
  }

  assert.deepEqual(
    await listReminderTimes(host),
    Array(40).fill('2030-03-02T11:00:00.000Z'),
  );
});
