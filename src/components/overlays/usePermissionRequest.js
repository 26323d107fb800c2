import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { useConfirm } from './OverlayHost';

/** Returns `requestPermission(name)`, which resolves with true if granted, and otherwise explains and offers the settings. */
export function usePermissionRequest() {
  const { t } = useTranslation();
  const { permissions } = useDeviceAdapters();
  const requestConfirmation = useConfirm();

  return async function requestPermission(name) {
    if (await permissions.requestPermission(name)) {
      return true;
    }
    const isConfirmed = await requestConfirmation({
      title: t(`permissions.${name}.title`),
      message: t(`permissions.${name}.message`),
      confirmLabel: t('permissions.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await permissions.openSettings();
    }
    return false;
  };
}
