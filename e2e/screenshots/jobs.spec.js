import { TEST_COVER_NOTE } from '@dandali/dev/testing/fixtures/jobs.js';
import {
  createPdf,
  uploadTestDocument,
} from '@dandali/dev/testing/fixtures/media.js';
import {
  fillField,
  getControl,
  getText,
  openScreen,
  pickFiles,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'jobs assessments programmes' });

async function getNewestJobId(user) {
  return (await user.client.get('/jobs')).json().items[0].id;
}

test('job list', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await selectTab(page, 'Jobs');
  await captureScreen(page, 'jobs/list');
  await pressButton(page, 'Saved');
  await captureScreen(page, 'jobs/saved-empty');
  await getControl(page, 'searchbox', 'Role, skill or company').fill(
    'astronaut',
  );
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'jobs/no-results');
  await pressButton(page, 'Filters');
  await captureScreen(page, 'jobs/filters');
});

test('job detail and apply sheet', async ({ members, openApp }) => {
  const jobId = await getNewestJobId(members.amara);
  const page = await openApp(members.amara);
  await openScreen(page, 'JobDetail', { jobId });
  await captureScreen(page, 'jobs/detail');
  await pressButton(page, 'Apply');
  await captureScreen(page, 'jobs/apply');
  await fillField(page, 'Cover note', 'Please hire me.');
  await pressButton(page, 'Send application');
  await pickFiles(page, 'Attach your CV', {
    name: 'CV.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('plain text'),
  });
  await getText(page, "isn't a PDF").waitFor();
  await captureScreen(page, 'jobs/apply-invalid');
  await fillField(page, 'Cover note', TEST_COVER_NOTE);
  await pickFiles(page, 'Attach your CV', {
    name: 'Amara Okafor CV.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf({ paragraphs: [TEST_COVER_NOTE], pageCount: 3 }),
  });
  await pressButton(page, /Tap to preview/);
  await getControl(page, 'img', 'Page 1').waitFor();
  await captureScreen(page, 'jobs/cv-preview');
  await getControl(page, 'img', 'Page 3').scrollIntoViewIfNeeded();
  await getText(page, 'Page 3 of 3').waitFor();
  await pressButton(page, 'Back');
  await captureScreen(page, 'jobs/apply-complete');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'jobs/discard-dialog');
});

test('job that no longer exists', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'JobDetail', { jobId: members.amara.id });
  await captureScreen(page, 'jobs/detail-not-found');
});

test('application tracker', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Applications');
  await captureScreen(page, 'jobs/tracker');
  await pressButton(page, /Design Systems Lead/);
  await captureScreen(page, 'jobs/application');
});

test('rejected application and badge suggestion', async ({
  members,
  openApp,
}) => {
  const page = await openApp(members.marie);
  await openScreen(page, 'Applications');
  await pressButton(page, /Product Designer/);
  await captureScreen(page, 'jobs/application-rejected');
  await pressButton(page, 'View the job');
  await captureScreen(page, 'jobs/detail-badge-suggestion');
});

test('empty application tracker', async ({ members, openApp }) => {
  const page = await openApp(members.grace);
  await openScreen(page, 'Applications');
  await captureScreen(page, 'jobs/tracker-empty');
});

test('roles and applicants', async ({ members, openApp }) => {
  const jobId = await getNewestJobId(members.wanjiru);
  const page = await openApp(members.wanjiru);
  await openScreen(page, 'MyRoles');
  await captureScreen(page, 'hiring/my-roles');
  await pressButton(page, 'Options for Product Designer');
  await captureScreen(page, 'hiring/role-menu');
  await pressButton(page, 'Edit role');
  await getControl(page, 'textbox', 'Job title').waitFor();
  await captureScreen(page, 'hiring/job-editor');
  await pressButton(page, 'Back');
  await openScreen(page, 'Applicants', { jobId });
  await captureScreen(page, 'hiring/applicants');
  await pressButton(page, /Nakato/);
  await captureScreen(page, 'hiring/applicant');
  await pressButton(page, /Add a private note/);
  await fillField(
    page,
    'Your note',
    'Strong field research. Ask how she would test in Swahili.',
  );
  await captureScreen(page, 'hiring/private-note');
  await pressButton(page, 'Save note');
  await getControl(page, 'button', 'Save note').waitFor({ state: 'hidden' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Select');
  await getControl(page, 'checkbox', /Kwame/).click();
  await captureScreen(page, 'hiring/applicants-selection');
  await openScreen(page, 'CompanyEditor');
  await captureScreen(page, 'hiring/company-editor');
});

test('new employer', async ({ members, openApp }) => {
  const page = await openApp(members.grace);
  await openScreen(page, 'MyRoles');
  await captureScreen(page, 'hiring/intro');
  await pressButton(page, 'Start hiring');
  await getText(page, 'Post your first role').waitFor();
  await captureScreen(page, 'hiring/my-roles-empty');
  await pressButton(page, 'Post a role');
  await pressButton(page, 'Publish role');
  await captureScreen(page, 'hiring/job-editor-invalid');
});

test('failed PDF download', async ({ app, members, openApp }) => {
  const { url } = await uploadTestDocument(app, members.amara);
  const page = await openApp(members.amara);
  const downloadStart = new Promise(resolve => {
    page.route('**/media/document/*', route =>
      route.request().method() === 'GET' ? resolve(route) : route.continue(),
    );
  });
  await openScreen(page, 'Document', { url, fileName: 'Amara Okafor CV.pdf' });
  const downloadRoute = await downloadStart;
  await captureScreen(page, 'jobs/cv-downloading');
  await downloadRoute.abort();
  await getText(page, "We couldn't open this PDF").waitFor();
  await captureScreen(page, 'jobs/cv-failed');
});
