import { isPitchOpen } from '@dandali/common/pitches.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCancelPitch, useDeletePitch } from '../../api/pitches';
import {
  showErrorToast,
  showToast,
  useCloseWithToast,
  useConfirm,
} from '../../components';
import { PITCH_ROUTES } from '../../utils/routes/pitches';

/** Returns the menu actions that the founder has for `pitch`. */
export function useFounderActions(pitch) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const cancelPitch = useCancelPitch(pitch.id);
  const deletePitch = useDeletePitch(pitch.id);
  const handleDeleted = useCloseWithToast(t('pitches.delete.done'));

  async function handleCancel() {
    const isConfirmed = await requestConfirmation({
      title: t('pitches.cancel.title'),
      message: t('pitches.cancel.message', { count: pitch.backerCount }),
      confirmLabel: t('pitches.cancel.confirm'),
      cancelLabel: t('pitches.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelPitch.mutate(undefined, {
        onSuccess: () => showToast(t('pitches.cancel.done')),
        onError: showErrorToast,
      });
    }
  }

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('pitches.delete.title'),
      message: t('pitches.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletePitch.mutate(undefined, {
        onSuccess: handleDeleted,
        onError: showErrorToast,
      });
    }
  }

  const actions = [
    {
      icon: 'pencil-outline',
      title: t('pitches.editPitch'),
      requiresNetwork: true,
      onPress: () =>
        navigation.navigate(PITCH_ROUTES.editor, { pitchId: pitch.id }),
    },
  ];
  if (pitch.status === 'draft') {
    actions.push({
      icon: 'trash-can-outline',
      tone: 'error',
      title: t('pitches.delete.action'),
      requiresNetwork: true,
      onPress: handleDelete,
    });
  }
  if (isPitchOpen(pitch, new Date())) {
    actions.push({
      icon: 'close-circle-outline',
      tone: 'error',
      title: t('pitches.cancel.action'),
      requiresNetwork: true,
      onPress: handleCancel,
    });
  }
  return actions;
}
