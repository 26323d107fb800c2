import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, usePermissionRequest } from '../../components';
import { useDeviceAdapters } from '../../providers/DeviceProvider';

/** Offers to turn on system notifications while they are off. */
export function PermissionNotice({ style }) {
  const { t } = useTranslation();
  const { permissions } = useDeviceAdapters();
  const requestPermission = usePermissionRequest();
  // A query, so that the permission is checked again when the member returns from the settings.
  const { data: isGranted = true, refetch } = useQuery({
    queryKey: ['permissions', 'notifications'],
    queryFn: () => permissions.checkPermission('notifications'),
    networkMode: 'always',
    staleTime: 0,
    meta: { isTransient: true },
  });
  if (isGranted) {
    return null;
  }

  async function handleEnable() {
    await requestPermission('notifications');
    refetch();
  }

  return (
    <View style={style}>
      <Notice
        icon="bell-off-outline"
        message={t('notifications.disabled')}
        action={
          <Button
            isCompact
            label={t('notifications.enable')}
            onPress={handleEnable}
          />
        }
      />
    </View>
  );
}
