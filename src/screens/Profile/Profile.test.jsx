import { screen } from '@testing-library/react-native';
import { fillField, openScreen, pressButton } from '../../test/actions';
import { createPickedImage } from '../../test/files';
import { renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';

const server = setUpTestServer();

async function openProfileEditor() {
  const result = await renderAppForNewUser(server);
  await openScreen(ACCOUNT_ROUTES.profileEditor);
  return result;
}

async function saveProfile(user) {
  await pressButton('Save');
  await screen.findByText('Changes saved');
  return server.callFixture('callApi', user, 'GET', '/me');
}

test('saves a photo from the library', async () => {
  const { user, device } = await openProfileEditor();
  device.imagePicker.pickImages.mockResolvedValue([createPickedImage()]);

  await pressButton('Add a photo');
  await pressButton('Choose from your photos');
  await screen.findByText('Change photo');

  expect((await saveProfile(user)).avatarUrl).toMatch(/^\/media\/image\//);
});

test('saves skills that were typed but not added', async () => {
  const { user } = await openProfileEditor();

  await fillField('Skills', 'Excel, Sales ');

  expect((await saveProfile(user)).skills).toEqual(['Excel', 'Sales']);
});

test('saves the skills that remain after one is removed', async () => {
  const { user } = await openProfileEditor();
  await fillField('Skills', 'Excel, Sales');
  await pressButton('Add');

  await pressButton('Remove Excel');

  expect((await saveProfile(user)).skills).toEqual(['Sales']);
});

test("suggests the first empty field on the member's own profile", async () => {
  const { user } = await renderAppForNewUser(server);

  await openScreen(ACCOUNT_ROUTES.profile, { userId: user.id });

  expect(await screen.findByText(/Next, add a photo/)).toBeOnTheScreen();
});

test('offers the settings when the camera is denied', async () => {
  const { device } = await openProfileEditor();
  device.permissions.requestPermission.mockResolvedValue(false);

  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(device.permissions.openSettings).toHaveBeenCalledTimes(1);
});
