const STORAGE_KEY = 'preview:deviceId';

/** Treats each browser profile as one phone. */
export async function getDeviceId() {
  const deviceId =
    localStorage.getItem(STORAGE_KEY) ??
    crypto.getRandomValues(new Uint32Array(4)).join('-');
  localStorage.setItem(STORAGE_KEY, deviceId);
  return deviceId;
}
