import {
  buildTestAnswers,
  startTestAttempt,
} from '@dandali/dev/testing/fixtures/assessments.js';
import {
  getControl,
  getText,
  openScreen,
  pressButton,
} from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'jobs posts assessments' });

test('assessment list, intro and a result below the pass mark', async ({
  members,
  openApp,
}) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Assessments');
  await captureScreen(page, 'assessments/list');
  await pressButton(page, /^Sales/);
  await captureScreen(page, 'assessments/intro');
  await pressButton(page, 'Start test');
  await captureScreen(page, 'assessments/start-dialog');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');
  await pressButton(page, /^Data analysis/);
  await captureScreen(page, 'assessments/intro-completed');
  await pressButton(page, 'View my result');
  await getText(page, 'Not this time').waitFor();
  await captureScreen(page, 'assessments/result-not-passed');
});

test('timed test and badge', async ({ app, members, openApp }) => {
  const { id: attemptId } = await startTestAttempt(app, members.grace, 'sales');
  const { answers, optionTexts } = await buildTestAnswers(
    app,
    members.grace,
    100,
  );
  await members.grace.client.patch(`/assessment-attempts/${attemptId}`, {
    answers: answers.map((answer, index) => (index % 7 === 6 ? null : answer)),
  });
  const page = await openApp(members.grace);
  await openScreen(page, 'AssessmentIntro', { track: 'sales' });
  await captureScreen(page, 'assessments/intro-in-progress');
  await pressButton(page, 'Resume test');
  await captureScreen(page, 'assessments/question');
  await page.route('**/assessment-attempts/*', route => route.abort(), {
    times: 1,
  });
  await getControl(page, 'radio', optionTexts[6]).click();
  await getText(page, "isn't saved yet").waitFor();
  await captureScreen(page, 'assessments/question-unsaved');
  await pressButton(page, 'Retry');
  await pressButton(page, 'All questions');
  await captureScreen(page, 'assessments/review');
  await pressButton(page, 'Submit answers');
  await captureScreen(page, 'assessments/submit-dialog');
  await pressButton(page, 'Yes, submit');
  await getText(page, 'You passed!').waitFor();
  await captureScreen(page, 'assessments/result-passed');
});

test('talent search and profile', async ({ members, openApp }) => {
  const page = await openApp(members.wanjiru);
  await openScreen(page, 'TalentSearch');
  await captureScreen(page, 'talent/search');
  await pressButton(page, /Amara Okafor/);
  await getText(page, 'Badges').waitFor();
  await captureScreen(page, 'talent/profile');
  await getControl(page, 'button', /See all/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'talent/profile-posts');
  await pressButton(page, 'Back');
  await getControl(page, 'searchbox', 'Name or skills').fill('astronaut');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'talent/no-results');
  await pressButton(page, 'Track');
  await captureScreen(page, 'talent/track-picker');
});
