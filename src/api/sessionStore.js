import AsyncStorage from '@react-native-async-storage/async-storage';

export const SESSION_STORAGE_KEY = 'dandali:v1:session';

/** Returns a store of `{ accessToken, refreshToken, userId, isProfileComplete }`, or null when signed out. */
export async function loadSessionStore() {
  let session = JSON.parse(await AsyncStorage.getItem(SESSION_STORAGE_KEY));
  const listeners = new Set();

  async function setSession(nextSession) {
    session = nextSession;
    listeners.forEach(listener => listener());
    await AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }

  return {
    getSession: () => session,
    setSession,
    updateSession: changes => setSession(session && { ...session, ...changes }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
