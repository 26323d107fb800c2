import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TRACKS } from '@dandali/common/assessments.js';
import { LANGUAGES } from '@dandali/common/languages.js';
import { startTestAttempt } from '@dandali/dev/testing/fixtures/assessments.js';
import { callApiInLanguage } from '@dandali/dev/testing/fixtures/languages.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();

test('offers six tracks in a new database', async () => {
  const user = await createTestUser(app);

  const { items } = (await user.client.get('/assessments')).json();

  assert.deepEqual(
    items.map(item => item.track),
    ['frontend', 'design', 'sales', 'data', 'marketing', 'support'],
  );
});

async function listSourceQuestions(track, language) {
  const { questions } = await app.context
    .db('assessments')
    .where({ track })
    .first();
  return questions.map(question => question[language]);
}

for (const language of LANGUAGES) {
  for (const track of TRACKS) {
    test(`gives each of the 20 ${track} questions four distinct options in ${language}`, async () => {
      const questions = await listSourceQuestions(track, language);

      assert.deepEqual(
        questions.map(
          ({ correctOption, wrongOptions }) =>
            new Set([correctOption, ...wrongOptions]).size,
        ),
        Array(20).fill(4),
      );
    });

    test(`makes the longest ${track} option correct in under 40% of questions in ${language}, ties included`, async () => {
      const questions = await listSourceQuestions(track, language);

      const matches = questions.filter(({ correctOption, wrongOptions }) =>
        wrongOptions.every(option => option.length <= correctOption.length),
      );

      assert.ok(matches.length < 8, `${matches.length} of 20 questions match`);
    });
  }

  for (const optionIndex of [0, 1, 2, 3]) {
    test(`scores 25% for always choosing option ${optionIndex} in ${language}`, async () => {
      const user = await createTestUser(app);
      const { id } = await callApiInLanguage(app, user, {
        language,
        method: 'POST',
        url: '/assessments/design/attempts',
      });

      const response = await user.client.post(
        `/assessment-attempts/${id}/submit`,
        {
          answers: Array(20).fill(optionIndex),
        },
      );

      assert.equal(response.json().score, 25);
    });
  }
}

/** Returns the questions of a member's first attempt and of their retake. */
async function listQuestionsOfTwoAttempts() {
  const user = await createTestUser(app);
  const attempt = await startTestAttempt(app, user);
  app.context.clock.setTime(attempt.nextAttemptAt);
  const retake = await user.client.post('/assessments/design/attempts');
  return [attempt.questions, retake.json().questions];
}

test('orders the questions of a retake differently', async () => {
  const [questions, retakeQuestions] = await listQuestionsOfTwoAttempts();

  assert.notDeepEqual(
    questions.map(({ prompt }) => prompt),
    retakeQuestions.map(({ prompt }) => prompt),
  );
});

test('orders the options of a retake differently', async () => {
  const attempts = await listQuestionsOfTwoAttempts();

  const [optionsByPrompt, retakeOptionsByPrompt] = attempts.map(questions =>
    Object.fromEntries(
      questions.map(({ prompt, options }) => [prompt, options]),
    ),
  );

  assert.notDeepEqual(optionsByPrompt, retakeOptionsByPrompt);
});
