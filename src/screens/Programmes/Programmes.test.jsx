import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import {
  fillField,
  openScreen,
  pickDate,
  pressButton,
} from '../../test/actions';
import { createPickedPdf } from '../../test/files';
import { failNextRequest } from '../../test/network';
import { renderApp, renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';

const server = setUpTestServer();
const STATEMENT =
  'I repair inverters in Musanze and need the certificate to take on larger sites.';

async function openNewProgramme() {
  const { programme } = await server.callFixture('createTestProgramme', {
    requiredDocuments: ['Transcript'],
  });
  const { device } = await renderAppForNewUser(server);
  device.documentPicker.pickFile.mockResolvedValue(
    createPickedPdf('grades.pdf'),
  );
  await openScreen(PROGRAMME_ROUTES.detail, { programmeId: programme.id });
}

async function startApplication() {
  await openNewProgramme();
  await pressButton('Apply');
  await fillField('Statement', STATEMENT);
}

test('warns about an unverified programme', async () => {
  await openNewProgramme();

  expect(
    await screen.findByText(/Dandali hasn't verified this programme/),
  ).toBeOnTheScreen();
});

test('shows a new programme application in the tracker', async () => {
  await startApplication();
  await pressButton('Attach: Transcript');
  await screen.findByLabelText('Remove grades.pdf');

  await pressButton('Send application');
  await screen.findByText('My applications');

  expect(
    await screen.findByRole('button', { name: 'Solar Scholarship' }),
  ).toHaveTextContent(/Izuba FoundationSubmitted/);
});

test('marks a missing required document', async () => {
  await startApplication();

  await pressButton('Send application');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('keeps the statement when a failed document upload is retried', async () => {
  await startApplication();
  failNextRequest('POST', /media/);
  await pressButton('Attach: Transcript');

  await pressButton('Retry upload');
  await screen.findByLabelText('Remove grades.pdf');

  expect(screen.getByLabelText('Statement')).toHaveDisplayValue(STATEMENT);
});

test('restores an attached document when the form is opened again', async () => {
  await startApplication();
  await pressButton('Attach: Transcript');
  await screen.findByLabelText('Remove grades.pdf');
  await pressButton('Back');

  await pressButton('Apply');

  expect(await screen.findByLabelText('Remove grades.pdf')).toBeOnTheScreen();
});

test('lets a member become a provider and publish a programme', async () => {
  await renderAppForNewUser(server);
  await openScreen(PROGRAMME_ROUTES.myProgrammes);
  await pressButton('Become a provider');
  await pressButton('Post a programme');
  await fillField('Programme name', 'Weavers Grant');
  await fillField('Who can apply', 'Weavers in Ghana.');
  await pickDate('Deadline', dayjs().add(30, 'day').toDate());

  await pressButton('Publish programme');

  expect(
    await screen.findByLabelText('Options for Weavers Grant'),
  ).toBeOnTheScreen();
});

test('lets the provider award a shortlisted applicant', async () => {
  const { programme, provider } = await server.callFixture(
    'createTestProgramme',
  );
  const applicant = await server.callFixture('createTestUser');
  await server.callFixture('applyToTestProgramme', applicant, programme);
  await renderApp(server, { user: provider });
  await openScreen(PROGRAMME_ROUTES.applicants, { programmeId: programme.id });
  await pressButton('Amina Bello');
  await pressButton('Shortlist');

  await pressButton('Award');
  await pressButton('Yes, award');

  expect(
    await screen.findByText('You gave the award to Amina Bello.'),
  ).toBeOnTheScreen();
});
