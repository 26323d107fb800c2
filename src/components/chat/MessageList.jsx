import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLoadEarlierMessages } from '../../api/chat/useChat';
import { useUserId } from '../../api/context';
import { PAGE_MARGIN, RADIUS } from '../../assets/theme';
import { useIsOnline } from '../../providers/DeviceProvider';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { prepareListUpdate } from '../layout/prepareListUpdate';
import { useCopyText } from '../overlays/useCopyText';
import { ContentMenuSheet, useContentMenu } from '../safety/ContentMenu';
import { MessageRow } from './MessageRow';

const VISIBLE_CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

/** Lifts the messages with the keyboard on the UI thread, without a layout pass per frame. */
function ChatScrollView(props) {
  return (
    <KeyboardChatScrollView
      offset={useSafeAreaInsets().bottom}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      {...props}
    />
  );
}

function getMessageKey(message) {
  return message.id ?? message.idempotencyKey;
}

/** Returns `menu` for ContentMenuSheet, and a stable `openMenu(message)`. */
function useMessageMenu() {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const userId = useUserId();
  const menu = useContentMenu();
  const { open } = menu;
  const openMenu = useCallback(
    ({ id, body, post, author = { id: userId } }) => {
      function handleCopy() {
        copyText(body, t('chat.copied'));
      }
      if (post) {
        open({ targetType: 'post', targetId: post.id, author });
        return;
      }
      open({
        targetType: 'message',
        targetId: id,
        author,
        title:
          author.id === userId
            ? t('chat.ownMessage')
            : t('chat.messageFrom', { name: author.name }),
        actions: [
          { icon: 'content-copy', title: t('chat.copy'), onPress: handleCopy },
        ],
      });
    },
    [copyText, open, t, userId],
  );
  return { menu, openMenu };
}

export function MessageList({
  listRef,
  threadId,
  chat,
  outbox,
  firstUnreadSequence,
}) {
  const { t } = useTranslation();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const loadEarlier = useLoadEarlierMessages(threadId);
  const { menu, openMenu } = useMessageMenu();
  // The last sequence number when the member scrolled up, or null while they are near the end.
  const [seenSequence, setSeenSequence] = useState(null);
  const heightRef = useRef(0);
  const messages = useMemo(
    () => [...chat.items, ...outbox.entries],
    [chat.items, outbox.entries],
  );
  const { kind, lastSequence } = chat.thread;
  const firstSequence = chat.items[0]?.sequence;
  const hasEarlierMessages = firstSequence > 1;
  prepareListUpdate(listRef.current, messages);

  function getAuthorId(message) {
    return message.sequence ? message.author?.id : userId;
  }

  function renderItem({ item, index }) {
    const previousItem = messages[index - 1];
    const isFirstOfDay =
      !previousItem ||
      !dayjs(item.createdAt).isSame(previousItem.createdAt, 'day');
    const isFirstUnread = item.sequence === firstUnreadSequence;
    return (
      <MessageRow
        message={item}
        isOwn={getAuthorId(item) === userId}
        isGroup={kind === 'room'}
        isFirstOfDay={isFirstOfDay}
        isFirstUnread={isFirstUnread}
        isFirstOfAuthor={
          isFirstOfDay ||
          isFirstUnread ||
          getAuthorId(item) !== getAuthorId(previousItem)
        }
        outboxActions={outbox.actions}
        onOpenMenu={openMenu}
      />
    );
  }

  function handleStartReached() {
    if (hasEarlierMessages && isOnline && !loadEarlier.isPending) {
      loadEarlier.mutate(firstSequence);
    }
  }

  function handleScroll({ nativeEvent }) {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceFromEnd =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    const isNearEnd = distanceFromEnd < layoutMeasurement.height / 2;
    setSeenSequence(isNearEnd ? null : (seenSequence ?? lastSequence));
  }

  // The offline banner or a taller composer shrinks the list. FlashList keeps its offset, which hides the last message.
  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height < heightRef.current && seenSequence === null) {
      listRef.current?.scrollToEnd({ animated: false });
    }
    heightRef.current = layout.height;
  }

  const earlierMessagesButton = (
    <Button
      variant="text"
      isCompact
      requiresNetwork
      label={
        loadEarlier.isError ? t('states.nextPageFailed') : t('chat.loadEarlier')
      }
      isLoading={loadEarlier.isPending}
      onPress={() => loadEarlier.mutate(firstSequence)}
    />
  );
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={getMessageKey}
        renderItem={renderItem}
        renderScrollComponent={ChatScrollView}
        ListHeaderComponent={hasEarlierMessages ? earlierMessagesButton : null}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        onStartReached={handleStartReached}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {seenSequence === null ? null : (
        <IconButton
          isOutlined
          icon="chevron-double-down"
          label={t('chat.scrollToLatest')}
          badgeCount={lastSequence - seenSequence}
          onPress={() => listRef.current.scrollToEnd()}
          style={styles.latestButton}
        />
      )}
      <ContentMenuSheet menu={menu} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: PAGE_MARGIN },
  latestButton: {
    position: 'absolute',
    right: PAGE_MARGIN,
    bottom: 12,
    borderRadius: RADIUS.pill,
  },
});
