import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsStaff } from '../../api/moderation';
import { ROOM_LIST_KEY, useLeaveRoom } from '../../api/rooms';
import {
  ActionSheet,
  IconButton,
  Sheet,
  showErrorToast,
  useCloseWithToast,
  useConfirm,
  useSheet,
} from '../../components';
import { useMuteAction } from '../../components/chat/useMuteAction';
import { ROOM_ROUTES } from '../../utils/routes/rooms';
import { RoomOverview } from './RoomPreviewScreen';

export function RoomMenu({ room, isMuted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const menuSheet = useSheet();
  const aboutSheet = useSheet();
  const isStaff = useIsStaff();
  const leaveRoom = useLeaveRoom();
  const { id: roomId, name } = room;
  const closeWithToast = useCloseWithToast(t('rooms.leave.done', { name }));
  const muteAction = useMuteAction({
    threadId: roomId,
    isMuted,
    listKey: ROOM_LIST_KEY,
    hint: t('rooms.muteHint'),
  });

  async function handleLeave() {
    const isConfirmed = await requestConfirmation({
      title: t('rooms.leave.title', { name }),
      message: t('rooms.leave.message'),
      confirmLabel: t('rooms.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      leaveRoom.mutateAsync(roomId).then(closeWithToast, showErrorToast);
    }
  }

  const editAction = {
    icon: 'pencil-outline',
    title: t('rooms.editor.editTitle'),
    onPress: () => navigation.navigate(ROOM_ROUTES.editor, { roomId }),
  };
  const actions = [
    {
      icon: 'information-outline',
      title: t('rooms.about'),
      onPress: aboutSheet.open,
    },
    muteAction,
    ...(isStaff ? [editAction] : []),
    {
      icon: 'logout',
      tone: 'error',
      title: t('rooms.leave.action'),
      requiresNetwork: true,
      onPress: handleLeave,
    },
  ];
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.optionsFor', { name })}
        onPress={menuSheet.open}
      />
      <ActionSheet sheet={menuSheet} title={name} actions={actions} />
      <Sheet sheet={aboutSheet} title={t('rooms.about')}>
        <RoomOverview room={room} />
      </Sheet>
    </>
  );
}
