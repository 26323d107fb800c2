import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listNotificationsOfType } from '@dandali/dev/testing/fixtures/notifications.js';
import {
  createTestProgramme,
  verifyTestProgramme,
} from '@dandali/dev/testing/fixtures/programmes.js';
import { createTestModerator } from '@dandali/dev/testing/fixtures/safety.js';
import {
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const moderator = await createTestModerator(app);

function declineVerification({ id, revision }) {
  return moderator.client.post(`/staff/programmes/${id}/verify`, {
    verified: false,
    revision,
    reason: 'Name the organisation.',
  });
}

async function isQueued({ id }) {
  return getItemIds(await moderator.client.get('/staff/programmes')).includes(
    id,
  );
}

test('takes a declined programme out of the queue', async () => {
  const { programme } = await createTestProgramme(app);

  await declineVerification(programme);

  assert.equal(await isQueued(programme), false);
});

test('notifies the provider once of the reason for a declined verification', async () => {
  const { programme, provider } = await createTestProgramme(app);

  await declineVerification(programme);
  await declineVerification(programme);

  const { items } = (await provider.client.get('/notifications')).json();
  assert.deepEqual(
    items.map(({ type, params }) => [type, params.note]),
    [['verification_declined', 'Name the organisation.']],
  );
});

test('queues a declined programme again after an edit', async () => {
  const { programme, provider } = await createTestProgramme(app);
  await declineVerification(programme);

  await provider.client.patch(`/programmes/${programme.id}`, {
    title: 'Izuba Solar Scholarship',
  });

  assert.equal(await isQueued(programme), true);
});

test('revokes the mark of a verified programme', async () => {
  const { programme } = await createTestProgramme(app);
  await verifyTestProgramme(app, programme, moderator);

  const response = await declineVerification(programme);

  assert.equal(response.json().verified, false);
});

async function countQueueNotifications(user) {
  return (await listNotificationsOfType(app, user, 'programme_queued')).length;
}

test('notifies staff of a new programme', async () => {
  const newModerator = await createTestModerator(app);

  await createTestProgramme(app);

  assert.equal(await countQueueNotifications(newModerator), 1);
});

for (const [state, decideProgramme] of [
  ['verified', programme => verifyTestProgramme(app, programme)],
  ['declined', declineVerification],
]) {
  test(`notifies staff of an edit to a ${state} programme`, async () => {
    const { programme, provider } = await createTestProgramme(app);
    await decideProgramme(programme);
    const newModerator = await createTestModerator(app);

    await provider.client.patch(`/programmes/${programme.id}`, {
      title: 'Solar Skills Grant',
    });

    assert.equal(await countQueueNotifications(newModerator), 1);
  });
}

test('does not notify staff of an edit to a programme that is already queued', async () => {
  const { programme, provider } = await createTestProgramme(app);
  const newModerator = await createTestModerator(app);

  await provider.client.patch(`/programmes/${programme.id}`, {
    title: 'Solar Skills Grant',
  });

  assert.equal(await countQueueNotifications(newModerator), 0);
});
