import { Linking } from 'react-native';
import { links } from './links';

const APP_URL = 'dandali://go/invitation/K7M4QX2';

function subscribeWithMock() {
  const listener = jest.fn();
  links.subscribe(listener);
  return listener;
}

test('reports the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(APP_URL);

  const url = await new Promise(resolve => links.subscribe(resolve));

  expect(url).toBe(APP_URL);
});

test('reports nothing after a launch from the home screen', async () => {
  const initialUrlPromise = Promise.resolve(null);
  Linking.getInitialURL.mockReturnValueOnce(initialUrlPromise);

  const listener = subscribeWithMock();
  await initialUrlPromise;

  expect(listener).not.toHaveBeenCalled();
});

test('reports a URL that the running app receives', () => {
  const listener = subscribeWithMock();
  const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

  emitUrlEvent({ url: APP_URL });

  expect(listener).toHaveBeenCalledWith(APP_URL);
});
