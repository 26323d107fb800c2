import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
  selectTab,
} from '../../test/actions';
import { createFakeDevice } from '../../test/fakeDevice';
import {
  renderApp,
  renderAppForNewUser,
  restartApp,
} from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { ROOM_ROUTES } from '../../utils/routes/rooms';

const server = setUpTestServer();

function createDeviceWithLanguages(languageTags) {
  const device = createFakeDevice();
  device.locale.getLanguageTags.mockReturnValue(languageTags);
  return device;
}

async function selectFrenchInSettings() {
  await openScreen('Settings');
  await pressButton(/Language/);
  await pressControl('radio', 'Français');
  await screen.findByText('Paramètres');
}

describe('the language of the device', () => {
  test.each([
    [['fr-CI'], 'Connexion ou inscription'],
    [['wo-SN', 'fr-SN', 'en-US'], 'Connexion ou inscription'],
    [['pt-AO'], 'Sign in or join'],
  ])('%j shows "%s"', async (languageTags, expectedTitle) => {
    await renderApp(server, {
      device: createDeviceWithLanguages(languageTags),
    });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('is the language of the sign-in email', async () => {
    await renderApp(server, { device: createDeviceWithLanguages(['fr-CM']) });

    await selectTab('E-mail');
    await fillField('Adresse e-mail', 'awa@example.com');
    await pressButton('Recevoir le code');
    await screen.findByText('Saisissez votre code');

    expect(
      await server.callFixture('getLatestSubject', 'awa@example.com'),
    ).toMatch(/^\d{6} est votre code Dandali$/);
  });
});

describe('selecting French in Settings', () => {
  test('translates a screen that is already open, with the text from the server', async () => {
    await renderAppForNewUser(server);
    await openScreen(ROOM_ROUTES.list);
    await screen.findByText('Relocation');

    await selectFrenchInSettings();
    await pressButton('Retour');

    expect(await screen.findByText('Salons')).toBeOnTheScreen();
    expect(await screen.findByText('Expatriation')).toBeOnTheScreen();
  });

  test('overrides the language of the device after a restart', async () => {
    await renderAppForNewUser(server);
    await selectFrenchInSettings();

    await restartApp(server);

    expect(
      await screen.findByRole('tab', { name: 'Boutique' }),
    ).toBeOnTheScreen();
  });

  test('while offline stores the language on the account after reconnecting', async () => {
    const { user, device } = await renderAppForNewUser(server);
    await device.setOnline(false);
    await selectFrenchInSettings();

    await device.setOnline(true);

    await waitFor(async () =>
      expect(
        await server.callFixture('callApi', user, 'GET', '/me'),
      ).toMatchObject({ language: 'fr' }),
    );
  });
});
