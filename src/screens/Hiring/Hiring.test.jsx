import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
} from '../../test/actions';
import { dropNextResponse } from '../../test/network';
import { renderApp, renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { HIRING_ROUTES, JOB_ROUTES } from '../../utils/routes/jobs';

const server = setUpTestServer();

async function publishRole() {
  await pressButton('Post a role');
  await fillField('Job title', 'Bookkeeper');
  await fillField('About the role', 'Keep the books of three market stalls.');
  await pressButton('Publish role');
}

async function shortlistWhileApplicantIsOnline() {
  const { application, applicant, employer } = await server.callFixture(
    'createTestApplication',
  );
  const device = await renderApp(server, { user: applicant });
  await server.callFixture('waitUntilConnected', applicant);
  await server.callFixture(
    'callApi',
    employer,
    'PATCH',
    `/applications/${application.id}`,
    { status: 'shortlisted' },
  );
  await screen.findByLabelText('Notifications, 1 unread');
  return device;
}

/** Opens a list in which Tunde Bakare is above Amina Bello. */
async function openTwoApplicants() {
  const { job, employer } = await server.callFixture('createTestApplication');
  const user = await server.callFixture('createTestUser', {
    name: 'Tunde Bakare',
  });
  await server.callFixture('applyToTestJob', user, job);
  await renderApp(server, { user: employer });
  await openScreen(HIRING_ROUTES.applicants, { jobId: job.id });
}

test('rejects all selected applicants after confirmation', async () => {
  await openTwoApplicants();
  await pressButton('Select');
  await pressButton('Select all');

  await pressButton('Reject');
  await pressButton('Yes, reject');

  expect(await screen.findByLabelText('Not selected 2')).toBeOnTheScreen();
});

test('moves to the next applicant after the current one has left the filtered status', async () => {
  await openTwoApplicants();
  await pressControl('tab', 'Submitted 2');
  await pressButton('Tunde Bakare');
  await screen.findByText('Viewed');

  await pressButton('Next applicant');

  expect(
    await screen.findByLabelText('Options for Amina Bello'),
  ).toBeOnTheScreen();
});

test('marks an applicant in the list after a private note is saved', async () => {
  await openTwoApplicants();
  await pressButton('Tunde Bakare');
  await pressButton('Add a private note');
  await fillField('Your note', 'Ask about Swahili.');

  await pressButton('Save note');
  await screen.findByText('Ask about Swahili.');
  await pressButton('Back');

  expect(await screen.findByText('Note')).toBeOnTheScreen();
});

test('lets a member become an employer and publish a role', async () => {
  await renderAppForNewUser(server);
  await openScreen(HIRING_ROUTES.myRoles);
  await pressButton('Start hiring');

  await publishRole();

  expect(
    await screen.findByLabelText('Options for Bookkeeper'),
  ).toBeOnTheScreen();
});

test('publishes one role when the first reply is lost', async () => {
  const { user } = await renderAppForNewUser(server, { roles: ['employer'] });
  await openScreen(HIRING_ROUTES.myRoles);
  dropNextResponse('POST', /jobs/);
  await publishRole();

  await pressButton('Retry');
  await screen.findByText(/Your role is live/);

  expect(
    (await server.callFixture('callApi', user, 'GET', '/me/jobs')).items,
  ).toHaveLength(1);
});

test('publishes the edited role when it is resent after a lost reply', async () => {
  const { user } = await renderAppForNewUser(server, { roles: ['employer'] });
  await openScreen(HIRING_ROUTES.myRoles);
  dropNextResponse('POST', /jobs/);
  await publishRole();
  await screen.findByRole('button', { name: 'Retry' });
  await fillField('Job title', 'Senior bookkeeper');

  await pressButton('Retry');
  await screen.findByText(/Your role is live/);

  const { items } = await server.callFixture(
    'callApi',
    user,
    'GET',
    '/me/jobs',
  );
  expect(items.map(job => job.title)).toEqual(['Senior bookkeeper']);
});

test('closes a role after confirmation', async () => {
  const { employer } = await server.callFixture('createTestJob');
  await renderApp(server, { user: employer });
  await openScreen(HIRING_ROUTES.myRoles);

  await pressButton('Options for Product Designer');
  await pressButton('Close role');
  await pressButton('Yes, close it');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('marks an application as viewed when the employer opens its notification', async () => {
  const { employer } = await server.callFixture('createTestApplication');
  await renderApp(server, { user: employer });
  await openScreen(ACCOUNT_ROUTES.notifications);

  await pressButton('Amina Bello applied for Product Designer.');

  expect(await screen.findByText('Viewed')).toBeOnTheScreen();
});

test('acceptance 3: the applicant sees the status that the employer set', async () => {
  const { job, applicant, employer } = await server.callFixture(
    'createTestApplication',
  );
  await renderApp(server, { user: employer });
  await openScreen(HIRING_ROUTES.applicants, { jobId: job.id });
  await pressButton('Amina Bello');

  await pressButton('Shortlist');
  await screen.findByText("Done. We've told Amina Bello.");
  screen.unmount();
  await renderApp(server, { user: applicant });
  await openScreen(JOB_ROUTES.applications);

  expect(
    await screen.findByRole('button', { name: 'Product Designer' }),
  ).toHaveTextContent(/Kijani LabsShortlisted/);
});

test('acceptance 3: a shortlisted applicant receives a notification', async () => {
  const device = await shortlistWhileApplicantIsOnline();

  await waitFor(() =>
    expect(device.notifications.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        body: 'Kijani Labs shortlisted you for Product Designer.',
      }),
    ),
  );
});

test('opens the application from a tapped system notification', async () => {
  const device = await shortlistWhileApplicantIsOnline();
  const { payload } = await waitFor(
    () => device.notifications.displayNotification.mock.calls[0][0],
  );

  await device.pressNotification(payload);

  expect(
    await screen.findByText(/You're on the shortlist at Kijani Labs/),
  ).toBeOnTheScreen();
});
