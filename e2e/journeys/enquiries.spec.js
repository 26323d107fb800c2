import { createTestBusiness } from '@dandali/dev/testing/fixtures/businesses.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  fillField,
  getText,
  openScreen,
  pressButton,
} from '../support/actions.js';
import { expect, test } from '../support/test.js';

test('an enquiry and its reply reach the other member live', async ({
  app,
  openApp,
}) => {
  const { business, owner } = await createTestBusiness(app);
  const ownerPage = await openApp(owner);
  await openScreen(ownerPage, 'EnquiriesInbox');
  await getText(ownerPage, 'No enquiries yet').waitFor();
  const visitorPage = await openApp(await createTestUser(app));
  await openScreen(visitorPage, 'BusinessProfile', { businessId: business.id });

  await pressButton(visitorPage, 'Enquire');
  await fillField(visitorPage, 'Your message', 'Do you deliver to Accra?');
  await pressButton(visitorPage, 'Send enquiry');
  await getText(visitorPage, /^Open$/).waitFor();
  await pressButton(ownerPage, /Amina Bello.*Open/);
  await fillField(ownerPage, 'Write a message', 'Yes, every Friday.');
  await pressButton(ownerPage, 'Send');

  await expect(getText(visitorPage, 'Yes, every Friday.')).toBeVisible();
  await expect(getText(visitorPage, /^Answered$/)).toBeVisible();
});
