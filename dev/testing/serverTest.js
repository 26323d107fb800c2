import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { io } from 'socket.io-client';
import { createTestApp } from './testApp.js';

/** Creates the app that the tests of one file share. Each test starts on the system time. */
export async function createSharedTestApp(options) {
  const app = await createTestApp(options);
  afterEach(() => app.context.clock.resetTime());
  after(() => app.destroy());
  return app;
}

/** Creates an app for one test, which needs an empty database or its own `options`. */
export async function createIsolatedTestApp(testContext, options) {
  const app = await createTestApp(options);
  testContext.after(() => app.destroy());
  return app;
}

export function assertApiError(response, expectedStatus, expectedCode) {
  assert.deepEqual(
    [response.statusCode, response.json().code],
    [expectedStatus, expectedCode],
  );
}

export function getItemIds(response) {
  return response.json().items.map(item => item.id);
}

export function waitForEvent(socket, eventName) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

/** Resolves with a connected socket that closes after the test, or rejects with the handshake error. */
export function connectTestSocket(testContext, app, { accessToken }) {
  const socket = io(app.listeningOrigin, {
    transports: ['websocket'],
    auth: { token: accessToken },
    reconnection: false,
    forceNew: true,
  });
  testContext.after(() => socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
