import { act, screen } from '@testing-library/react-native';
import { fillField, openScreen, pressButton } from '../../test/actions';
import {
  findOpenPayment,
  finishCheckout,
  payAtCheckout,
} from '../../test/checkout';
import { pauseNextResponse } from '../../test/network';
import { renderApp, renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { FINANCE_ROUTES } from '../../utils/routes/finance';
import { PAYMENT_ROUTES } from '../../utils/routes/payments';

const server = setUpTestServer();

afterEach(async () => {
  await server.callFixture('resetServerTime');
  await server.callFixture('setCardPaymentAvailable', true);
});

async function openPaymentScreen(options = {}) {
  const { order, buyer } = await server.callFixture('createTestOrder', options);
  const device = await renderApp(server, { user: buyer });
  await openScreen(PAYMENT_ROUTES.payment, { purchaseId: order.id });
  return { buyer, device };
}

async function createDisputedOrder() {
  const { order, buyer, seller } = await server.callFixture('createTestOrder', {
    status: 'shipped',
  });
  await server.callFixture('openTestDispute', buyer, order.id);
  return { order, seller };
}

test("shows a receipt in the buyer's currency", async () => {
  const buyer = await server.callFixture('createTestUser', { country: 'GB' });
  await openPaymentScreen({ buyer, priceMinor: 45000, currency: 'XOF' });

  await payAtCheckout(server);

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  expect(screen.getByText('£58.77')).toBeOnTheScreen();
});

test('pays through Retry after a failure', async () => {
  await openPaymentScreen();
  await payAtCheckout(server, 'failed');

  await pressButton('Retry');
  await finishCheckout(server);

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});

test('updates a pending payment when its webhook arrives', async () => {
  const { buyer } = await openPaymentScreen();
  await server.callFixture('waitUntilConnected', buyer);
  await pressButton(/^Pay /);
  const payment = await findOpenPayment();
  await finishCheckout(server, 'pending');
  await screen.findByText('Waiting for your payment');

  await server.callFixture('completeCardPayment', payment);

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});

test('shows a payment that succeeds while its screen is loading', async () => {
  const { order, buyer } = await server.callFixture('createTestOrder');
  await renderApp(server, { user: buyer });
  await server.callFixture('waitUntilConnected', buyer);
  const pausedResponse = pauseNextResponse('GET', /^\/purchases\//);
  await openScreen(PAYMENT_ROUTES.payment, { purchaseId: order.id });
  const resumeResponse = await pausedResponse;

  await server.callFixture('payByCard', buyer, order.id);
  resumeResponse();

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});

test('finds a payment that succeeded before the checkout was closed', async () => {
  await openPaymentScreen();
  await pressButton(/^Pay /);
  await server.callFixture('updateGatewayPayment', await findOpenPayment(), {
    status: 'succeeded',
  });

  await pressButton('Back');

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});

test('reloads a checkout page that failed to load', async () => {
  await openPaymentScreen();
  await pressButton(/^Pay /);
  const { onError } = (await screen.findByTestId('checkout-view')).props;
  await act(async () => onError());

  await pressButton('Retry');

  expect(screen.getByTestId('checkout-view')).toBeOnTheScreen();
});

test('disables paying while offline', async () => {
  const { device } = await openPaymentScreen();
  await screen.findByText('You pay');

  await device.setOnline(false);

  expect(screen.getByRole('button', { name: /^Pay / })).toBeDisabled();
});

test('shows that card payment is unavailable without a gateway', async () => {
  const { order, buyer } = await server.callFixture('createTestOrder');
  await server.callFixture('setCardPaymentAvailable', false);
  await renderApp(server, { user: buyer });

  await openScreen(PAYMENT_ROUTES.payment, { purchaseId: order.id });

  expect(
    await screen.findByText(/Card payments aren't available/),
  ).toBeOnTheScreen();
});

test('lets the payee respond to a dispute', async () => {
  const { order, seller } = await createDisputedOrder();
  await renderApp(server, { user: seller });
  await openScreen(PAYMENT_ROUTES.receipt, { purchaseId: order.id });

  await pressButton('Give your side');
  await fillField('What happened?', 'It was signed for on Monday.');
  await pressButton('Send to Dandali');

  expect(
    await screen.findByText('It was signed for on Monday.'),
  ).toBeOnTheScreen();
});

test('lets staff release a disputed payment', async () => {
  const { seller } = await createDisputedOrder();
  await renderAppForNewUser(server, { roles: ['moderator'] });
  await openScreen(FINANCE_ROUTES.disputes);

  await pressButton('Release');
  await fillField('Reason', 'The courier confirmed delivery.');
  await pressButton('Close dispute');

  await screen.findByText(/Dispute closed/);
  expect(await server.callFixture('getWalletBalance', seller)).toBe(2000);
});

async function openFailedRefund() {
  const { order, buyer } = await server.callFixture('createTestOrder', {
    status: 'paid',
  });
  await server.callFixture(
    'callApi',
    buyer,
    'POST',
    `/orders/${order.id}/cancel`,
    {},
  );
  await server.callFixture('exhaustRefundAttempts', {
    id: order.purchase.paymentId,
  });
  await renderAppForNewUser(server, { roles: ['moderator'] });
  await openScreen(FINANCE_ROUTES.failedRefunds);
}

test('lets staff record a refund that the gateway rejected', async () => {
  await openFailedRefund();

  await pressButton('Mark as refunded');
  await fillField('Reference of your refund', 'TRF-0042');
  await pressButton('Confirm refund');

  expect(await screen.findByText('No failed refunds')).toBeOnTheScreen();
});

test('lets staff retry a refund that the gateway rejected', async () => {
  await openFailedRefund();

  await pressButton('Retry');

  expect(await screen.findByText('No failed refunds')).toBeOnTheScreen();
});

test('lets staff change an exchange rate', async () => {
  await renderAppForNewUser(server, { roles: ['moderator'] });
  await openScreen(FINANCE_ROUTES.exchangeRates);

  await pressButton('Canadian Dollar');
  await fillField('Value of 1 US dollar', '1.415');
  await pressButton('Save rate');

  expect(await screen.findByText('1.415')).toBeOnTheScreen();
});
