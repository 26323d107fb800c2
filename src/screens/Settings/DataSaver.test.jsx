import { screen } from '@testing-library/react-native';
import { openScreen, pressButton, pressControl } from '../../test/actions';
import { renderApp, restartApp } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

afterEach(async () => {
  await server.callFixture('resetServerTime');
  await server.callFixture('deleteAllPosts');
});

async function startWithDataSaver(user) {
  await renderApp(server, { user });
  await openScreen('DataSaver');
  await pressControl('switch', 'Use less data');
  await restartApp(server);
}

async function openSquareWithPhotoPost() {
  const author = await server.callFixture('createTestUser');
  const { url } = await server.callFixture('uploadTestImage', author);
  await server.callFixture('callApi', author, 'PATCH', '/me', {
    avatarUrl: url,
  });
  await server.callFixture('createTestPost', { author, images: [url] });
  await startWithDataSaver(author);
  await screen.findByText('Show photo');
}

async function pressPlayOnPodcast() {
  const { podcast, author } = await server.callFixture('createTestPodcast');
  await startWithDataSaver(author);
  await openScreen('Podcast', { contentId: podcast.id });
  await pressButton('Play Pricing your first project');
}

function listImageVariants() {
  return screen
    .queryAllByTestId('image')
    .map(image => image.props.uri.split('variant=')[1]);
}

test('the Square loads no photo or avatar', async () => {
  await openSquareWithPhotoPost();

  expect(listImageVariants()).toEqual([]);
});

test("a tap loads a smaller variant of a post's photo", async () => {
  await openSquareWithPhotoPost();

  await pressButton('Show photo');

  expect(listImageVariants()).toEqual(['card']);
});

test('a call starts with audio only', async () => {
  const { booking, mentee } = await server.callFixture('createJoinableBooking');
  await startWithDataSaver(mentee);

  await openScreen('Call', { bookingId: booking.id });

  expect(
    await screen.findByRole('switch', { name: 'Audio only' }),
  ).toBeChecked();
});

test('a podcast shows its size before it loads', async () => {
  await pressPlayOnPodcast();

  expect(screen.getByText(/^This episode is [\d.]+\s[KM]B$/)).toBeVisible();
  expect(screen.queryByTestId('audio-player')).toBeNull();
});

test('a podcast plays once its size is confirmed', async () => {
  await pressPlayOnPodcast();

  await pressButton('Play episode');

  expect(await screen.findByTestId('audio-player')).toBeOnTheScreen();
});
