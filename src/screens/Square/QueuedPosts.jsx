import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { translateError } from '../../api/errors';
import { usePostQueue, useQueuedPosts } from '../../api/postQueue';
import {
  Button,
  Card,
  Column,
  IconButton,
  IconCircle,
  ProgressBar,
  Row,
  Text,
  useConfirm,
} from '../../components';
import { useIsOnline } from '../../providers/DeviceProvider';
import { joinDetails } from '../../utils/format';
import { SQUARE_ROUTES } from '../../utils/routes/square';
import { PhotoStrip } from './PhotoStrip';

const ICONS_BY_STATUS = {
  queued: { name: 'clock-outline', tone: 'warning' },
  sending: { name: 'cloud-upload-outline', tone: 'primary' },
  delayed: { name: 'clock-alert-outline', tone: 'warning' },
  rejected: { name: 'alert-circle-outline', tone: 'error' },
};

function describeStatus(t, { status, error }, isOnline) {
  if (status === 'rejected') {
    return translateError(error);
  }
  return isOnline
    ? t(`postQueue.hints.${status}`)
    : t('postQueue.hints.offline');
}

function QueuedPostCard({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const queue = usePostQueue();
  const isOnline = useIsOnline();
  const { id, status } = post;
  const statusLabel = t(`postQueue.statuses.${status}`);

  async function handleDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('postQueue.discard.title'),
      message: t('postQueue.discard.message'),
      confirmLabel: t('postQueue.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await queue.removePost(id);
    }
  }

  const discardProps = {
    label: t('postQueue.discard.action'),
    onPress: handleDiscard,
  };
  return (
    <Card>
      <Row gap={12}>
        <IconCircle {...ICONS_BY_STATUS[status]} />
        <Column flex={1} aria-live="polite">
          <Text variant="bodyStrong">
            {joinDetails(statusLabel, post.roomName)}
          </Text>
          <Text variant="secondary">{describeStatus(t, post, isOnline)}</Text>
        </Column>
        {status === 'queued' || status === 'delayed' ? (
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            style={styles.discardButton}
            {...discardProps}
          />
        ) : null}
      </Row>
      {post.body ? <Text numberOfLines={4}>{post.body}</Text> : null}
      <PhotoStrip photos={post.images} />
      {status === 'sending' && post.images.length > 0 ? (
        <ProgressBar label={statusLabel} progress={post.progress} />
      ) : null}
      {status === 'delayed' ? (
        <Button
          variant="tonal"
          isCompact
          icon="refresh"
          label={t('postQueue.retry')}
          onPress={() => queue.setPostState(id, { status: 'queued' })}
        />
      ) : null}
      {status === 'rejected' ? (
        <Row>
          <Button variant="danger" isCompact flex={1} {...discardProps} />
          <Button
            variant="tonal"
            isCompact
            flex={1}
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate(SQUARE_ROUTES.composer, { queuedPostId: id })
            }
          />
        </Row>
      ) : null}
    </Card>
  );
}

/** A card for each unsent post, newest first. `roomId` limits them to one room. */
export function QueuedPosts({ roomId }) {
  return useQueuedPosts()
    .filter(post => !roomId || post.roomId === roomId)
    .reverse()
    .map(post => <QueuedPostCard key={post.id} post={post} />);
}

const styles = StyleSheet.create({ discardButton: { marginHorizontal: -8 } });
