import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { SESSION_STORAGE_KEY } from '../api/sessionStore';
import { navigationRef } from '../utils/navigation';
import { createFakeDevice } from './fakeDevice';

beforeEach(() => AsyncStorage.clear());

/** Renders the whole app against `server`, signed in if `user` is given. Returns the fake device. */
export async function renderApp(
  server,
  { user, device = createFakeDevice() } = {},
) {
  if (user) {
    const { accessToken, refreshToken, userId, isProfileComplete } = user;
    await AsyncStorage.setItem(
      SESSION_STORAGE_KEY,
      JSON.stringify({ accessToken, refreshToken, userId, isProfileComplete }),
    );
  }
  render(<App deviceAdapters={device} apiUrl={server.url} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return device;
}

/** Renders the app for a new member created with `userOptions`. Returns `{ user, device }`. */
export async function renderAppForNewUser(server, userOptions = {}) {
  const user = await server.callFixture('createTestUser', userOptions);
  return { user, device: await renderApp(server, { user }) };
}

/** Simulates a cold start: only AsyncStorage survives. */
export function restartApp(server, { isOnline = true } = {}) {
  screen.unmount();
  return renderApp(server, { device: createFakeDevice({ isOnline }) });
}

export async function readStorageText() {
  return JSON.stringify(
    await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
  );
}

export function waitUntilStored(text) {
  return waitFor(async () => expect(await readStorageText()).toContain(text));
}
