import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every value that belongs to an account is stored under a key from this function. */
export function getAccountStorageKey(userId, name) {
  return `dandali:v1:account:${userId}:${name}`;
}

export async function listStorageKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function clearAccountStorage(userId) {
  await AsyncStorage.removeMany(
    await listStorageKeys(getAccountStorageKey(userId, '')),
  );
}
