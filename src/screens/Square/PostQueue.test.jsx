import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import {
  getAccountStorageKey,
  listStorageKeys,
} from '../../api/accountStorage';
import { fillField, pressButton, selectTab } from '../../test/actions';
import { countStoredFiles } from '../../test/fakeFileStorage';
import { createPickedFile, createPickedImage } from '../../test/files';
import { dropNextResponse } from '../../test/network';
import {
  readStorageText,
  renderApp,
  renderAppForNewUser,
  restartApp,
  waitUntilStored,
} from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
const POST_BODY = 'A stool from dhow timber';
const SENT_MESSAGE = 'Posted. You earned 5 coins today.';

async function writePost(device, files = [createPickedImage()]) {
  device.imagePicker.pickImages.mockResolvedValue(files);
  await pressButton('Share photos');
  await screen.findByText(`${files.length} of 4 photos`);
  await fillField('Your post', POST_BODY);
}

async function queuePostOffline(files) {
  const { post: cachedPost } = await server.callFixture('createTestPost');
  const { user, device } = await renderAppForNewUser(server);
  await waitUntilStored(cachedPost.id);
  await waitUntilStored(user.email);
  await device.setOnline(false);
  await writePost(device, files);
  await pressButton('Post');
  await screen.findByText('Queued');
  return { user, device, cachedPost };
}

/** Returns the body and image count of each post that the server holds for `user`. */
async function listSentPosts(user) {
  const viewer = await server.callFixture('createTestUser');
  const { items } = await server.callFixture(
    'callApi',
    viewer,
    'GET',
    `/posts?authorId=${user.id}`,
  );
  return items.map(post => [post.body, post.images.length]);
}

test('acceptance 11: a queued post with photos survives an offline restart and sends on reconnect', async () => {
  const { user, cachedPost } = await queuePostOffline([
    createPickedImage(),
    createPickedImage(),
  ]);

  const device = await restartApp(server, { isOnline: false });
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect((await screen.findAllByText(cachedPost.body))[0]).toBeOnTheScreen();
  await device.setOnline(true);

  await screen.findByText(SENT_MESSAGE);
  expect(await listSentPosts(user)).toEqual([[POST_BODY, 2]]);
  await waitFor(() => expect(countStoredFiles()).toBe(0));
});

test('acceptance 11: exactly one post results when the reply to the first send is lost', async () => {
  const { user, device } = await queuePostOffline();
  dropNextResponse('POST', /^\/posts$/);

  await device.setOnline(true);

  await screen.findByText('Posted');
  expect(await listSentPosts(user)).toEqual([[POST_BODY, 1]]);
});

test('a queued post uploads its photo again once the server has deleted the unused upload', async () => {
  const { user } = await queuePostOffline();
  const [key] = await listStorageKeys(
    getAccountStorageKey(user.id, 'queuedPost:'),
  );
  const post = JSON.parse(await AsyncStorage.getItem(key));
  post.images[0].url = '/media/image/00000000-0000-4000-8000-000000000000';
  await AsyncStorage.setItem(key, JSON.stringify(post));

  await restartApp(server);

  await screen.findByText(SENT_MESSAGE);
  expect(await listSentPosts(user)).toEqual([[POST_BODY, 1]]);
});

test('a rejected post stays and sends after an edit', async () => {
  const { user, device } = await queuePostOffline([
    createPickedFile('photo.jpg', 'plain text'),
  ]);
  await device.setOnline(true);
  await screen.findByText(/This isn't a picture we can use/);

  await pressButton('Edit');
  await pressButton('Remove photo 1');
  await pressButton('Post');

  await screen.findByText(SENT_MESSAGE);
  expect(await listSentPosts(user)).toEqual([[POST_BODY, 0]]);
});

test('discarding a queued post erases it with its photos', async () => {
  await queuePostOffline();

  await pressButton('Discard');
  await pressButton('Yes, discard it');

  await waitFor(() => expect(countStoredFiles()).toBe(0));
  expect(await readStorageText()).not.toContain('queuedPost');
});

async function pressSignOut() {
  await selectTab('Me');
  await pressButton('Settings');
  await pressButton('Sign out');
}

test('sign-out warns about a queued post', async () => {
  await queuePostOffline();

  await pressSignOut();

  expect(
    await screen.findByText(/1 post hasn't been sent yet/),
  ).toBeOnTheScreen();
});

test('sign-out erases a queued post with its photos', async () => {
  await queuePostOffline();
  await pressSignOut();

  await pressButton('Yes, sign out');

  await waitFor(() => expect(countStoredFiles()).toBe(0));
  expect(await readStorageText()).not.toContain('queuedPost');
});

test('a post that was queued in a revoked session is sent at the next sign-in', async () => {
  const { user, device } = await queuePostOffline();
  await server.callFixture('callApi', user, 'POST', '/auth/sign-out');
  await device.setOnline(true);
  await screen.findByText('Sign in or join');
  screen.unmount();

  await renderApp(server, {
    user: await server.callFixture('createTestSession', { email: user.email }),
  });

  await waitFor(() => expect(countStoredFiles()).toBe(0));
  expect(await listSentPosts(user)).toEqual([[POST_BODY, 1]]);
});

test('a draft and its photo survive a restart', async () => {
  const { device } = await renderAppForNewUser(server);
  await writePost(device);

  await restartApp(server);
  await pressButton('Share work or ask a question');

  expect(await screen.findByDisplayValue(POST_BODY)).toBeOnTheScreen();
  expect(screen.getByText('1 of 4 photos')).toBeOnTheScreen();
  expect(countStoredFiles()).toBe(1);
});

test('queueing a post erases its draft', async () => {
  await queuePostOffline();

  expect(await readStorageText()).not.toContain('draft:');
});
