import { screen, waitFor } from '@testing-library/react-native';
import { showToast } from '../../components';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
} from '../../test/actions';
import { createFakeDevice } from '../../test/fakeDevice';
import { failNextRequest } from '../../test/network';
import {
  readStorageText,
  renderApp,
  renderAppForNewUser,
  waitUntilStored,
} from '../../test/renderApp';
import {
  completeProfile,
  readSignInCode,
  requestEmailCode,
  signInByEmail,
} from '../../test/signIn';
import { setUpTestServer } from '../../test/testServer';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';

const server = setUpTestServer();

async function createUserWithExpiredToken() {
  const user = await server.callFixture('createTestUser');
  return {
    ...user,
    accessToken: await server.callFixture('createExpiredAccessToken', user),
  };
}

test('acceptance 1: signing up with a referral code credits the referrer 100 coins', async () => {
  const referrer = await server.callFixture('createTestUser');
  await renderApp(server);

  await signInByEmail(server, 'tunde@example.com', referrer.referralCode);
  await completeProfile(new Date(1998, 5, 15));
  await screen.findByLabelText('Wallet, 0 coins');

  expect(
    await server.callFixture('callApi', referrer, 'GET', '/wallet'),
  ).toMatchObject({
    balance: 100,
    items: [{ delta: 100, reason: 'referral' }],
  });
});

test('accepts a phone number and a code typed in Arabic-Indic digits', async () => {
  await renderApp(server);
  await pressButton('Country code');
  await fillField('Search', 'egy');
  await pressControl('radio', 'Egypt');

  await fillField('Phone number', '٠١٠٠٠٠٠٠٠٤٢');
  await pressButton('Send code');
  const code = await readSignInCode(server, '+201000000042');
  await fillField(
    'Six-digit code',
    code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]),
  );

  expect(await screen.findByText('Tell us who you are')).toBeOnTheScreen();
});

test('explains a wrong code', async () => {
  await renderApp(server);
  await requestEmailCode('wrong@example.com');
  const code = await readSignInCode(server, 'wrong@example.com');

  await fillField('Six-digit code', code === '000000' ? '000001' : '000000');

  expect(
    await screen.findByText(/That code is wrong or has expired/),
  ).toBeOnTheScreen();
});

test("a fresh installation on the referrer's phone earns no referral reward", async () => {
  const device = createFakeDevice();
  const referrer = await server.callFixture('createTestUser', {
    deviceId: await device.getDeviceId(),
  });
  await renderApp(server, { device });

  await signInByEmail(server, 'second@example.com', referrer.referralCode);
  await completeProfile(new Date(1998, 5, 15));
  await screen.findByLabelText('Wallet, 0 coins');

  const wallet = await server.callFixture(
    'callApi',
    referrer,
    'GET',
    '/wallet',
  );
  expect(wallet.balance).toBe(0);
});

test('shows an unknown referral code at its field', async () => {
  await renderApp(server);

  await requestEmailCode('typo@example.com', 'ZZZZZZZ');

  expect(await screen.findByText(/We don't know this code/)).toBeOnTheScreen();
});

test('retries a code request after a network failure', async () => {
  await renderApp(server);
  failNextRequest('POST', /request-code/);
  await requestEmailCode('retry@example.com');

  await pressButton('Retry');

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
});

test('signs in with a code that is resent after 30 seconds', async () => {
  await renderApp(server);
  await requestEmailCode('resend@example.com');
  await screen.findByText('Enter your code');
  const clockSpy = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => new Date().getTime() + 30 * 1000);

  await pressButton('Send a new code');
  await screen.findByText('New code sent');
  clockSpy.mockRestore();
  await fillField(
    'Six-digit code',
    await readSignInCode(server, 'resend@example.com'),
  );

  expect(await screen.findByText('Join Dandali')).toBeOnTheScreen();
});

test('disables sign-in while offline', async () => {
  const device = await renderApp(server);

  await device.setOnline(false);

  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});

test('explains the age limit to someone under 17', async () => {
  await renderApp(server, {
    user: await server.callFixture('createTestSession'),
  });

  await completeProfile(new Date(new Date().getFullYear() - 12, 0, 1));

  expect(
    await screen.findByText(/Dandali is for people aged 17 and over/),
  ).toBeOnTheScreen();
});

test('refreshes an expired access token', async () => {
  await renderApp(server, { user: await createUserWithExpiredToken() });

  expect(await screen.findByLabelText('Wallet, 0 coins')).toBeOnTheScreen();
});

test('stays signed in when a token refresh fails on the network', async () => {
  const user = await createUserWithExpiredToken();
  failNextRequest('POST', /refresh/);

  await renderApp(server, { user });

  expect(await screen.findByLabelText('Wallet, 0 coins')).toBeOnTheScreen();
});

test('returns to sign-in when the session is revoked', async () => {
  const { user } = await renderAppForNewUser(server);

  await server.callFixture('callApi', user, 'POST', '/auth/sign-out');

  expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
});

test("erases the account's cache when the session ends", async () => {
  const { user } = await renderAppForNewUser(server, { name: 'Zawadi Njeri' });
  await openScreen(ACCOUNT_ROUTES.profile, { userId: user.id });
  await waitUntilStored('Zawadi Njeri');

  await server.callFixture('callApi', user, 'POST', '/auth/sign-out');

  await waitFor(async () =>
    expect(await readStorageText()).not.toContain('Zawadi Njeri'),
  );
});

test('keeps a toast when the session ends', async () => {
  const { user } = await renderAppForNewUser(server);
  await server.callFixture('waitUntilConnected', user);
  showToast('Saved before sign-out');

  await server.callFixture('callApi', user, 'POST', '/auth/sign-out-all');

  await screen.findByText('Sign in or join');
  expect(screen.getByText('Saved before sign-out')).toBeOnTheScreen();
});
