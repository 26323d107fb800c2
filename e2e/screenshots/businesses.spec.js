import { createTestListing } from '@dandali/dev/testing/fixtures/listings.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  fillField,
  getControl,
  getText,
  openScreen,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'businesses shop enquiries' });

async function getOwnBusiness(owner) {
  return (await owner.client.get('/me/business')).json();
}

test('directory', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'BusinessDirectory');
  await captureScreen(page, 'businesses/directory');
  await getControl(page, 'searchbox', 'Name, trade or city').fill('submarine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'businesses/no-results');
  await pressButton(page, 'My enquiries');
  await captureScreen(page, 'businesses/sent');
  await pressButton(page, /Sahel Freight/);
  await getControl(page, 'textbox', 'Write a message').waitFor();
  await captureScreen(page, 'businesses/sent-enquiry');
});

test('profile and enquiry form', async ({ members, openApp }) => {
  const business = await getOwnBusiness(members.idrissa);
  const businessId = business.id;
  const page = await openApp(members.amara);
  await openScreen(page, 'BusinessListings', {
    businessId,
    businessName: business.name,
    kind: 'property',
  });
  await captureScreen(page, 'businesses/listings');
  await openScreen(page, 'BusinessProfile', { businessId });
  await captureScreen(page, 'businesses/profile');
  await getText(page, 'Idrissa Diallo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'businesses/profile-end');
  await pressButton(page, 'Enquire');
  await captureScreen(page, 'businesses/enquire');
  await getControl(page, 'radio', 'Phone').click();
  await fillField(page, 'Phone number', '0803');
  await pressButton(page, 'Send enquiry');
  await captureScreen(page, 'businesses/enquire-invalid');
});

test('profile variants', async ({ app, members, openApp }) => {
  await createTestListing(app, { seller: members.fuseina, title: 'Woven fan' });
  const page = await openApp(members.amara);
  const productBusiness = await getOwnBusiness(members.fuseina);
  await openScreen(page, 'BusinessProfile', { businessId: productBusiness.id });
  await getText(page, 'Fuseina Issah').scrollIntoViewIfNeeded();
  await captureScreen(page, 'businesses/profile-products');
  await pressButton(page, 'Back');
  const longNameBusiness = await getOwnBusiness(members.marie);
  await openScreen(page, 'BusinessProfile', {
    businessId: longNameBusiness.id,
  });
  await captureScreen(page, 'businesses/profile-long-name');
});

test('own business and inbox', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'MyBusiness');
  await getText(page, 'Amara Prints').waitFor();
  await captureScreen(page, 'businesses/own');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'businesses/editor');
  await openScreen(page, 'EnquiriesInbox');
  await captureScreen(page, 'businesses/inbox');
  await pressButton(page, /Halima/);
  await getControl(page, 'textbox', 'Write a message').waitFor();
  await captureScreen(page, 'businesses/enquiry');
  await pressButton(page, /^Options for Halima/);
  await captureScreen(page, 'businesses/enquiry-menu');
});

test('new business', async ({ app, openApp }) => {
  const page = await openApp(await createTestUser(app));
  await page.route(
    url => url.pathname === '/businesses',
    route => route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openScreen(page, 'BusinessDirectory');
  await captureScreen(page, 'businesses/directory-empty');
  await openScreen(page, 'SentEnquiries');
  await captureScreen(page, 'businesses/sent-empty');
  await openScreen(page, 'MyBusiness');
  await captureScreen(page, 'businesses/intro');
  await pressButton(page, 'Set up my business');
  await getText(page, 'This is a draft').waitFor();
  await captureScreen(page, 'businesses/own-draft');
  await pressButton(page, /^Enquiries/);
  await captureScreen(page, 'businesses/inbox-empty');
  await selectTab(page, /^Open/);
  await captureScreen(page, 'businesses/inbox-empty-open');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit and publish');
  await getControl(page, 'switch', 'Published').click();
  await pressButton(page, 'Publish');
  await captureScreen(page, 'businesses/editor-invalid');
});
