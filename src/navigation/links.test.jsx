import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../test/actions';
import { createFakeDevice } from '../test/fakeDevice';
import {
  readStorageText,
  renderApp,
  renderAppForNewUser,
  restartApp,
  waitUntilStored,
} from '../test/renderApp';
import { completeProfile, signInByEmail } from '../test/signIn';
import { setUpTestServer } from '../test/testServer';
import { navigationRef } from '../utils/navigation';

const server = setUpTestServer();

function launchAppWithUrl(initialUrl, user) {
  return renderApp(server, { user, device: createFakeDevice({ initialUrl }) });
}

async function completeSignUp(email) {
  await signInByEmail(server, email);
  await completeProfile(new Date(1996, 2, 9));
}

function listRouteNames() {
  return navigationRef.getRootState().routes.map(route => route.name);
}

test.each([
  'business',
  'listing',
  'job',
  'mentor',
  'pitch',
  'programme',
  'article',
  'podcast',
  'event',
])('the screen that a %s link opens shares the same link', async type => {
  const { url } = await server.callFixture('createLinkedItem', type);
  const { device } = await renderAppForNewUser(server);
  await device.openUrl(url);

  await pressButton('Share');

  const [message] = device.sharing.shareText.mock.lastCall;
  expect(message.split('\n')).toEqual([
    expect.stringContaining('Indigo Workshop'),
    url,
  ]);
});

test('opens the link that launched the app above Home', async () => {
  const user = await server.callFixture('createTestUser', {
    bio: 'I dye cloth.',
  });

  await launchAppWithUrl(`dandali://go/profile/${user.id}`, user);

  await screen.findByText('I dye cloth.');
  expect(listRouteNames()).toEqual(['Home', 'Profile']);
});

test('opens a link after sign-up', async () => {
  const { url } = await server.callFixture('createLinkedItem', 'job');
  await launchAppWithUrl(url);

  await completeSignUp('awa@example.com');

  await screen.findByText('About the role');
  expect(listRouteNames()).toEqual(['Home', 'JobDetail']);
});

test('erases a link once it has been opened', async () => {
  const { url } = await server.callFixture('createLinkedItem', 'job');
  const { device } = await renderAppForNewUser(server);

  await device.openUrl(url);

  expect(await readStorageText()).not.toContain('pendingLink');
});

test('does not open the current screen a second time', async () => {
  const { url } = await server.callFixture('createLinkedItem', 'pitch');
  const { device } = await renderAppForNewUser(server);
  await device.openUrl(url);

  await device.openUrl(url);

  expect(listRouteNames()).toEqual(['Home', 'PitchDetail']);
});

test('credits the referrer after a sign-up from an invitation', async () => {
  const referrer = await server.callFixture('createTestUser');
  await launchAppWithUrl(`dandali://go/invitation/${referrer.referralCode}`);

  await completeSignUp('invited@example.com');

  await screen.findByLabelText('Wallet, 0 coins');
  const wallet = await server.callFixture(
    'callApi',
    referrer,
    'GET',
    '/wallet',
  );
  expect(wallet.balance).toBe(100);
});

test('keeps the code of an invitation across a restart', async () => {
  await launchAppWithUrl('dandali://go/invitation/K7M4QX2');
  await waitUntilStored('K7M4QX2');

  await restartApp(server);

  expect(await screen.findByDisplayValue('K7M4QX2')).toBeOnTheScreen();
});

test('shares an invitation link from the wallet', async () => {
  const { user, device } = await renderAppForNewUser(server);
  await pressButton('Wallet, 0 coins');
  await screen.findByText(user.referralCode);

  await pressButton('Share');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`${server.url}/go/invitation/${user.referralCode}`),
  );
});

test('opens a link in the text of a post inside the app', async () => {
  const { url, owner } = await server.callFixture('createLinkedItem', 'job');
  const post = await server.callFixture('callApi', owner, 'POST', '/posts', {
    type: 'post',
    body: `We are hiring: ${url}`,
  });
  await launchAppWithUrl(`dandali://go/post/${post.id}`, owner);

  await pressControl('link', /\/go\/job\//);

  expect(listRouteNames()).toEqual(['Home', 'Post', 'JobDetail']);
});
