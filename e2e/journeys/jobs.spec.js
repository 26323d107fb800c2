import {
  createTestJob,
  TEST_COVER_NOTE,
} from '@dandali/dev/testing/fixtures/jobs.js';
import {
  createBlankImage,
  createPdf,
} from '@dandali/dev/testing/fixtures/media.js';
import {
  createTestUser,
  generateEmail,
} from '@dandali/dev/testing/fixtures/users.js';
import {
  fillField,
  getControl,
  getText,
  openScreen,
  pickDate,
  pickFiles,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { expect, test } from '../support/test.js';

test("a sign-up with a referral code updates the referrer's wallet chip live", async ({
  app,
  openApp,
}) => {
  const referrer = await createTestUser(app);
  const referrerPage = await openApp(referrer);
  const email = generateEmail();
  const page = await openApp();

  await selectTab(page, 'Email');
  await fillField(page, 'Email address', email);
  await pressButton(page, 'I have a referral code');
  await fillField(page, 'Referral code', referrer.referralCode);
  await pressButton(page, 'Send code');
  await getText(page, 'Enter your code').waitFor();
  await fillField(page, 'Six-digit code', app.inbox.getLatestCode(email));
  await fillField(page, 'Name', 'Tunde Bakare');
  await pickDate(page, 'Date of birth', '1998-06-15');
  await pressButton(page, 'Join Dandali');

  await expect(
    getControl(referrerPage, 'button', 'Wallet, 100 coins'),
  ).toBeVisible();
});

test('an applicant with a CV is notified when the employer shortlists them', async ({
  app,
  openApp,
}) => {
  const { employer } = await createTestJob(app, { title: 'Harvest Planner' });
  const employerPage = await openApp(employer);
  const page = await openApp(await createTestUser(app));

  await selectTab(page, 'Jobs');
  await getText(page, 'Harvest Planner').click();
  await pressButton(page, 'Apply');
  await fillField(page, 'Cover note', TEST_COVER_NOTE);
  await pickFiles(page, 'Attach your CV', {
    name: 'Relevé_été.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf(),
  });
  await getText(page, 'Tap to preview').waitFor();
  await pressButton(page, 'Send application');

  await employerPage
    .getByRole('status')
    .filter({ hasText: 'New applicant' })
    .click();
  await pressButton(employerPage, /Relevé_été\.pdf/);
  await getControl(employerPage, 'img', 'Page 1').waitFor();
  await pressButton(employerPage, 'Back');
  await pressButton(employerPage, 'Shortlist');

  await expect(
    page.getByRole('status').filter({ hasText: "You're shortlisted" }),
  ).toBeVisible();
});

test('a rejected form scrolls to a picker that holds the first error', async ({
  app,
  openApp,
}) => {
  const page = await openApp(
    await createTestUser(app, { roles: ['provider'] }),
  );
  await openScreen(page, 'ProgrammeEditor');
  await fillField(page, 'Who can apply', 'Anyone who has finished school.');
  await fillField(page, 'Programme name', 'Solar Scholarship');
  const deadlineButton = getControl(page, 'button', 'Deadline');
  await expect(deadlineButton).not.toBeInViewport();

  await pressButton(page, 'Publish programme');

  await expect(deadlineButton).toBeInViewport();
});

test('a chosen photo becomes the profile photo', async ({ app, openApp }) => {
  const page = await openApp(await createTestUser(app));
  await selectTab(page, 'Me');
  await pressButton(page, 'View my profile');
  await pressButton(page, 'Edit profile');

  await pressButton(page, 'Add a photo');
  await pickFiles(page, 'Choose from your photos', {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await createBlankImage(900, 1200).jpeg().toBuffer(),
  });
  await getControl(page, 'button', 'Change photo').waitFor();
  await pressButton(page, 'Save');
  await getText(page, 'Changes saved').waitFor();

  await expect(
    page.locator('img[src*="/media/image/"]').last(),
  ).toHaveJSProperty('naturalWidth', 192);
});
