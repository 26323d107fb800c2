import { useNavigation } from '@react-navigation/native';
import { showToast } from '../overlays/toast';

/** Returns the usual `onSuccess` of an editor: it closes the screen and confirms with `message`. */
export function useCloseWithToast(message) {
  const navigation = useNavigation();
  return function closeWithToast() {
    navigation.goBack();
    showToast(message);
  };
}
