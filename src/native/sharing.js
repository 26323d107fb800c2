import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

export const sharing = {
  copyText: text => Clipboard.setString(text),
  shareText: message => Share.share({ message }),
};
