import { screen } from '@testing-library/react-native';
import { Socket } from 'socket.io-client';
import { fillField, pressButton } from './actions';
import { waitUntilStored } from './renderApp';

let connectSpy;
afterEach(() => connectSpy?.mockRestore());

/** Leaves the app with HTTP only, as on a network that blocks WebSockets. */
export function disableSocket() {
  connectSpy = jest.spyOn(Socket.prototype, 'connect').mockReturnThis();
}

/** The storage text holds each cached query as a JSON string, with its quotes escaped. */
export function waitUntilCached(jsonFragment) {
  return waitUntilStored(JSON.stringify(jsonFragment).slice(1, -1));
}

export function typeMessage(body) {
  return fillField('Write a message', body);
}

export async function sendMessage(body) {
  await typeMessage(body);
  await pressButton('Send');
}

export async function expectDeliveredBodies(server, threadId, expectedBodies) {
  await screen.findByLabelText('Sent');
  expect(await server.callFixture('listMessageBodies', threadId)).toEqual(
    expectedBodies,
  );
}
