import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
} from '../../test/actions';
import { payAtCheckout } from '../../test/checkout';
import { dropNextResponse, failNextRequest } from '../../test/network';
import { renderApp, restartApp, waitUntilStored } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { ORDER_ROUTES } from '../../utils/routes/shop';

const server = setUpTestServer();

async function createBuyerWithCart(listing, userOptions) {
  const buyer = await server.callFixture('createTestUser', {
    country: 'GH',
    ...userOptions,
  });
  await server.callFixture('addToCart', buyer, listing);
  return buyer;
}

async function openCart(buyer) {
  await renderApp(server, { user: buyer });
  await openScreen(ORDER_ROUTES.cart);
}

/** Opens a cart that holds one $20 item. */
async function openNewCart(userOptions) {
  const { listing, seller } = await server.callFixture('createTestListing', {
    priceMinor: 2000,
    stock: 5,
  });
  const buyer = await createBuyerWithCart(listing, userOptions);
  await openCart(buyer);
  return { listing, seller, buyer };
}

async function fillAddress(phone = '024 400 0042') {
  await fillField('Phone number', phone);
  await fillField('Town or city', 'Accra');
  await fillField(
    'Address or directions',
    'Green gate behind the timber market',
  );
}

async function completeCheckout(paymentStatus) {
  await fillAddress();
  await pressButton('Continue to payment');
  await payAtCheckout(server, paymentStatus);
}

async function openOrder(role, orderOptions) {
  const sale = await server.callFixture('createTestOrder', orderOptions);
  await renderApp(server, { user: sale[role] });
  await openScreen(ORDER_ROUTES.order, { orderId: sale.order.id });
}

test('acceptance 7: of two buyers who pay for the last item, one is paid and the other is refunded and cancelled', async () => {
  const { listing } = await server.callFixture('createTestListing', {
    priceMinor: 2000,
    stock: 1,
  });
  const firstBuyer = await createBuyerWithCart(listing);
  const secondBuyer = await createBuyerWithCart(listing);

  await openCart(firstBuyer);
  await pressButton(/^Checkout/);
  await completeCheckout();
  await pressButton('Done');
  expect(
    await screen.findByRole('heading', { name: 'Paid' }),
  ).toBeOnTheScreen();

  screen.unmount();
  await openCart(secondBuyer);
  await pressButton(/^Checkout/);
  await pressButton('Continue anyway');
  await completeCheckout();
  await pressButton('Done');
  await server.callFixture('runPeriodicTasks');
  expect(
    await screen.findByRole('heading', { name: 'Cancelled' }),
  ).toBeOnTheScreen();
  expect(await screen.findByText(/310 was refunded/)).toBeOnTheScreen();
});

test('restores the quantity when the cart cannot be saved', async () => {
  await openNewCart();
  failNextRequest('PUT', /^\/cart/);

  await pressButton(/^Add one more/);

  expect(await screen.findByText(/couldn't reach Dandali/)).toBeOnTheScreen();
  expect(await screen.findAllByText('$20')).toHaveLength(2);
});

test('shows an invalid phone number at its field and keeps the address', async () => {
  await openNewCart();
  await pressButton(/^Checkout/);
  await fillAddress('12');

  await pressButton('Continue to payment');

  expect(await screen.findByText(/^Check this number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Town or city')).toHaveDisplayValue('Accra');
});

test('applies coins to half of the order at most', async () => {
  await openNewCart({ coinBalance: 5000 });
  await pressButton(/^Checkout/);

  await pressControl('switch', 'Use my coins');

  expect(screen.getByLabelText('Coins to use')).toHaveDisplayValue('1,000');
  expect(screen.getByText(/^GH₵\s155$/)).toBeOnTheScreen();
});

test('shows the new total when the seller changes the price during checkout', async () => {
  const { listing, seller } = await openNewCart();
  await pressButton(/^Checkout/);
  await fillAddress();
  await server.callFixture(
    'callApi',
    seller,
    'PATCH',
    `/listings/${listing.id}`,
    { priceMinor: 4000 },
  );

  await pressButton('Continue to payment');

  expect(
    await screen.findByText(/^The seller changed a price/),
  ).toBeOnTheScreen();
  expect(await screen.findByText(/^GH₵\s620$/)).toBeOnTheScreen();
});

test('places one order when checkout is retried after a lost reply', async () => {
  const { buyer } = await openNewCart();
  await pressButton(/^Checkout/);
  await pressControl('radio', 'Pickup');
  dropNextResponse('POST', /^\/orders$/);
  await pressButton('Continue to payment');

  await pressButton('Retry');

  await screen.findByText('You pay');
  const { items } = await server.callFixture(
    'callApi',
    buyer,
    'GET',
    '/orders',
  );
  expect(items).toHaveLength(1);
});

test('offers a retry on an order whose payment failed', async () => {
  await openNewCart();
  await pressButton(/^Checkout/);
  await completeCheckout('failed');
  await screen.findByText("Payment didn't go through");

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Retry payment' }),
  ).toBeOnTheScreen();
});

test('refunds an order that the buyer cancels before shipping', async () => {
  await openOrder('buyer', { status: 'paid' });

  await pressButton('Cancel order');
  await pressButton('Yes, cancel it');

  expect(
    await screen.findByRole('heading', { name: 'Refunded' }),
  ).toBeOnTheScreen();
});

test('lets the seller hand over a pickup order', async () => {
  await openOrder('seller', { fulfilment: 'pickup', status: 'paid' });

  await pressButton('Handed over');
  await pressButton('Yes, handed over');

  expect(
    await screen.findByRole('heading', { name: 'Handed over' }),
  ).toBeOnTheScreen();
});

test('puts a shipped order on hold when the buyer reports a problem', async () => {
  await openOrder('buyer', { status: 'shipped' });
  await pressButton('Report a problem');
  await fillField('What went wrong?', 'The handle was broken when it arrived.');

  await pressButton('Send to Dandali');

  expect(await screen.findByText('Dispute under review')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm receipt')).not.toBeOnTheScreen();
});

test('opens a listed order offline after a restart, with its writes disabled', async () => {
  const { buyer } = await server.callFixture('createTestOrder', {
    title: 'Indigo wrap dress',
    status: 'shipped',
  });
  await renderApp(server, { user: buyer });
  await openScreen(ORDER_ROUTES.orders);
  await waitUntilStored('Indigo wrap dress');

  await restartApp(server, { isOnline: false });
  await openScreen(ORDER_ROUTES.orders);
  await pressButton('Indigo wrap dress');

  expect(
    await screen.findByText(/Green gate behind the timber market/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Confirm receipt' }),
  ).toBeDisabled();
});

test('removes a cart item that is no longer for sale', async () => {
  const { listing, seller } = await server.callFixture('createTestListing');
  const buyer = await createBuyerWithCart(listing);
  await server.callFixture(
    'callApi',
    seller,
    'PATCH',
    `/listings/${listing.id}`,
    { status: 'hidden' },
  );
  await openCart(buyer);

  await pressButton('Remove');

  await waitFor(() =>
    expect(screen.queryByText(/no longer for sale/)).toBeNull(),
  );
});

test('lets the seller ship an order with a tracking note', async () => {
  await openOrder('seller', { status: 'paid' });
  await pressButton('Mark as shipped');
  await fillField('Tracking note', 'STC bus, waybill 4471');

  await pressButton('Confirm shipment');

  expect(await screen.findByText('STC bus, waybill 4471')).toBeOnTheScreen();
});

test('opens a thread with the seller of an order', async () => {
  await openOrder('buyer', { status: 'paid' });

  await pressButton('Message seller');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});
