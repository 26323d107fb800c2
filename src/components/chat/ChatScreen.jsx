import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOutbox } from '../../api/chat/useOutbox';
import { Notice } from '../content/Notice';
import { Tag } from '../content/Tag';
import { ActionBar } from '../layout/ActionBar';
import { Row } from '../layout/Flex';
import { Screen, ScrollContent } from '../layout/Screen';
import { EmptyState } from '../states/EmptyState';
import { hasContent, QueryFallback } from '../states/QueryFallback';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useOpenChat } from './useOpenChat';

function ChatFooter({ canSend, closedMessage, ...composerProps }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const notice = canSend ? closedMessage : t('errors.CONTACT_BLOCKED');
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ActionBar>
        {notice ? (
          <Notice tone="neutral" icon="lock-outline" message={notice} />
        ) : (
          <Composer {...composerProps} />
        )}
      </ActionBar>
    </KeyboardStickyView>
  );
}

function Chat({
  threadId,
  listKey,
  subjectQuery,
  renderHeader,
  emptyMessage,
  closedMessage,
  composerAction,
}) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const { query, firstUnreadSequence, isReconnecting } = useOpenChat({
    threadId,
    listKey,
    subjectQuery,
  });
  const chat = hasContent(query) ? query.data : undefined;
  const outbox = useOutbox(threadId, chat?.items);

  function handleSend(body) {
    listRef.current?.scrollToEnd({ animated: false });
    outbox.actions.sendMessage(body);
  }

  function renderContent() {
    if (chat && chat.items.length + outbox.entries.length > 0) {
      return (
        <MessageList
          listRef={listRef}
          threadId={threadId}
          chat={chat}
          outbox={outbox}
          firstUnreadSequence={firstUnreadSequence}
        />
      );
    }
    return (
      <ScrollContent>
        {chat ? (
          <EmptyState
            icon="message-text-outline"
            title={t('chat.noMessages')}
            message={emptyMessage}
          />
        ) : (
          <QueryFallback query={query} skeleton={<ChatSkeleton />} />
        )}
      </ScrollContent>
    );
  }

  const header = (
    <>
      {renderHeader(chat?.thread)}
      <Divider bold />
    </>
  );
  const footer = chat && (
    <ChatFooter
      threadId={threadId}
      canSend={chat.thread.canSend}
      closedMessage={closedMessage}
      action={composerAction}
      onSend={handleSend}
    />
  );
  return (
    <Screen header={header} footer={footer} query={query}>
      {renderContent()}
      {isReconnecting ? (
        <Row role="status" style={styles.status}>
          <Tag tone="warning" icon="sync" label={t('chat.reconnecting')} />
        </Row>
      ) : null}
    </Screen>
  );
}

/** The screen of any thread, with all of its states. docs/messaging.md describes the props. */
export function ChatScreen(props) {
  // Navigating to the open route with another `threadId` reuses the screen, so the key resets its state.
  return <Chat key={props.threadId} {...props} />;
}

const styles = StyleSheet.create({
  status: { position: 'absolute', top: 8, alignSelf: 'center' },
});
