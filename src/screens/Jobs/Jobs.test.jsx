import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openScreen,
  pressButton,
  selectTab,
} from '../../test/actions';
import { createPickedFile, createPickedPdf } from '../../test/files';
import { failNextRequest, pauseNextRequest } from '../../test/network';
import {
  renderApp,
  renderAppForNewUser,
  restartApp,
  waitUntilStored,
} from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { JOB_ROUTES } from '../../utils/routes/jobs';

const server = setUpTestServer();
const SIXTY_CHARACTER_NOTE =
  'I have designed three apps for farmers and can start in May.';

async function openNewJob() {
  const { job } = await server.callFixture('createTestJob');
  const { user, device } = await renderAppForNewUser(server);
  await openScreen(JOB_ROUTES.detail, { jobId: job.id });
  return { job, user, device };
}

async function startApplication(coverNote = SIXTY_CHARACTER_NOTE) {
  const result = await openNewJob();
  await pressButton('Apply');
  await fillField('Cover note', coverNote);
  return result;
}

async function openJobList(title) {
  await server.callFixture('createTestJob', { title });
  const { device } = await renderAppForNewUser(server);
  await selectTab('Jobs');
  await screen.findByText(title);
  return { device };
}

test('shows a new job when the member returns to the tab after two minutes', async () => {
  await openJobList('Tailor');
  await selectTab('Square');
  await server.callFixture('createTestJob', { title: 'Surveyor' });
  const clockSpy = jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date().getTime() + 2 * 60 * 1000);

  await selectTab('Jobs');
  clockSpy.mockRestore();

  expect(await screen.findByText('Surveyor')).toBeOnTheScreen();
});

test('filters the list by the search text', async () => {
  await openJobList('Beekeeper');

  await fillField('Role, skill or company', 'astronaut');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('shows the whole list again after a search without matches is cleared', async () => {
  await openJobList('Locksmith');
  await fillField('Role, skill or company', 'astronaut');

  await pressButton('Clear search and filters');

  expect(await screen.findByText('Locksmith')).toBeOnTheScreen();
});

test('rolls a saved job back when the request fails', async () => {
  await openJobList('Welder');
  failNextRequest('PUT', /saved-jobs/);

  await pressButton('Save Welder');
  await screen.findByText(/We couldn't reach Dandali/);

  expect(await screen.findByLabelText('Save Welder')).toBeOnTheScreen();
});

test('shows the cached list after a cold start without a network', async () => {
  await openJobList('Cartographer');
  await waitUntilStored('Cartographer');

  await restartApp(server, { isOnline: false });
  await selectTab('Jobs');

  expect(await screen.findByText('Cartographer')).toBeOnTheScreen();
});

test('acceptance 2: the tracker shows a new application as submitted', async () => {
  await startApplication();

  await pressButton('Send application');
  await screen.findByText('My applications');

  expect(
    await screen.findByRole('button', { name: 'Product Designer' }),
  ).toHaveTextContent(/Kijani LabsSubmitted/);
});

test('acceptance 2: a second application to the same job is rejected', async () => {
  const { job, user } = await startApplication();
  await server.callFixture(
    'callApi',
    user,
    'POST',
    `/jobs/${job.id}/applications`,
    { coverNote: SIXTY_CHARACTER_NOTE },
  );

  await pressButton('Send application');

  expect(
    await screen.findByText("You've already applied for this role."),
  ).toBeOnTheScreen();
});

test('shows the minimum length at a short cover note', async () => {
  await startApplication('Please hire me.');

  await pressButton('Send application');

  expect(
    await screen.findByText('Write at least 50 characters.'),
  ).toBeOnTheScreen();
});

test('retries a failed CV upload', async () => {
  const { device } = await startApplication();
  device.documentPicker.pickFile.mockResolvedValue(
    createPickedPdf('Relevé_été.pdf'),
  );
  failNextRequest('POST', /media/);
  await pressButton('Attach your CV');

  await pressButton('Retry upload');

  expect(
    await screen.findByLabelText('Remove Relevé_été.pdf'),
  ).toBeOnTheScreen();
});

test('sends an application after its CV upload is cancelled', async () => {
  const { device } = await startApplication();
  device.documentPicker.pickFile.mockResolvedValue(createPickedPdf('cv.pdf'));
  const resumeRequest = pauseNextRequest('POST', /media/);
  await pressButton('Attach your CV');
  await pressButton('Cancel upload');
  resumeRequest();

  await pressButton('Send application');

  expect(await screen.findByText(/^Application sent/)).toBeOnTheScreen();
});

test('attaches the last CV without another upload', async () => {
  const { user } = await renderAppForNewUser(server);
  const cv = await server.callFixture('uploadTestDocument', user);
  await server.callFixture('createTestApplication', {
    applicant: user,
    cvUrl: cv.url,
  });
  const { job } = await server.callFixture('createTestJob');
  await openScreen(JOB_ROUTES.detail, { jobId: job.id });
  await pressButton('Apply');

  await pressButton('Use your last CV');

  expect(await screen.findByLabelText('Remove cv.pdf')).toBeOnTheScreen();
});

test('names the size limit for an oversized CV', async () => {
  const { device } = await startApplication();
  device.documentPicker.pickFile.mockResolvedValue(
    createPickedFile('cv.pdf', Buffer.alloc(6_000_000)),
  );

  await pressButton('Attach your CV');

  expect(
    await screen.findByText('This file is over 5 MB. Choose a smaller one.'),
  ).toBeOnTheScreen();
});

test('keeps the cover note after previewing the CV', async () => {
  const { device } = await startApplication();
  device.documentPicker.pickFile.mockResolvedValue(createPickedPdf());
  await pressButton('Attach your CV');

  await pressButton(/Tap to preview/);
  await screen.findByTestId('pdf-view');
  await pressButton('Back');

  expect(await screen.findByLabelText('Cover note')).toHaveDisplayValue(
    SIXTY_CHARACTER_NOTE,
  );
});

test('asks before leaving with an unsent cover note', async () => {
  await startApplication();
  await pressButton('Close');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('opens the summary of a listed job while offline', async () => {
  const { device } = await openJobList('Potter');
  await device.setOnline(false);

  await userEvent.press(screen.getByText('Potter'));

  expect(
    await screen.findByText(/^The full description will load/),
  ).toBeOnTheScreen();
});

test('disables Apply while offline', async () => {
  const { device } = await openNewJob();
  await screen.findByText('About the role');

  await device.setOnline(false);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled(),
  );
});

test('withdraws an application after confirmation', async () => {
  const { application, applicant } = await server.callFixture(
    'createTestApplication',
  );
  await renderApp(server, { user: applicant });
  await openScreen(JOB_ROUTES.application, { applicationId: application.id });

  await pressButton('Withdraw application');
  await pressButton('Withdraw');

  expect(
    await screen.findByText('You withdrew this application.'),
  ).toBeOnTheScreen();
});

test('offers no message to an employer who has deleted their account', async () => {
  const { application, applicant, employer } = await server.callFixture(
    'createTestApplication',
    { status: 'hired' },
  );
  await server.callFixture('callApi', employer, 'DELETE', '/me');
  await renderApp(server, { user: applicant });

  await openScreen(JOB_ROUTES.application, { applicationId: application.id });

  await screen.findByText(/has left Dandali/);
  expect(screen.queryByText('Message employer')).toBeNull();
});
