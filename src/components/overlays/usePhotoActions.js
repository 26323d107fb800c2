import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { showErrorToast } from './toast';
import { usePermissionRequest } from './usePermissionRequest';

/** Returns the ActionSheet actions for camera and library. `onPick` receives at least one file. */
export function usePhotoActions({ maxCount = 1, onPick }) {
  const { t } = useTranslation();
  const { imagePicker } = useDeviceAdapters();
  const requestPermission = usePermissionRequest();

  function handleFiles(files) {
    if (files.length > 0) {
      onPick(files);
    }
  }

  async function takePhoto() {
    if (await requestPermission('camera')) {
      await imagePicker.takePhoto().then(handleFiles, showErrorToast);
    }
  }

  function pickPhotos() {
    return imagePicker
      .pickImages({ maxCount })
      .then(handleFiles, showErrorToast);
  }

  return [
    { icon: 'camera-outline', title: t('photo.take'), onPress: takePhoto },
    { icon: 'image-outline', title: t('photo.choose'), onPress: pickPhotos },
  ];
}
