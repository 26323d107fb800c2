import { screen, waitFor } from '@testing-library/react-native';
import { openScreen, pressButton, pressControl } from '../../test/actions';
import { failNextRequest } from '../../test/network';
import {
  renderApp,
  renderAppForNewUser,
  restartApp,
} from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { ASSESSMENT_ROUTES } from '../../utils/routes/assessments';
import { HIRING_ROUTES, JOB_ROUTES } from '../../utils/routes/jobs';

const server = setUpTestServer();
const TEST_DURATION_MS = 30 * 60 * 1000;

afterEach(() => server.callFixture('resetServerTime'));

/** Returns the new `user` and the `optionTexts` that give a score of 75%. */
async function startDesignTest(userOptions) {
  const { user } = await renderAppForNewUser(server, userOptions);
  await openScreen(ASSESSMENT_ROUTES.list);
  await pressButton('Design');
  await pressButton('Start test');
  await pressButton('Start the timer');
  await screen.findByText('Question 1 of 20');
  const { optionTexts } = await server.callFixture(
    'buildTestAnswers',
    user,
    75,
  );
  return { user, optionTexts };
}

async function countSavedAnswers(user) {
  const { answers } = await server.callFixture('startTestAttempt', user);
  return answers.filter(answer => answer !== null).length;
}

async function searchDesignTrackAsEmployer() {
  await renderAppForNewUser(server, { roles: ['employer'] });
  await openScreen(HIRING_ROUTES.talentSearch);
  await pressButton('Track');
  await pressControl('radio', 'Design');
  await pressButton('Minimum score');
  await pressControl('radio', '70% or more');
}

test('acceptance 4: an employer finds a member who scored 75% and opted in', async () => {
  const { user, optionTexts } = await startDesignTest({ name: 'Zawadi Njeri' });
  for (const optionText of optionTexts.slice(0, 15)) {
    await pressControl('radio', optionText);
    await pressButton('Next');
  }
  await pressButton('All questions');
  await pressButton('Submit answers');
  await pressButton('Yes, submit');
  await pressControl('switch', 'Let employers find me');
  await waitFor(async () =>
    expect(
      await server.callFixture('callApi', user, 'GET', '/me'),
    ).toMatchObject({ talentVisible: true }),
  );
  screen.unmount();

  await searchDesignTrackAsEmployer();

  expect(
    await screen.findByRole('button', { name: 'Zawadi Njeri' }),
  ).toHaveTextContent(/Design 75%/);
});

test('shows no score on the profile of a member who has not opted in', async () => {
  const member = await server.callFixture('createAssessedUser', {
    name: 'Kofi Mensah',
    scores: { design: 75 },
  });
  await renderAppForNewUser(server, { roles: ['employer'] });

  await openScreen(ACCOUNT_ROUTES.profile, { userId: member.id });
  await screen.findByText('Kofi Mensah');

  expect(screen.queryByText(/75%/)).not.toBeOnTheScreen();
});

test('resumes with the saved answer after a restart', async () => {
  const { user, optionTexts } = await startDesignTest();
  await pressControl('radio', optionTexts[0]);
  await waitFor(async () => expect(await countSavedAnswers(user)).toBe(1));

  await restartApp(server);
  await openScreen(ASSESSMENT_ROUTES.intro, { track: 'design' });
  await pressButton('Resume test');
  await screen.findByText('Question 2 of 20');
  await pressButton('Previous');

  expect(screen.getByRole('radio', { name: optionTexts[0] })).toBeChecked();
});

test('saves an answer on Retry after a failed request', async () => {
  const { user, optionTexts } = await startDesignTest();
  failNextRequest('PATCH', /assessment-attempts/);
  await pressControl('radio', optionTexts[0]);

  await pressButton('Retry');

  await waitFor(async () => expect(await countSavedAnswers(user)).toBe(1));
});

test("ends the test on the server's clock while the device still shows time", async () => {
  const { optionTexts } = await startDesignTest();
  await server.callFixture('setServerTime', Date.now() + TEST_DURATION_MS);

  await pressControl('radio', optionTexts[0]);

  expect(
    await screen.findByText('0 of 20 correct. The pass mark is 70%.'),
  ).toBeOnTheScreen();
});

async function openRejectedApplication() {
  const { application, applicant } = await server.callFixture(
    'createTestApplication',
    { status: 'rejected' },
  );
  await renderApp(server, { user: applicant });
  await openScreen(JOB_ROUTES.application, { applicationId: application.id });
}

test('opens the mentor list from a rejected application', async () => {
  await openRejectedApplication();

  await pressButton('Talk to a mentor');

  expect(await screen.findByText('Mentors')).toBeOnTheScreen();
});

test('opens the matching assessment from a rejected application', async () => {
  await openRejectedApplication();

  await pressButton('Stand out with a Design badge');

  expect(await screen.findByText('Start test')).toBeOnTheScreen();
});
