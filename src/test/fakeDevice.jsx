import { act } from '@testing-library/react-native';
import { nanoid } from 'nanoid/non-secure';
import { View } from 'react-native';
import { createFakeCalls } from './fakeCalls';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeRichTextEditor } from './FakeRichTextEditor';
import { FakeCheckoutView } from './FakeCheckoutView';
import { createFakeDownloads } from './fakeDownloads';
import { createFakeFileStorage } from './fakeFileStorage';

/** Returns fake device adapters, plus `setOnline`, `pressNotification` and `openUrl` to drive them. */
export function createFakeDevice({
  isOnline = true,
  launchNotification,
  initialUrl,
} = {}) {
  let connectivityListener;
  let notificationPressListener;
  let urlListener;
  return {
    setOnline: value => act(async () => connectivityListener(value)),
    pressNotification: payload =>
      act(async () => notificationPressListener(payload)),
    openUrl: url => act(async () => urlListener(url)),

    connectivity: {
      subscribe(listener) {
        connectivityListener = listener;
        listener(isOnline);
        return jest.fn();
      },
    },
    notifications: {
      displayNotification: jest.fn(),
      cancelAllNotifications: jest.fn(),
      replaceScheduledNotifications: jest.fn(),
      subscribeToPresses(listener) {
        notificationPressListener = listener;
        if (launchNotification) {
          listener(launchNotification);
        }
        return jest.fn();
      },
    },
    locale: {
      getCountryCode: () => 'NG',
      getLanguageTags: jest.fn(() => ['en-NG']),
    },
    links: {
      subscribe(listener) {
        urlListener = listener;
        if (initialUrl) {
          listener(initialUrl);
        }
        return jest.fn();
      },
    },
    getDeviceId: jest.fn().mockResolvedValue(nanoid()),
    documentPicker: { pickFile: jest.fn().mockResolvedValue(null) },
    imagePicker: {
      pickImages: jest.fn().mockResolvedValue([]),
      takePhoto: jest.fn().mockResolvedValue([]),
    },
    permissions: {
      checkPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn(),
    },
    sharing: { copyText: jest.fn(), shareText: jest.fn() },
    downloads: createFakeDownloads(),
    systemUi: { setAppearance: jest.fn() },
    fileStorage: createFakeFileStorage(),
    CheckoutView: FakeCheckoutView,
    RichTextEditor: FakeRichTextEditor,
    AudioPlayer: FakeAudioPlayer,
    calls: createFakeCalls(),
    CachedImage: props => <View testID="image" {...props} />,
    DatePicker: props => <View testID="date-picker" {...props} />,
    PdfView: props => <View testID="pdf-view" {...props} />,
  };
}
