import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
  selectTab,
} from '../../test/actions';
import { countStoredFiles } from '../../test/fakeFileStorage';
import { createPickedImage } from '../../test/files';
import { dropNextResponse, failNextRequest } from '../../test/network';
import {
  readStorageText,
  renderApp,
  renderAppForNewUser,
  waitUntilStored,
} from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { PRIVACY_ROUTES } from '../../utils/routes/privacy';

const server = setUpTestServer();
const DELETED_MESSAGE = 'Your account has been deleted.';
const SAVED_MESSAGE = /Your data is saved/;

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Yes, delete it');
}

async function openDeletionScreen(user) {
  await renderApp(server, { user });
  await openScreen(PRIVACY_ROUTES.deleteAccount);
}

async function openExportScreen() {
  const user = await server.callFixture('createTestUser');
  const upload = await server.callFixture('uploadTestDocument', user);
  const { downloads } = await renderApp(server, { user });
  await openScreen(PRIVACY_ROUTES.dataExport);
  return { downloads, entryName: `files/document/${upload.id}.pdf` };
}

// A ZIP archive stores the names of its entries uncompressed.
function hasSavedEntry(downloads, entryName) {
  return downloads.savedFiles.get('dandali-data.zip').includes(entryName);
}

async function saveDraftWithPhoto() {
  const { user, device } = await renderAppForNewUser(server);
  device.imagePicker.pickImages.mockResolvedValue([createPickedImage()]);
  await pressButton('Share photos');
  await screen.findByText('1 of 4 photos');
  await fillField('Your post', 'An unfinished stool');
  await waitUntilStored('An unfinished stool');
  await pressButton(/^(Close|Back)$/);
  return user;
}

async function expectDeviceDataErased(user) {
  await screen.findByText('Sign in or join');
  await waitFor(() => expect(countStoredFiles()).toBe(0));
  expect(await readStorageText()).not.toContain(user.id);
}

test('acceptance 12: deleting the account signs the member out, and their post shows "Deleted member"', async () => {
  await server.callFixture('deleteAllPosts');
  const { post, author } = await server.callFixture('createTestPost');
  await renderApp(server, { user: author });

  await selectTab('Me');
  await pressButton(/Settings/);
  await pressButton(/Delete account/);
  await confirmDeletion();

  expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
  expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
  screen.unmount();
  await renderAppForNewUser(server);
  expect(await screen.findByText(post.body)).toBeOnTheScreen();
  expect(screen.getByText('Deleted member')).toBeOnTheScreen();
});

test('a member can erase their posts with the account', async () => {
  await server.callFixture('deleteAllPosts');
  const { author } = await server.callFixture('createTestPost');
  const viewer = await server.callFixture('createTestUser');
  await openDeletionScreen(author);

  await pressControl('switch', 'Erase my posts too');
  await confirmDeletion();

  await screen.findByText(DELETED_MESSAGE);
  const { items } = await server.callFixture(
    'callApi',
    viewer,
    'GET',
    '/posts',
  );
  expect(items).toEqual([]);
});

test('the confirmation dates an unreleased earning', async () => {
  const { seller } = await server.callFixture('createTestOrder', {
    status: 'shipped',
  });

  await openDeletionScreen(seller);

  expect(await screen.findByText(/^Due on /)).toBeOnTheScreen();
});

test('the confirmation lists an order that will be cancelled', async () => {
  const { seller } = await server.callFixture('createTestOrder', {
    status: 'paid',
  });

  await openDeletionScreen(seller);

  expect(await screen.findByText('1 order not yet shipped')).toBeOnTheScreen();
});

test('the confirmation offers to withdraw first', async () => {
  await openDeletionScreen(
    await server.callFixture('createTestUser', { coinBalance: 1240 }),
  );

  await pressButton('Withdraw first');

  expect(await screen.findByLabelText('Coins to withdraw')).toBeOnTheScreen();
});

test('deletion erases drafts and their photos from the phone', async () => {
  const user = await saveDraftWithPhoto();
  await openScreen(PRIVACY_ROUTES.deleteAccount);

  await confirmDeletion();

  await expectDeviceDataErased(user);
});

test("a deletion on another device erases this device's data", async () => {
  const user = await saveDraftWithPhoto();

  await server.callFixture('callApi', user, 'DELETE', '/me');

  await expectDeviceDataErased(user);
});

test('a lost reply still confirms the deletion', async () => {
  await openDeletionScreen(await server.callFixture('createTestUser'));
  dropNextResponse('DELETE', /^\/me$/);

  await confirmDeletion();

  expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
});

test('a failed deletion shows its error on the deletion screen', async () => {
  await openDeletionScreen(await server.callFixture('createTestUser'));
  failNextRequest('DELETE', /^\/me$/);

  await confirmDeletion();

  expect(
    await screen.findByText(/We couldn't reach Dandali/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Before you go')).toBeOnTheScreen();
});

test('an export saves an archive with the files', async () => {
  const { downloads, entryName } = await openExportScreen();

  await pressButton('Download');

  await screen.findByText(SAVED_MESSAGE);
  expect(hasSavedEntry(downloads, entryName)).toBe(true);
});

test('a saved export leaves no copy in the cache', async () => {
  const { downloads } = await openExportScreen();

  await pressButton('Download');

  await screen.findByText(SAVED_MESSAGE);
  expect(downloads.cachedFiles.size).toBe(0);
});

test('a member can leave the files out of the export', async () => {
  const { downloads, entryName } = await openExportScreen();

  await pressControl('switch', 'Include my files');
  await pressButton('Download');

  await screen.findByText(SAVED_MESSAGE);
  expect(hasSavedEntry(downloads, entryName)).toBe(false);
});

test('saving after a cancelled save dialog does not download again', async () => {
  const { downloads } = await openExportScreen();
  downloads.saveFile.mockResolvedValueOnce(false);
  await pressButton('Download');

  await pressButton('Save to this phone');

  await screen.findByText(SAVED_MESSAGE);
  expect(downloads.downloadFile).toHaveBeenCalledTimes(1);
});

test('an error reply is not saved as an archive', async () => {
  const { downloads } = await openExportScreen();
  downloads.downloadFile.mockResolvedValueOnce(429);

  await pressButton('Download');

  await screen.findByText(/Wait a minute and try again/);
  expect(downloads.saveFile).not.toHaveBeenCalled();
});
