import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateError } from '../../api/errors';
import { formatDay } from '../../utils/dates';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { Avatar } from '../content/Avatar';
import { Tag } from '../content/Tag';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Flex';
import { useConfirm } from '../overlays/OverlayHost';
import { MessageBubble, PlaceholderBubble } from './MessageBubble';
import { RoomPostCard } from './RoomPostCard';

const AVATAR_SIZE = 30;

function AuthorAvatar({ author }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!author) {
    return <View style={styles.avatarSpacer} />;
  }
  return (
    <Touchable
      aria-label={t('chat.profileOf', { name: author.name })}
      hitSlop={7}
      isDisabled={author.isDeleted}
      onPress={() =>
        navigation.navigate(ACCOUNT_ROUTES.profile, { userId: author.id })
      }
    >
      <Avatar name={author.name} url={author.avatarUrl} size={AVATAR_SIZE} />
    </Touchable>
  );
}

function SendFailure({ entry, outboxActions }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const isNetworkFailure = ['NETWORK_ERROR', 'TIMEOUT'].includes(
    entry.errorCode,
  );

  async function handleDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('chat.discardTitle'),
      message: t('chat.discardMessage'),
      confirmLabel: t('chat.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      outboxActions.discardMessage(entry);
    }
  }

  return (
    <Row gap={0} justify="flex-end" style={styles.failure}>
      <Text
        variant="secondary"
        color="error"
        role="alert"
        style={styles.failureText}
      >
        {isNetworkFailure
          ? t('chat.notSent')
          : translateError({ code: entry.errorCode })}
      </Text>
      <Button
        variant="text"
        isCompact
        label={t('chat.discard')}
        onPress={handleDiscard}
      />
      <Button
        variant="text"
        isCompact
        requiresNetwork
        label={t('common.retry')}
        onPress={() => outboxActions.retryMessage(entry)}
      />
    </Row>
  );
}

function MessageContent({ message, ...bubbleProps }) {
  if (message.isPlaceholder) {
    return <PlaceholderBubble />;
  }
  if (message.post) {
    return <RoomPostCard message={message} {...bubbleProps} />;
  }
  return <MessageBubble message={message} {...bubbleProps} />;
}

/** Its props depend only on its own message and the one before, so a new message renders no other row. */
export const MessageRow = memo(function MessageRowContent({
  message,
  isOwn,
  isGroup,
  isFirstOfDay,
  isFirstOfAuthor,
  isFirstUnread,
  outboxActions,
  onOpenMenu,
}) {
  const { t } = useTranslation();
  const hasAvatarColumn = isGroup && !isOwn;
  const visibleAuthor =
    hasAvatarColumn && isFirstOfAuthor ? message.author : null;
  return (
    <Column style={[styles.row, isFirstOfAuthor && styles.firstRow]}>
      {isFirstOfDay || isFirstUnread ? (
        <Row justify="center" style={styles.separator}>
          {isFirstOfDay ? <Tag label={formatDay(message.createdAt)} /> : null}
          {isFirstUnread ? (
            <Tag tone="primary" label={t('chat.newMessages')} />
          ) : null}
        </Row>
      ) : null}
      <Row align="flex-end" justify={isOwn ? 'flex-end' : 'flex-start'}>
        {hasAvatarColumn ? <AuthorAvatar author={visibleAuthor} /> : null}
        <MessageContent
          message={message}
          isOwn={isOwn}
          authorName={visibleAuthor?.name}
          onOpenMenu={() => onOpenMenu(message)}
        />
      </Row>
      {message.errorCode ? (
        <SendFailure entry={message} outboxActions={outboxActions} />
      ) : null}
      {message.isHidden ? (
        <Row
          justify={isOwn ? 'flex-end' : 'flex-start'}
          style={styles.hiddenNotice}
        >
          <Tag tone="warning" icon="eye-off-outline" label={t('chat.hidden')} />
        </Row>
      ) : null}
    </Column>
  );
});

const styles = StyleSheet.create({
  // FlashList ignores the container's padding when it aligns a short list to the bottom.
  row: { paddingBottom: 8 },
  firstRow: { paddingTop: 4 },
  hiddenNotice: { paddingTop: 4 },
  separator: { paddingBottom: 12 },
  avatarSpacer: { width: AVATAR_SIZE },
  failureText: { marginRight: 8 },
  failure: { marginRight: -12 },
});
