import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import appManifest from '../../../app.json';
import { DARK_COLORS } from '../../assets/theme';
import { openScreen, pressButton, pressControl } from '../../test/actions';
import {
  readStorageText,
  renderAppForNewUser,
  restartApp,
  waitUntilStored,
} from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { navigationRef } from '../../utils/navigation';

const server = setUpTestServer();

async function openSettings(userOptions) {
  const result = await renderAppForNewUser(server, userOptions);
  await openScreen('Settings');
  return result;
}

function expectAccountToMatch(user, expected) {
  return waitFor(async () =>
    expect(
      await server.callFixture('callApi', user, 'GET', '/me'),
    ).toMatchObject(expected),
  );
}

test.each([
  ['Amina Bello', 'ProfileEditor'],
  ['Blocked members', 'BlockedMembers'],
  ['Export my data', 'DataExport'],
  ['Delete account', 'DeleteAccount'],
])('the row "%s" opens %s', async (title, expectedRoute) => {
  await openSettings();

  await pressButton(title);

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
});

test('a member enables a role', async () => {
  const { user } = await openSettings();
  await pressButton('Roles');
  await pressButton('Employer');

  await pressButton('Start hiring');

  await expectAccountToMatch(user, { roles: ['employer'] });
});

test('a member disables a role', async () => {
  const { user } = await openSettings({ roles: ['employer', 'mentor'] });
  await pressButton('Roles');
  await pressControl('switch', 'Employer');

  await pressButton('Turn off');

  await expectAccountToMatch(user, { roles: ['mentor'] });
});

test('a member changes their currency', async () => {
  const { user } = await openSettings();
  await pressButton('Currency');

  await pressControl('radio', 'Euro');

  await expectAccountToMatch(user, { currency: 'EUR' });
});

test('a member becomes visible to employers', async () => {
  const { user } = await openSettings();

  await pressControl('switch', 'Let employers find me');

  await expectAccountToMatch(user, { talentVisible: true });
});

test('the dark appearance applies to the app and to native views after a restart', async () => {
  await openSettings();
  await pressButton('Appearance');
  await pressControl('radio', 'Dark');

  const device = await restartApp(server);
  await openScreen('Settings');

  expect(await screen.findByText('Appearance')).toHaveStyle({
    color: DARK_COLORS.text,
  });
  expect(device.systemUi.setAppearance.mock.calls).toEqual([['dark']]);
});

test("signing out on all devices erases this device's data", async () => {
  const { user } = await openSettings();
  await waitUntilStored(user.email);

  await pressButton('Sign out on all devices');
  await pressButton('Yes, sign out');

  await waitFor(async () =>
    expect(await readStorageText()).not.toContain(user.id),
  );
});

test('signing out on all devices ends another session', async () => {
  const { user } = await openSettings();
  const otherSession = await server.callFixture('createTestSession', {
    email: user.email,
  });

  await pressButton('Sign out on all devices');
  await pressButton('Yes, sign out');
  await screen.findByText('Sign in or join');

  await expect(
    server.callFixture('callApi', otherSession, 'GET', '/me'),
  ).rejects.toThrow('401');
});

test('offline, only this device can sign out', async () => {
  const { device } = await openSettings();

  await device.setOnline(false);

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
  expect(
    screen.getByRole('button', { name: 'Sign out on all devices' }),
  ).toBeDisabled();
});

test('a help question expands to its answer', async () => {
  await openSettings();
  await pressButton('Help');

  await pressButton('How do I withdraw to my bank?');

  expect(screen.getByText(/You need at least 1,000 coins/)).toBeVisible();
});

test("help opens an email to the operator's support address", async () => {
  Linking.openURL.mockResolvedValue();
  await openSettings();
  await pressButton('Help');

  await pressButton('Email support');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'mailto:support@dandali.example',
  );
});

test('the community guidelines open from Settings', async () => {
  await openSettings();

  await pressButton('Community Guidelines');

  expect(screen.getByText('Never charge for an opportunity')).toBeVisible();
});

test.each([
  ['android/app/build.gradle', `versionName "${appManifest.version}"`],
  [
    'ios/Dandali.xcodeproj/project.pbxproj',
    `MARKETING_VERSION = ${appManifest.version};`,
  ],
])('%s has the version that Settings shows', (filePath, expectedText) => {
  expect(readFileSync(filePath, 'utf8')).toContain(expectedText);
});
