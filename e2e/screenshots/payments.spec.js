import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import {
  openTestDispute,
  resolveTestDispute,
} from '@dandali/dev/testing/fixtures/payments.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { getText, openScreen, pressButton } from '../support/actions.js';
import { captureScreen, captureThemes } from '../support/capture.js';
import { getCheckoutButton, payAtCheckout } from '../support/checkout.js';
import { test } from '../support/test.js';

test.use({ workerName: 'payments' });

const LISTING = {
  title: 'Carved sabar drum',
  priceMinor: 45000,
  currency: 'XOF',
};

async function captureStage(page, title, name) {
  await getText(page, title).waitFor();
  await captureScreen(page, `payments/${name}`);
}

test('payment', async ({ app, openApp }) => {
  const buyer = await createTestUser(app, {
    name: 'Efua Whitfield',
    email: 'efua@example.com',
    country: 'GB',
    coinBalance: 1200,
  });
  const { order, seller } = await createTestOrder(app, {
    ...LISTING,
    buyer,
    coins: 1200,
  });
  const page = await openApp(buyer);
  await openScreen(page, 'Payment', { purchaseId: order.id });
  await captureScreen(page, 'payments/review');
  await pressButton(page, /^Pay /);
  await getCheckoutButton(page, 'Stay pending').waitFor();
  await captureScreen(page, 'payments/checkout');
  await getCheckoutButton(page, 'Stay pending').click();
  await captureStage(page, 'Waiting for your payment', 'pending');
  await pressButton(page, 'Back to checkout');
  await getCheckoutButton(page, 'Decline').click();
  await captureStage(page, "Payment didn't go through", 'failed');
  await pressButton(page, 'Retry');
  await getCheckoutButton(page, /^Pay /).click();
  await captureStage(page, 'Payment received', 'paid');
  await callApi(app, seller, 'POST', `/orders/${order.id}/cancel`, {});
  await captureStage(page, 'Refund pending', 'refunded');
});

test('disputed receipt', async ({ app, openApp }) => {
  const { order, buyer, seller } = await createTestOrder(app, {
    ...LISTING,
    status: 'shipped',
  });
  await openTestDispute(
    app,
    buyer,
    order.id,
    'The skin was torn when I opened the box.',
  );
  const page = await openApp(seller);
  await openScreen(page, 'Receipt', { purchaseId: order.id });
  await captureScreen(page, 'payments/receipt-disputed');
  await pressButton(page, 'Give your side');
  await captureScreen(page, 'payments/dispute-response');
  await pressButton(page, 'Close');
  await resolveTestDispute(app, order.id, 'refunded');
  await captureStage(page, 'Dispute closed', 'receipt-dispute-closed');
});

test('verification and cancellation', async ({ app, openApp }) => {
  const { order, buyer } = await createTestOrder(app, LISTING);
  const page = await openApp(buyer);
  await page.route('**/purchases/*/verify', () => {});
  await openScreen(page, 'Payment', { purchaseId: order.id });
  await payAtCheckout(page, 'Decline');
  await getText(page, 'Checking your payment').waitFor();
  await captureThemes(page, 'payments/verifying');
  await callApi(app, buyer, 'POST', `/orders/${order.id}/cancel`, {});
  await captureStage(page, 'This can no longer be paid', 'cancelled');
});
