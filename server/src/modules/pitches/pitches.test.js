import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listInboxTypes } from '@dandali/dev/testing/fixtures/notifications.js';
import {
  buildPitch,
  createTestBacking,
  createTestDraftPitch,
  createTestPitch,
} from '@dandali/dev/testing/fixtures/pitches.js';
import { createTestReports } from '@dandali/dev/testing/fixtures/safety.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const { clock } = app.context;
const viewer = await createTestUser(app);
const otherFounder = await createTestUser(app, { roles: ['founder'] });

async function listPitchIds(query) {
  return getItemIds(
    await viewer.client.get(`/pitches?${new URLSearchParams(query)}`),
  );
}

function postUpdate(user, pitch, body = 'The panels have arrived.') {
  return user.client.post(`/pitches/${pitch.id}/updates`, { body });
}

async function listUpdateIds(pitch) {
  return getItemIds(await viewer.client.get(`/pitches/${pitch.id}/updates`));
}

test('requires the founder role to create a pitch', async () => {
  const response = await viewer.client.post('/pitches', buildPitch(app));

  assertApiError(response, 403, 'ROLE_REQUIRED');
});

test('returns the same pitch for a repeated idempotency key', async () => {
  const values = buildPitch(app, { idempotencyKey: 'pitch-1' });
  const firstResponse = await otherFounder.client.post('/pitches', values);

  const response = await otherFounder.client.post('/pitches', values);

  assert.equal(response.json().id, firstResponse.json().id);
});

const INVALID_FIELD_CASES = [
  ['goalMinor', 0, 'AMOUNT_ZERO'],
  ['deadline', '2027-02-28', 'PITCH_DEADLINE_OUT_OF_RANGE'],
  ['deadline', '2028-03-02', 'PITCH_DEADLINE_OUT_OF_RANGE'],
  ['deadline', '2027-04-31', 'INVALID_FORMAT'],
];

for (const [path, value, code] of INVALID_FIELD_CASES) {
  test(`rejects the ${path} ${value} on 2027-03-01`, async () => {
    clock.setTime('2027-03-01T12:00:00Z');

    const response = await otherFounder.client.post(
      '/pitches',
      buildPitch(app, { [path]: value }),
    );

    assert.deepEqual(response.json().details.fields, [{ path, code }]);
  });
}

test('rejects a currency without an exchange rate', async () => {
  const response = await otherFounder.client.post(
    '/pitches',
    buildPitch(app, { currency: 'JPY' }),
  );

  assertApiError(response, 422, 'CURRENCY_NOT_PAYABLE');
});

test('hides a draft from other members', async () => {
  const { pitch } = await createTestDraftPitch(app);

  assertApiError(
    await viewer.client.get(`/pitches/${pitch.id}`),
    404,
    'NOT_FOUND',
  );
});

test('rejects publishing a draft whose deadline has passed', async () => {
  clock.setTime('2027-03-01T12:00:00Z');
  const { pitch, founder } = await createTestDraftPitch(app, {
    deadline: '2027-03-01',
  });
  clock.setTime('2027-03-02T00:00:00Z');

  const response = await founder.client.post(`/pitches/${pitch.id}/publish`);

  assertApiError(response, 422, 'PITCH_DEADLINE_PASSED');
});

test('changes the goal of a draft', async () => {
  const { pitch, founder } = await createTestDraftPitch(app);

  const response = await founder.client.patch(`/pitches/${pitch.id}`, {
    goalMinor: 250000,
  });

  assert.equal(response.json().goalMinor, 250000);
});

const FROZEN_FIELD_CASES = [
  ['goalMinor', 1],
  ['currency', 'NGN'],
  ['deadline', '2099-01-01'],
];

for (const [field, value] of FROZEN_FIELD_CASES) {
  test(`freezes ${field} at publication`, async () => {
    const { pitch, founder } = await createTestPitch(app);

    const response = await founder.client.patch(`/pitches/${pitch.id}`, {
      [field]: value,
    });

    assertApiError(response, 422, 'PITCH_TERMS_FROZEN');
  });
}

test('edits the title of a live pitch when the terms are sent unchanged', async () => {
  const { pitch, founder } = await createTestPitch(app);

  await founder.client.patch(`/pitches/${pitch.id}`, {
    ...pitch,
    title: 'Ɗanƙoli dryer',
  });

  assert.deepEqual(await listPitchIds({ q: 'dankoli' }), [pitch.id]);
});

const FOUNDER_ROUTES = [
  ['patch', '', {}],
  ['delete', ''],
  ['post', '/publish'],
  ['post', '/cancel'],
  ['post', '/updates', { body: 'News' }],
  ['get', '/backings'],
];

for (const [method, suffix, payload] of FOUNDER_ROUTES) {
  test(`rejects ${method} /pitches/:id${suffix} by another founder`, async () => {
    const { pitch } = await createTestPitch(app);

    const response = await otherFounder.client[method](
      `/pitches/${pitch.id}${suffix}`,
      payload,
    );

    assertApiError(response, 404, 'NOT_FOUND');
  });
}

test('deletes a draft', async () => {
  const { pitch, founder } = await createTestDraftPitch(app);

  await founder.client.delete(`/pitches/${pitch.id}`);

  assert.deepEqual(getItemIds(await founder.client.get('/me/pitches')), []);
});

test('rejects deleting a published pitch', async () => {
  const { pitch, founder } = await createTestPitch(app);

  const response = await founder.client.delete(`/pitches/${pitch.id}`);

  assertApiError(response, 422, 'PITCH_ALREADY_PUBLISHED');
});

test('orders the nearGoal view by progress', async () => {
  const pitchIds = [];
  for (const amountMinor of [90000, 20000]) {
    const { pitch } = await createTestPitch(app, { title: 'Beehives' });
    await createTestBacking(app, pitch, { amountMinor });
    pitchIds.push(pitch.id);
  }

  const listedIds = await listPitchIds({ view: 'nearGoal', q: 'beehives' });

  assert.deepEqual(listedIds, pitchIds);
});

test('omits a funded pitch from the nearGoal view', async () => {
  const { pitch } = await createTestPitch(app, { title: 'Granary' });
  await createTestBacking(app, pitch, { amountMinor: pitch.goalMinor });

  assert.deepEqual(await listPitchIds({ view: 'nearGoal', q: 'granary' }), []);
});

test('lists the open pitches by deadline in the endingSoon view', async () => {
  clock.setTime('2027-03-01T12:00:00Z');
  const pitchIds = [];
  for (const deadline of ['2027-03-20', '2027-03-09', '2027-03-10']) {
    const { pitch } = await createTestPitch(app, { title: 'Kiln', deadline });
    pitchIds.push(pitch.id);
  }
  clock.setTime('2027-03-10T23:59:59Z');

  const listedIds = await listPitchIds({ view: 'endingSoon', q: 'kiln' });

  assert.deepEqual(listedIds, [pitchIds[2], pitchIds[0]]);
});

test('hides a pitch after three reports', async () => {
  const { pitch } = await createTestPitch(app, { title: 'Pyramid' });

  await createTestReports(app, { targetType: 'pitch', targetId: pitch.id });

  assert.deepEqual(await listPitchIds({ q: 'pyramid' }), []);
});

test('embeds the three latest updates in the pitch', async () => {
  const { pitch, founder } = await createTestPitch(app);
  for (const body of ['First', 'Second', 'Third', 'Fourth']) {
    await postUpdate(founder, pitch, body);
  }

  const response = await viewer.client.get(`/pitches/${pitch.id}`);

  const { updates, hasMoreUpdates } = response.json();
  assert.deepEqual(
    updates.map(update => update.body),
    ['Fourth', 'Third', 'Second'],
  );
  assert.equal(hasMoreUpdates, true);
});

test('rejects an update on a draft', async () => {
  const { pitch, founder } = await createTestDraftPitch(app);

  assertApiError(await postUpdate(founder, pitch), 422, 'PITCH_NOT_PUBLISHED');
});

test('rejects the idempotency key of an update with another body', async () => {
  const { pitch, founder } = await createTestPitch(app);
  const url = `/pitches/${pitch.id}/updates`;
  const idempotencyKey = 'first-update';
  await founder.client.post(url, { body: 'Ten panels.', idempotencyKey });

  const response = await founder.client.post(url, {
    body: 'Twelve panels.',
    idempotencyKey,
  });

  assertApiError(response, 409, 'IDEMPOTENCY_KEY_REUSED');
});

test('deletes an update', async () => {
  const { pitch, founder } = await createTestPitch(app);
  const update = (await postUpdate(founder, pitch)).json();

  await founder.client.delete(`/pitch-updates/${update.id}`);

  assert.deepEqual(await listUpdateIds(pitch), []);
});

test('hides an update after three reports', async () => {
  const { pitch, founder } = await createTestPitch(app);
  const update = (await postUpdate(founder, pitch)).json();

  await createTestReports(app, {
    targetType: 'pitchUpdate',
    targetId: update.id,
  });

  assert.deepEqual(await listUpdateIds(pitch), []);
});

test('notifies a member with two backings of an update once', async () => {
  const { pitch, founder } = await createTestPitch(app);
  const { backer } = await createTestBacking(app, pitch);
  await createTestBacking(app, pitch, { backer });
  await postUpdate(founder, pitch);

  await runPeriodicTasks(app);
  await runPeriodicTasks(app);

  assert.deepEqual(await listInboxTypes(app, backer), ['pitch_update_posted']);
});
