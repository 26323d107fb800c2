import { getUniqueId } from 'react-native-device-info';
import { getCountry, getLocales } from 'react-native-localize';
import { CachedImage } from './CachedImage';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { imagePicker } from './imagePicker';
import { links } from './links';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { downloads } from './downloads';
import { fileStorage } from './fileStorage';
import { CheckoutView } from './CheckoutView';
import { RichTextEditor } from './RichTextEditor';
import { AudioPlayer } from './AudioPlayer';
import { calls } from './calls';
import { sharing } from './sharing';
import { systemUi } from './systemUi';

/** Call once, before the app is registered: NetInfo and Notifee require it. */
export function createDeviceAdapters({ apiUrl }) {
  return {
    connectivity: createConnectivity(apiUrl),
    notifications: createNotifications(),
    locale: {
      getCountryCode: getCountry,
      getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    },
    // ANDROID_ID, or an id in the iOS keychain. Both outlast a reinstall, which the self-referral check needs.
    getDeviceId: () => getUniqueId(),
    documentPicker,
    imagePicker,
    links,
    permissions,
    sharing,
    systemUi,
    fileStorage,
    downloads,
    CachedImage,
    DatePicker,
    // With Metro's inline requires, a getter defers evaluating a large library until its first use.
    get PdfView() {
      return PdfView;
    },
    get calls() {
      return calls;
    },
    get AudioPlayer() {
      return AudioPlayer;
    },
    get RichTextEditor() {
      return RichTextEditor;
    },
    get CheckoutView() {
      return CheckoutView;
    },
  };
}
