import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const PERMISSIONS_BY_NAME = Platform.select({
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  },
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
  },
});

/** `name` is "notifications" or a key of PERMISSIONS_BY_NAME. Checks and requests resolve with true if granted. */
export const permissions = {
  async checkPermission(name) {
    const status =
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(PERMISSIONS_BY_NAME[name]);
    return status === RESULTS.GRANTED;
  },

  async requestPermission(name) {
    const status =
      name === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : await request(PERMISSIONS_BY_NAME[name]);
    return status === RESULTS.GRANTED;
  },

  openSettings: () => openSettings(),
};
