import { createPdf } from '@dandali/dev/testing/fixtures/media.js';
import { TEST_STATEMENT } from '@dandali/dev/testing/fixtures/programmes.js';
import {
  fillField,
  getControl,
  getText,
  openScreen,
  pickFiles,
  pressButton,
} from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'jobs assessments programmes' });

test('programme list', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Programmes');
  await captureScreen(page, 'programmes/list');
  await pressButton(page, /First Export Fund/);
  await getText(page, 'Who can apply').waitFor();
  await captureScreen(page, 'programmes/detail-unverified');
  await pressButton(page, 'Back');
  await getControl(page, 'searchbox', 'Subject, funder or country').fill(
    'astronomy',
  );
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'programmes/no-results');
});

test('programme detail and application form', async ({ members, openApp }) => {
  const [{ id: programmeId }] = (
    await members.amara.client.get('/programmes')
  ).json().items;
  const page = await openApp(members.amara);
  await openScreen(page, 'ProgrammeDetail', { programmeId });
  await captureScreen(page, 'programmes/detail');
  await pressButton(page, 'Apply');
  await fillField(page, 'Statement', TEST_STATEMENT);
  await pickFiles(page, 'Attach: School certificate', {
    name: 'WAEC results.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf(),
  });
  await getText(page, 'Tap to preview').waitFor();
  await captureScreen(page, 'programmes/apply');
  await pressButton(page, 'Send application');
  await captureScreen(page, 'programmes/apply-invalid');
});

test('programme applications in the tracker', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Applications', { kind: 'programme' });
  await getText(page, 'Indigo Makers Grant').waitFor();
  await captureScreen(page, 'programmes/tracker');
  await pressButton(page, /Indigo Makers Grant/);
  await captureScreen(page, 'programmes/application');
  await pressButton(page, 'Back');
  await pressButton(page, /Workshop Power Grant/);
  await captureScreen(page, 'programmes/application-declined');
});

test('programmes and applicants of a provider', async ({
  members,
  openApp,
}) => {
  const page = await openApp(members.claudine);
  await openScreen(page, 'MyProgrammes');
  await captureScreen(page, 'programmes/mine');
  await pressButton(page, 'Options for Women in Solar Scholarship');
  await pressButton(page, 'Edit programme');
  await getControl(page, 'textbox', 'Programme name').waitFor();
  await captureScreen(page, 'programmes/editor');
  await getText(page, 'Change logo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'programmes/editor-end');
  await pressButton(page, 'Back');
  await pressButton(page, /^Women in Solar/);
  await captureScreen(page, 'programmes/applicants');
  await pressButton(page, /Nakato/);
  await captureScreen(page, 'programmes/applicant');
});

test('new provider', async ({ members, openApp }) => {
  const page = await openApp(members.thabo);
  await openScreen(page, 'MyProgrammes');
  await captureScreen(page, 'programmes/provider-intro');
  await pressButton(page, 'Become a provider');
  await getText(page, 'Post your first programme').waitFor();
  await captureScreen(page, 'programmes/mine-empty');
  await pressButton(page, 'Post a programme');
  await pressButton(page, 'Publish programme');
  await captureScreen(page, 'programmes/editor-invalid');
});
