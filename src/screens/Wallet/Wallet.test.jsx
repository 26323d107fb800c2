import { screen } from '@testing-library/react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
} from '../../test/actions';
import { dropNextResponse } from '../../test/network';
import { renderApp, renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { FINANCE_ROUTES } from '../../utils/routes/finance';
import { WALLET_ROUTES } from '../../utils/routes/wallet';

const server = setUpTestServer();

async function submitWithdrawalForm({ coins, accountNumber = '0040000017' }) {
  await pressButton(/^Wallet, /);
  await pressButton('Withdraw');
  await fillField('Coins to withdraw', coins);
  await fillField('Bank name', 'Zenith Bank');
  await fillField('Account number', accountNumber);
  await fillField('Account name', 'Amina Bello');
  await pressButton('Request withdrawal');
}

test('copies the referral code', async () => {
  const { user, device } = await renderAppForNewUser(server);
  await pressButton('Wallet, 0 coins');

  await pressButton(/Copy referral code/);

  expect(device.sharing.copyText).toHaveBeenCalledWith(user.referralCode);
});

test('shares the referral code', async () => {
  const { user, device } = await renderAppForNewUser(server);
  await pressButton('Wallet, 0 coins');

  await pressButton('Share');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(user.referralCode),
  );
});

test('acceptance 8: rejects a withdrawal from 900 coins with the 1,000 minimum', async () => {
  await renderAppForNewUser(server, { coinBalance: 900 });

  await submitWithdrawalForm({ coins: '900' });

  expect(
    await screen.findByText('The minimum withdrawal is 1,000 coins.'),
  ).toBeOnTheScreen();
});

test.each([
  [{ coins: '1,600' }, "That's more than your balance of 1,500."],
  [{ coins: '1000.50' }, "This can't have decimals. Enter a whole number."],
  [{ coins: '1000', accountNumber: '12' }, /Enter the full account number/],
])('shows the error for %o at its field', async (values, expectedMessage) => {
  await renderAppForNewUser(server, { coinBalance: 1500 });

  await submitWithdrawalForm(values);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('withdraws once when the reply is lost and the member retries', async () => {
  const { user } = await renderAppForNewUser(server, { coinBalance: 2500 });
  dropNextResponse('POST', /withdrawals$/);
  await submitWithdrawalForm({ coins: '1,200' });
  await pressButton('Withdraw');

  await pressButton('Retry');
  await pressButton('Withdraw');

  expect(await screen.findByText('0040000017')).toBeOnTheScreen();
  expect(await server.callFixture('getWalletBalance', user)).toBe(1300);
});

test('shows the value of the balance in a newly chosen currency', async () => {
  await renderAppForNewUser(server, { coinBalance: 1240 });
  await pressButton('Wallet, 1,240 coins');
  await screen.findByText('Worth $12.40 · about ₦19,220');

  await pressButton(/Change currency/);
  await pressControl('radio', 'British Pound');

  expect(
    await screen.findByText('Worth $12.40 · about £9.79'),
  ).toBeOnTheScreen();
});

test('lists a paid order under unreleased earnings', async () => {
  const { seller } = await server.callFixture('createTestOrder', {
    status: 'paid',
  });
  await renderApp(server, { user: seller });
  await openScreen(WALLET_ROUTES.wallet);

  await pressButton('2,000 coins on the way');

  expect(
    await screen.findByText('Sale: Bolga market basket'),
  ).toBeOnTheScreen();
});

test('opens the source of a ledger entry', async () => {
  const { user } = await server.callFixture('createTestWithdrawal');
  await renderApp(server, { user });
  await openScreen(WALLET_ROUTES.wallet);

  await pressButton('Withdrawal to your bank');

  expect(await screen.findByText('Zenith Bank')).toBeOnTheScreen();
});

test("lets staff approve and pay the withdrawal of a sale's earnings", async () => {
  const { seller } = await server.callFixture('createTestOrder', {
    status: 'delivered',
  });
  await server.callFixture('createTestWithdrawal', { user: seller });
  await renderAppForNewUser(server, { roles: ['moderator'] });
  await openScreen(FINANCE_ROUTES.withdrawalQueue);
  await pressButton('Fuseina Issah');

  await pressButton('Approve');
  await pressButton('Approve');
  await pressButton('Mark as paid');
  await fillField('Bank reference', 'TRF-0042');
  await pressButton('Confirm payment');

  expect(
    await screen.findByText('Paid with bank reference TRF-0042'),
  ).toBeOnTheScreen();
});

test('shows the value of the balance at a rate that staff have just saved', async () => {
  const moderator = await server.callFixture('createTestModerator');
  const { user } = await renderAppForNewUser(server, {
    country: 'GH',
    coinBalance: 100,
  });
  await server.callFixture('waitUntilConnected', user);
  await pressButton('Wallet, 100 coins');
  await screen.findByText(/^Worth \$1 /);

  await server.callFixture(
    'callApi',
    moderator,
    'PUT',
    '/staff/exchange-rates/GHS',
    { rateMicros: 77000000 },
  );

  expect(await screen.findByText(/^Worth \$1 .*77$/)).toBeOnTheScreen();
});

test('states the weekly activity reward that seven days can reach', async () => {
  await renderAppForNewUser(server);
  await pressButton('Wallet, 0 coins');

  await pressButton('How coins work');

  expect(await screen.findByText(/up to 35 a week/)).toBeOnTheScreen();
});

test('opens the order of an unreleased earning', async () => {
  const { seller } = await server.callFixture('createTestOrder', {
    status: 'paid',
  });
  await renderApp(server, { user: seller });
  await openScreen(WALLET_ROUTES.earnings);

  await pressButton('Sale: Bolga market basket');

  expect(
    await screen.findByRole('button', { name: 'Mark as shipped' }),
  ).toBeOnTheScreen();
});
