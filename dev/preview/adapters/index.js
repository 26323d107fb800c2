import { CachedImage } from './CachedImage';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { getDeviceId } from './deviceId';
import { documentPicker, imagePicker } from './filePickers';
import { links } from './links';
import { notifications } from './notifications';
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

/** Browser versions of the adapters in src/native. */
export const browserAdapters = {
  connectivity,
  notifications,
  locale: {
    getCountryCode: () => new Intl.Locale(navigator.language).region,
    getLanguageTags: () => navigator.languages,
  },
  getDeviceId,
  documentPicker,
  imagePicker,
  links,
  permissions,
  sharing,
  systemUi,
  calls,
  AudioPlayer,
  RichTextEditor,
  CheckoutView,
  fileStorage,
  downloads,
  CachedImage,
  DatePicker,
  PdfView,
};
