import { createTestListing } from '@dandali/dev/testing/fixtures/listings.js';
import {
  addToCart,
  createTestOrder,
} from '@dandali/dev/testing/fixtures/orders.js';
import { openTestDispute } from '@dandali/dev/testing/fixtures/payments.js';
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

test.use({ seedNames: 'businesses shop' });

async function findListing(user, searchText) {
  return (await user.client.get(`/listings?q=${searchText}`)).json().items[0];
}

async function captureFromText(page, text, name) {
  await getText(page, text).evaluate(element => element.scrollIntoView());
  await captureScreen(page, name);
}

test('shop tab', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await selectTab(page, 'Shop');
  await captureScreen(page, 'shop/marketplace');
  await selectTab(page, 'Declutter');
  await captureScreen(page, 'shop/declutter');
  await selectTab(page, 'Music');
  await captureScreen(page, 'shop/no-results');
  await selectTab(page, 'All');
  await selectTab(page, 'Marketplace');
  await getControl(page, 'searchbox', 'Find items or businesses').fill(
    'basket',
  );
  await getText(page, 'Bolga Weavers Cooperative').waitFor();
  await captureScreen(page, 'shop/search');
  await pressButton(page, 'Sort and filter');
  await captureScreen(page, 'shop/filters');
});

test('listing detail', async ({ members, openApp }) => {
  const page = await openApp(members.grace);
  const { id: listingId } = await findListing(members.grace, 'basket');
  await openScreen(page, 'Listing', { listingId });
  await captureScreen(page, 'shop/product');
  await captureFromText(page, 'Offered by', 'shop/product-end');
  for (const searchText of ['warehouse', 'hectares', 'textbooks']) {
    await pressButton(page, 'Back');
    const listing = await findListing(members.grace, searchText);
    await openScreen(page, 'Listing', { listingId: listing.id });
    await captureScreen(page, `shop/detail-${searchText}`);
  }
});

test('my listings and the editor', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'MyListings');
  await captureScreen(page, 'shop/my-listings');
  await pressButton(page, 'Options for Wireless headphones');
  await captureScreen(page, 'shop/listing-menu');
  await pressButton(page, /Edit listing/);
  await getText(page, 'Photos').waitFor();
  await captureScreen(page, 'shop/editor');
  await captureFromText(page, 'Give it away', 'shop/editor-end');
  await pressButton(page, 'Back');
  await pressButton(page, 'New listing');
  await captureScreen(page, 'shop/editor-kinds');
  await pressButton(page, /Property/);
  await fillField(page, 'Price', '85000000');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'shop/editor-errors');
});

test('cart and checkout', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Cart');
  await captureScreen(page, 'orders/cart');
  await pressButton(page, 'Checkout with Tunde Bakare');
  await captureScreen(page, 'orders/checkout-free');
  await pressButton(page, 'Back');
  await pressButton(page, 'Checkout with Fuseina Issah');
  await captureScreen(page, 'orders/checkout');
  await getControl(page, 'switch', 'Use my coins').click();
  await captureFromText(page, 'Your order', 'orders/checkout-coins');
});

test('sold-out cart and first address', async ({ app, members, openApp }) => {
  const { listing } = await createTestListing(app, {
    seller: members.fuseina,
    title: 'Woven fan',
    category: 'other',
  });
  await addToCart(app, members.nakato, listing);
  await createTestOrder(app, { listing, status: 'paid' });
  const page = await openApp(members.nakato);
  await openScreen(page, 'Cart');
  await captureScreen(page, 'orders/cart-sold-out');
  await pressButton(page, /^Checkout/);
  await captureScreen(page, 'orders/cart-warning');
  await pressButton(page, 'Continue anyway');
  await fillField(page, 'Phone number', '12');
  await pressButton(page, 'Continue to payment');
  await captureScreen(page, 'orders/checkout-errors');
});

test("buyer's orders", async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Orders');
  await captureScreen(page, 'orders/list');
  await pressButton(page, /Indigo wrap dress/);
  await getText(page, 'By card').waitFor();
  await captureScreen(page, 'orders/shipped');
  await captureFromText(page, 'Delivery address', 'orders/shipped-end');
  await pressButton(page, 'Confirm receipt');
  await captureScreen(page, 'orders/confirm-receipt');
});

test('unpaid, sold-out and disputed orders', async ({ app, openApp }) => {
  const {
    order: disputed,
    listing,
    buyer,
  } = await createTestOrder(app, { fulfilment: 'pickup', status: 'shipped' });
  await openTestDispute(app, buyer, disputed.id);
  const { order: unpaid } = await createTestOrder(app, { listing, buyer });
  const { order: cancelled } = await createTestOrder(app, {
    listing,
    buyer,
    status: 'paid',
  });
  const page = await openApp(buyer);
  for (const [name, order] of Object.entries({ disputed, unpaid, cancelled })) {
    await openScreen(page, 'Order', { orderId: order.id });
    await captureScreen(page, `orders/${name}`);
  }
});

test("seller's orders", async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'SellerOrders');
  await captureScreen(page, 'orders/seller-list');
  await pressButton(page, /For Kwame/);
  await captureScreen(page, 'orders/seller-paid');
  await pressButton(page, 'Mark as shipped');
  await captureScreen(page, 'orders/ship');
});

test('empty states', async ({ members, openApp }) => {
  const page = await openApp(members.youssef);
  await openScreen(page, 'MyListings');
  await captureScreen(page, 'shop/selling-intro');
  await pressButton(page, 'Start selling');
  await getText(page, 'Nothing listed yet').waitFor();
  await captureScreen(page, 'shop/my-listings-empty');
  await pressButton(page, 'Orders');
  await captureScreen(page, 'orders/seller-list-empty');
  await openScreen(page, 'Cart');
  await captureScreen(page, 'orders/cart-empty');
  await pressButton(page, 'My orders');
  await captureScreen(page, 'orders/list-empty');
});

for (const kind of ['product', 'declutter', 'service']) {
  test(`new ${kind} listing`, async ({ members, openApp }) => {
    const page = await openApp(members.amara);
    await openScreen(page, 'ListingEditor', { kind });
    await captureScreen(page, `selling/new-${kind}`);
    await getControl(page, 'textbox', 'Price').scrollIntoViewIfNeeded();
    await captureScreen(page, `selling/new-${kind}-price`);
  });
}

test('sold and hidden listings', async ({ app, openApp }) => {
  const { listing, seller } = await createTestListing(app);
  const listingPath = `/listings/${listing.id}`;
  const buyer = await createTestUser(app);
  await addToCart(app, buyer, listing);
  await seller.client.patch(listingPath, { stock: 0 });
  const page = await openApp(buyer);
  await openScreen(page, 'Listing', { listingId: listing.id });
  await captureScreen(page, 'shop/detail-sold');
  await seller.client.patch(listingPath, { status: 'hidden' });
  await openScreen(page, 'Cart');
  await captureScreen(page, 'orders/cart-unavailable');
  const sellerPage = await openApp(seller);
  await openScreen(sellerPage, 'Listing', { listingId: listing.id });
  await captureScreen(sellerPage, 'shop/detail-hidden');
});
