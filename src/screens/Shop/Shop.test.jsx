import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
  selectTab,
} from '../../test/actions';
import { createPickedImage } from '../../test/files';
import { failNextRequest } from '../../test/network';
import { renderApp, renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { SHOP_ROUTES } from '../../utils/routes/shop';

const server = setUpTestServer();

async function startNewListing(kind) {
  const result = await renderAppForNewUser(server, { roles: ['seller'] });
  await openScreen(SHOP_ROUTES.myListings);
  await openScreen(SHOP_ROUTES.editor, { kind });
  await fillField('Title', 'Something to offer');
  await fillField('Description', 'In good condition.');
  return result;
}

async function publishListing() {
  await pressButton('Publish');
  await screen.findByRole('button', { name: 'Options for Something to offer' });
}

test('shows only used items under Declutter', async () => {
  await server.callFixture('createTestListing', { title: 'Carved drum' });
  await server.callFixture('createTestListing', {
    kind: 'declutter',
    title: 'Old radio',
  });
  await renderAppForNewUser(server);
  await selectTab('Shop');
  await screen.findByText('Carved drum');

  await selectTab('Declutter');

  expect(await screen.findByText('Old radio')).toBeOnTheScreen();
  expect(screen.queryByText('Carved drum')).not.toBeOnTheScreen();
});

test('offers a matching business for a search', async () => {
  await server.callFixture('createTestBusiness', { name: 'Jahazi Woodworks' });
  await renderAppForNewUser(server);
  await selectTab('Shop');

  await fillField('Find items or businesses', 'jahazi');

  expect(await screen.findByText('Jahazi Woodworks')).toBeOnTheScreen();
});

test("estimates a price in the viewer's currency", async () => {
  const { listing } = await server.callFixture('createTestListing', {
    priceMinor: 7500,
    currency: 'XOF',
  });
  await renderAppForNewUser(server, { country: 'GB' });

  await openScreen(SHOP_ROUTES.detail, { listingId: listing.id });

  expect(await screen.findByText('About £9.80')).toBeOnTheScreen();
});

test('offers Enquire instead of the cart for a service', async () => {
  const { owner } = await server.callFixture('createTestBusiness');
  const { listing } = await server.callFixture('createTestListing', {
    kind: 'service',
    seller: owner,
  });
  await renderAppForNewUser(server);

  await openScreen(SHOP_ROUTES.detail, { listingId: listing.id });

  expect(
    await screen.findByRole('button', { name: 'Enquire' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Add to cart')).not.toBeOnTheScreen();
});

test('publishes a property at NGN 85,000,000 and shows the price exactly', async () => {
  await startNewListing('property');
  await fillField('Price', '85,000,000');

  await publishListing();

  expect(screen.getByText('₦85,000,000')).toBeOnTheScreen();
});

test('publishes a Declutter item as free', async () => {
  await startNewListing('declutter');
  await pressButton('Category');
  await pressControl('radio', 'Books');
  await pressControl('switch', 'Give it away for free');

  await publishListing();

  expect(screen.getByText('Free')).toBeOnTheScreen();
});

test('shows a fractional quantity as an error at its field and keeps the form', async () => {
  await startNewListing('product');
  await fillField('Quantity in stock', '2.5');

  await pressButton('Publish');

  expect(await screen.findByText(/Enter a whole number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(
    'Something to offer',
  );
});

test('uploads the remaining photos after a failed upload is retried', async () => {
  const { device } = await startNewListing('product');
  device.imagePicker.pickImages.mockResolvedValue([
    createPickedImage('front.png'),
    createPickedImage('back.png'),
  ]);
  failNextRequest('POST', /^\/media$/);
  await pressButton('Add photos');
  await pressButton('Choose from your photos');

  await pressButton('Retry upload');

  expect(await screen.findByLabelText('Edit photo 2')).toBeOnTheScreen();
});

test('keeps a sale that was made while the editor was open', async () => {
  const { listing, seller } = await server.callFixture('createTestListing', {
    stock: 5,
  });
  await renderApp(server, { user: seller });
  await openScreen(SHOP_ROUTES.editor, { listingId: listing.id });
  await fillField('Title', 'Large basket');
  await server.callFixture('createTestOrder', { listing, status: 'paid' });

  await pressButton('Save');

  await waitFor(() =>
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen(),
  );
  expect(await server.callFixture('getListingStock', listing)).toBe(4);
});

test('counts an item from an earlier session and one just added in the cart button', async () => {
  const { listing: earlierListing, buyer } = await server.callFixture(
    'createListingAndBuyer',
  );
  await server.callFixture('addToCart', buyer, earlierListing);
  const { listing } = await server.callFixture('createTestListing');
  await renderApp(server, { user: buyer });
  await openScreen(SHOP_ROUTES.detail, { listingId: listing.id });
  await screen.findByLabelText('Cart, 1 item');

  await pressButton('Add to cart');

  expect(await screen.findByLabelText('Cart, 2 items')).toBeOnTheScreen();
});

test("opens a listing's photo in the viewer", async () => {
  const seller = await server.callFixture('createTestSeller');
  const front = await server.callFixture('uploadTestImage', seller);
  const back = await server.callFixture('uploadTestImage', seller);
  const { listing } = await server.callFixture('createTestListing', {
    seller,
    images: [front.url, back.url],
  });
  await renderAppForNewUser(server);
  await openScreen(SHOP_ROUTES.detail, { listingId: listing.id });

  await pressButton('Open photo 1 of 2');

  expect(await screen.findByText('Photo 1 of 2')).toBeOnTheScreen();
});

async function openOwnListingMenu(listingOptions = {}) {
  const { listing, seller } = await server.callFixture(
    'createTestListing',
    listingOptions,
  );
  await renderApp(server, { user: seller });
  await openScreen(SHOP_ROUTES.myListings);
  await openScreen(SHOP_ROUTES.detail, { listingId: listing.id });
  await screen.findByRole('button', { name: 'Edit listing' });
  await pressButton(`Options for ${listing.title}`);
}

test('lets the seller mark a used item as sold', async () => {
  await openOwnListingMenu({ kind: 'declutter', stock: 1 });

  await pressButton('Mark as sold');

  expect(await screen.findByText('Sold')).toBeOnTheScreen();
});

test('lets the seller hide a listing', async () => {
  await openOwnListingMenu();

  await pressButton('Hide from buyers');

  expect(
    await screen.findByText(/^You've hidden this listing/),
  ).toBeOnTheScreen();
});

test('returns to an updated list after the seller deletes a listing', async () => {
  await openOwnListingMenu();

  await pressButton('Delete listing');
  await pressButton('Delete');

  expect(await screen.findByText('Nothing listed yet')).toBeOnTheScreen();
});
