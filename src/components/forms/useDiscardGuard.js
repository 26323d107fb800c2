import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../overlays/OverlayHost';

/** Asks before the screen closes while `form` has unsaved changes. */
export function useDiscardGuard(form) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();

  function confirmDiscard() {
    return requestConfirmation({
      title: t('forms.discard.title'),
      message: t('forms.discard.message'),
      confirmLabel: t('forms.discard.confirm'),
      cancelLabel: t('forms.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(
    form.isDirty || form.pendingUploadCount > 0,
    async ({ data }) => {
      if (form.isSavedRef.current || (await confirmDiscard())) {
        navigation.dispatch(data.action);
      }
    },
  );
}
