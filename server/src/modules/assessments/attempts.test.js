import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildTestAnswers,
  completeTestAttempt,
  createAssessedUser,
  startTestAttempt,
} from '@dandali/dev/testing/fixtures/assessments.js';
import { runPeriodicTasks } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
} from '@dandali/dev/testing/serverTest.js';
import { DAY_MS, MINUTE_MS } from '../../lib/time.js';

const app = await createSharedTestApp();
const { clock } = app.context;
const START_TIME = '2027-03-01T09:00:00Z';

async function startAttemptForNewUser() {
  clock.setTime(START_TIME);
  const user = await createTestUser(app);
  const attempt = await startTestAttempt(app, user);
  return { user, attempt, url: `/assessment-attempts/${attempt.id}` };
}

async function getOwnBadges(user) {
  return (await user.client.get(`/users/${user.id}`)).json().badges;
}

test('sends the answer key in no reply', async () => {
  const { user, url } = await startAttemptForNewUser();

  const responses = [
    await user.client.post('/assessments/design/attempts'),
    await user.client.get(url),
    await user.client.post(`${url}/submit`, {}),
    await user.client.get('/assessments'),
  ];

  for (const { body } of responses) {
    assert.match(body, /"track":"design"/);
    assert.doesNotMatch(body, /answerKey|correctOption|wrongOptions/);
  }
});

for (const [score, expectedBadges] of [
  [70, [{ track: 'design', score: 70 }]],
  [65, []],
]) {
  test(`grants ${expectedBadges.length} badges for a score of ${score}%`, async () => {
    const user = await createAssessedUser(app, { scores: { design: score } });

    assert.deepEqual(await getOwnBadges(user), expectedBadges);
  });
}

test('creates one attempt for concurrent starts', async () => {
  const user = await createTestUser(app);

  const attempts = await Promise.all(
    [1, 2, 3].map(() => startTestAttempt(app, user)),
  );

  assert.equal(new Set(attempts.map(attempt => attempt.id)).size, 1);
  assert.equal(
    (await app.context.db('assessmentAttempts').where({ userId: user.id }))
      .length,
    1,
  );
});

test('resumes with the same questions, the saved answers and the remaining time', async () => {
  const { user, attempt, url } = await startAttemptForNewUser();
  const answers = attempt.answers.with(0, 2);
  await user.client.patch(url, { answers });
  clock.advanceTime(10 * MINUTE_MS);

  const response = await user.client.get(url);

  assert.deepEqual(response.json(), {
    ...attempt,
    answers,
    remainingMs: 1_200_000,
  });
});

test('keeps a saved answer that a later request leaves null', async () => {
  const { user, attempt, url } = await startAttemptForNewUser();
  await user.client.patch(url, { answers: attempt.answers.with(0, 2) });

  await user.client.patch(url, { answers: attempt.answers.with(1, 0) });

  assert.deepEqual((await user.client.get(url)).json().answers.slice(0, 3), [
    2,
    0,
    null,
  ]);
});

for (const [elapsedMs, expectedStatus] of [
  [30 * MINUTE_MS - 1, 204],
  [30 * MINUTE_MS, 409],
]) {
  test(`returns ${expectedStatus} for an answer ${elapsedMs} ms after the start`, async () => {
    const { user, url } = await startAttemptForNewUser();
    clock.advanceTime(elapsedMs);

    const response = await user.client.patch(url, {
      answers: Array(20).fill(0),
    });

    assert.equal(response.statusCode, expectedStatus);
  });
}

test('ignores the answers of a late submission, whatever time the device claims', async () => {
  const { user, url } = await startAttemptForNewUser();
  await user.client.patch(url, await buildTestAnswers(app, user, 40));
  const { answers } = await buildTestAnswers(app, user, 100);
  clock.advanceTime(30 * MINUTE_MS);

  const response = await user.client.post(`${url}/submit`, {
    answers,
    remainingMs: 60_000,
    submittedAt: START_TIME,
  });

  assert.equal(response.json().score, 40);
});

test('grades an abandoned attempt in the periodic task', async () => {
  const { user, url } = await startAttemptForNewUser();
  await user.client.patch(url, await buildTestAnswers(app, user, 80));
  clock.advanceTime(30 * MINUTE_MS);

  await runPeriodicTasks(app);

  assert.deepEqual(await getOwnBadges(user), [{ track: 'design', score: 80 }]);
});

test('keeps the score when a submission is repeated with other answers', async () => {
  const { user, url } = await startAttemptForNewUser();
  await user.client.post(
    `${url}/submit`,
    await buildTestAnswers(app, user, 50),
  );

  const response = await user.client.post(
    `${url}/submit`,
    await buildTestAnswers(app, user, 100),
  );

  assert.equal(response.json().score, 50);
});

for (const [elapsedMs, expectedStatus] of [
  [30 * MINUTE_MS, 409],
  [30 * DAY_MS - 1, 409],
  [30 * DAY_MS, 201],
]) {
  test(`returns ${expectedStatus} for a retake ${elapsedMs} ms after the start`, async () => {
    const { user } = await startAttemptForNewUser();
    clock.advanceTime(elapsedMs);

    const response = await user.client.post('/assessments/design/attempts');

    assert.equal(response.statusCode, expectedStatus);
  });
}

for (const [retakeScore, expectedScore] of [
  [75, 80],
  [95, 95],
]) {
  test(`sets an 80% badge to ${expectedScore}% after a retake of ${retakeScore}%`, async () => {
    const user = await createAssessedUser(app, { scores: { design: 80 } });
    clock.advanceTime(30 * DAY_MS);

    await completeTestAttempt(app, user, { score: retakeScore });

    assert.deepEqual(await getOwnBadges(user), [
      { track: 'design', score: expectedScore },
    ]);
  });
}

test('hides an attempt from another member', async () => {
  const { url } = await startAttemptForNewUser();
  const otherUser = await createTestUser(app);

  assertApiError(await otherUser.client.get(url), 404, 'NOT_FOUND');
});
