import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { translateError } from '../../api/errors';

function presentToast(type, message, visibilityTime) {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message) {
  presentToast('success', message, 3000);
}

export function showErrorToast(error) {
  presentToast('error', translateError(error), 5000);
}
