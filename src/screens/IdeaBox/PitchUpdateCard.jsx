import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUserId } from '../../api/context';
import { useDeletePitchUpdate } from '../../api/pitches';
import {
  Avatar,
  Card,
  Column,
  Row,
  showErrorToast,
  Text,
  useConfirm,
} from '../../components';
import { LinkedText } from '../../components/content/LinkedText';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { formatElapsedTime } from '../../utils/dates';

export function PitchUpdateCard({ update }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const deleteUpdate = useDeletePitchUpdate();
  const { author } = update;
  const isOwn = useUserId() === author.id;

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('pitches.updates.deleteTitle'),
      message: t('pitches.updates.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteUpdate.mutate(update.id, { onError: showErrorToast });
    }
  }

  const deleteAction = {
    icon: 'trash-can-outline',
    tone: 'error',
    title: t('pitches.updates.delete'),
    requiresNetwork: true,
    onPress: handleDelete,
  };
  return (
    <Card gap={8}>
      <Row gap={10}>
        <Avatar name={author.name} url={author.avatarUrl} size={36} />
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {author.name}
          </Text>
          <Text variant="secondary">{formatElapsedTime(update.createdAt)}</Text>
        </Column>
        <ContentMenu
          targetType="pitchUpdate"
          targetId={update.id}
          author={author}
          title={t('pitches.updates.menuTitle')}
          actions={isOwn ? [deleteAction] : []}
          icon="dots-horizontal"
          color="textSecondary"
          style={styles.menu}
        />
      </Row>
      <ModerationNotice moderationStatus={update.moderationStatus} />
      <LinkedText text={update.body} isFoldable />
    </Card>
  );
}

const styles = StyleSheet.create({ menu: { margin: -6 } });
