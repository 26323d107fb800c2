import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

async function openFeedWithImage() {
  const author = await server.callFixture('createTestUser');
  const { url } = await server.callFixture('uploadTestImage', author);
  await server.callFixture('createTestPost', { author, images: [url] });
  const device = await renderApp(server, { user: author });
  await screen.findAllByTestId('image');
  return { author, device };
}

function getFirstImage() {
  return screen.getAllByTestId('image')[0];
}

test('requests an image without the access token', async () => {
  await openFeedWithImage();

  expect(getFirstImage().props.headers).toBeUndefined();
});

test('retries a failed image with the access token', async () => {
  const { author } = await openFeedWithImage();

  fireEvent(getFirstImage(), 'error');

  expect(getFirstImage()).toHaveProp('headers', {
    Authorization: `Bearer ${author.accessToken}`,
  });
});

test('remounts an image that failed offline when the network returns', async () => {
  const { device } = await openFeedWithImage();
  await device.setOnline(false);
  fireEvent(getFirstImage(), 'error');
  const failedImage = getFirstImage();

  await device.setOnline(true);

  expect(failedImage).not.toBeOnTheScreen();
});
