import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenDirectThread } from '../../api/messages';
import { MESSAGE_ROUTES } from '../../utils/routes/messages';
import { Button } from '../controls/Button';
import { showErrorToast } from '../overlays/toast';

/** Opens the direct thread for `reason` and `sourceId`. Other props go to Button. */
export function MessageButton({ reason, sourceId, label, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openThread = useOpenDirectThread();

  function handlePress() {
    openThread.mutate(
      { reason, sourceId },
      {
        onSuccess: thread =>
          navigation.navigate(MESSAGE_ROUTES.thread, { threadId: thread.id }),
        onError: showErrorToast,
      },
    );
  }

  return (
    <Button
      variant="tonal"
      icon="message-outline"
      label={label ?? t('common.message')}
      requiresNetwork
      isLoading={openThread.isPending}
      onPress={handlePress}
      {...props}
    />
  );
}
