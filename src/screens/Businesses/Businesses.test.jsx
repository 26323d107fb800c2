import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
} from '../../test/actions';
import { dropNextResponse } from '../../test/network';
import { renderApp, renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { SHOP_ROUTES } from '../../utils/routes/shop';

const server = setUpTestServer();

function fetchAs(user, path) {
  return server.callFixture('callApi', user, 'GET', path);
}

async function listInbox(owner) {
  return (await fetchAs(owner, '/me/business/enquiries')).items;
}

async function openNewBusiness() {
  const { business, owner } = await server.callFixture('createTestBusiness');
  const { device } = await renderAppForNewUser(server);
  await openScreen(BUSINESS_ROUTES.profile, { businessId: business.id });
  return { owner, device };
}

async function writeEnquiry(message = 'Do you deliver to Accra?') {
  await pressButton('Enquire');
  await fillField('Your message', message);
}

async function submitEnquiry(buttonName = 'Send enquiry') {
  await pressButton(buttonName);
  await screen.findByLabelText('Write a message');
}

async function openInbox(enquiryValues) {
  const { owner } = await server.callFixture(
    'createTestEnquiry',
    enquiryValues,
  );
  await renderApp(server, { user: owner });
  await server.callFixture('waitUntilConnected', owner);
  await openScreen(BUSINESS_ROUTES.enquiriesInbox);
}

async function openEditorOfNewBusiness() {
  await renderAppForNewUser(server);
  await openScreen(BUSINESS_ROUTES.myBusiness);
  await pressButton('Set up my business');
  await pressButton('Edit and publish');
}

test('opens a profile with its services from a directory search', async () => {
  const { owner } = await server.callFixture('createTestBusiness', {
    name: 'Sahel Freight',
  });
  await server.callFixture('createTestListing', {
    seller: owner,
    kind: 'service',
    title: 'Customs clearance',
  });
  await renderAppForNewUser(server);
  await openScreen(BUSINESS_ROUTES.directory, { q: 'sahel' });

  await pressButton('Sahel Freight');

  expect(await screen.findByText('Customs clearance')).toBeOnTheScreen();
});

test('acceptance 9: an enquiry from a profile reaches the inbox as open', async () => {
  const { owner } = await openNewBusiness();
  await writeEnquiry('Do you deliver to Accra?');

  await submitEnquiry();

  expect(await listInbox(owner)).toMatchObject([
    { status: 'open', lastMessage: { excerpt: 'Do you deliver to Accra?' } },
  ]);
});

test('acceptance 9: a reply changes the enquiry in the inbox from open to answered', async () => {
  await openInbox();
  expect(
    await screen.findByRole('button', { name: 'Amina Bello' }),
  ).toHaveTextContent(/Open/);
  await pressButton('Amina Bello');

  await fillField('Write a message', 'Yes, by the 10th.');
  await pressButton('Send');
  await screen.findByText('Answered');
  await pressButton('Back');

  await waitFor(() =>
    expect(
      screen.getByRole('button', { name: 'Amina Bello' }),
    ).toHaveTextContent(/Answered/),
  );
});

test('names the service in an enquiry that is sent from its page', async () => {
  const { owner } = await server.callFixture('createTestBusiness');
  const { listing } = await server.callFixture('createTestListing', {
    seller: owner,
    kind: 'service',
    title: 'Pattern design',
  });
  await renderAppForNewUser(server);
  await openScreen(SHOP_ROUTES.detail, { listingId: listing.id });
  await writeEnquiry();

  await submitEnquiry();

  expect(await listInbox(owner)).toMatchObject([
    { listing: { title: 'Pattern design' } },
  ]);
});

test('does not share a phone number that was typed and then deselected', async () => {
  const { owner } = await openNewBusiness();
  await writeEnquiry();
  await pressControl('radio', 'Phone');
  await fillField('Phone number', '0803 000 0042');
  await pressControl('radio', 'Chat here');

  await submitEnquiry();

  const [{ id }] = await listInbox(owner);
  expect((await fetchAs(owner, `/enquiries/${id}`)).contactDetail).toBeNull();
});

test('shows the sender the phone number that they shared', async () => {
  await openNewBusiness();
  await writeEnquiry();
  await pressControl('radio', 'Phone');
  await fillField('Phone number', '0803 000 0042');

  await submitEnquiry();

  expect(screen.getByText('You shared +234 803 000 0042')).toBeOnTheScreen();
});

test('dials the phone number of the sender', async () => {
  await openInbox({ contactPreference: 'phone', phone: '+2348030000042' });
  await pressButton('Amina Bello');

  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+2348030000042');
});

test('sends one enquiry when the reply is lost and the member retries', async () => {
  const { owner } = await openNewBusiness();
  await writeEnquiry();
  dropNextResponse('POST', /enquiries$/);
  await pressButton('Send enquiry');

  await submitEnquiry('Retry');

  expect(await listInbox(owner)).toHaveLength(1);
});

test('sends a second enquiry from the same profile screen', async () => {
  const { owner } = await openNewBusiness();
  await writeEnquiry();
  await submitEnquiry();
  await pressButton('Back');
  await writeEnquiry('And to Kumasi?');

  await submitEnquiry();

  expect(await listInbox(owner)).toHaveLength(2);
});

test('disables Enquire offline', async () => {
  const { device } = await openNewBusiness();
  await screen.findByRole('button', { name: 'Enquire', disabled: false });

  await device.setOnline(false);

  expect(screen.getByRole('button', { name: 'Enquire' })).toBeDisabled();
});

test('saves a draft that has only a name', async () => {
  await openEditorOfNewBusiness();
  await fillField('Business name', 'Kente House');

  await pressButton('Save as draft');

  expect(await screen.findByText('Kente House')).toBeOnTheScreen();
  expect(screen.getByText(/^This is a draft/)).toBeOnTheScreen();
});

test('lists a business in the directory once it is published', async () => {
  await openEditorOfNewBusiness();
  await fillField('Business name', 'Mama Put Catering');
  await pressButton('Category');
  await pressControl('radio', 'Food and drink');
  await fillField('About your business', 'Jollof for 20 to 500 guests.');
  await pressControl('switch', 'Published');

  await pressButton('Publish');
  await screen.findByText('Edit profile');
  await openScreen(BUSINESS_ROUTES.directory);

  expect(
    await screen.findByRole('button', { name: 'Mama Put Catering' }),
  ).toBeOnTheScreen();
});
