import { renewSampleRates } from '@dandali/dev/sampleRates.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createTestWithdrawal } from '@dandali/dev/testing/fixtures/withdrawals.js';
import {
  fillField,
  getText,
  openScreen,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { captureScreen, captureSheet } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'wallet' });

test('wallet', async ({ app, members, openApp }) => {
  await createTestOrder(app, {
    seller: members.amara,
    buyer: members.grace,
    title: 'Logo print',
    priceMinor: 1450,
    status: 'shipped',
  });
  await createTestOrder(app, {
    buyer: members.amara,
    coins: 400,
    status: 'paid',
  });
  const page = await openApp(members.amara);
  await openScreen(page, 'Wallet');
  await captureScreen(page, 'wallet/wallet');
  await captureSheet(page, 'How coins work', 'wallet/help');
  await captureSheet(page, /Change currency/, 'wallet/currency');
  await captureSheet(page, 'Spend', 'wallet/spend');
  await pressButton(page, /coins on the way/);
  await captureScreen(page, 'wallet/earnings');
});

test('empty wallet', async ({ members, openApp }) => {
  const page = await openApp(members.grace);
  for (const [routeName, name] of [
    ['Wallet', 'wallet'],
    ['UnreleasedEarnings', 'earnings'],
    ['Withdrawals', 'withdrawals'],
  ]) {
    await openScreen(page, routeName);
    await captureScreen(page, `wallet/${name}-empty`);
  }
  await pressButton(page, 'Withdraw');
  await fillField(page, 'Coins to withdraw', '900');
  await pressButton(page, 'Request withdrawal');
  await captureScreen(page, 'wallet/withdraw-errors');
});

test('withdrawals', async ({ members, openApp }) => {
  const page = await openApp(members.amara);
  await openScreen(page, 'Withdrawals');
  await captureScreen(page, 'wallet/withdrawals');
  await pressButton(page, /Paid/);
  await captureScreen(page, 'wallet/withdrawal-paid');
  await pressButton(page, 'Back');
  await pressButton(page, /Rejected/);
  await captureScreen(page, 'wallet/withdrawal-rejected');
  await pressButton(page, 'Make a new request');
  await pressButton(page, 'Use all');
  await captureScreen(page, 'wallet/withdraw');
  await pressButton(page, 'Request withdrawal');
  await captureScreen(page, 'wallet/withdraw-confirm');
});

test('withdrawal queue', async ({ members, openApp }) => {
  const page = await openApp(members.staff);
  await openScreen(page, 'Finance');
  await captureScreen(page, 'finance/finance');
  await pressButton(page, /Withdrawal queue/);
  await captureScreen(page, 'finance/queue');
  await pressButton(page, /Tunde Bakare/);
  await captureScreen(page, 'finance/review');
  await captureSheet(page, 'Reject', 'finance/reject');
  await pressButton(page, 'Back');
  await selectTab(page, /To pay/);
  await pressButton(page, /Aminata/);
  await captureScreen(page, 'finance/review-approved');
  await captureSheet(page, 'Mark as paid', 'finance/mark-paid');
});

test('disputes, refunds and rates', async ({ app, members, openApp }) => {
  await renewSampleRates(app);
  const page = await openApp(members.staff);
  await openScreen(page, 'Disputes');
  await captureScreen(page, 'finance/disputes');
  await captureSheet(page, 'Refund', 'finance/dispute-refund');
  await captureSheet(page, 'Release', 'finance/dispute-release');
  await openScreen(page, 'FailedRefunds');
  await getText(page, 'Owed to').waitFor();
  await captureScreen(page, 'finance/refunds');
  await captureSheet(page, 'Mark as refunded', 'finance/refund-record');
  await openScreen(page, 'ExchangeRates');
  await captureScreen(page, 'finance/rates');
  await captureSheet(page, 'Add a currency', 'finance/rate-add');
  await pressButton(page, /Ghana Cedi/);
  await fillField(page, 'Value of 1 US dollar', '155');
  await captureScreen(page, 'finance/rate-edit');
});

test('withdrawal with a shared phone and bank account', async ({
  app,
  members,
  openApp,
}) => {
  async function createLinkedWithdrawal(name) {
    const user = await createTestUser(app, {
      name,
      deviceId: 'shared-device-0001',
      coinBalance: 1500,
    });
    return createTestWithdrawal(app, { user, accountNumber: '2208841107' });
  }
  await createLinkedWithdrawal('Sani Garba');
  const { withdrawal } = await createLinkedWithdrawal('Musa Garba');
  const page = await openApp(members.staff);
  await openScreen(page, 'WithdrawalReview', { withdrawalId: withdrawal.id });
  await captureScreen(page, 'finance/review-flagged');
});
