import { useTranslation } from 'react-i18next';
import { DIRECT_THREADS_KEY, useDirectThreads } from '../../api/messages';
import {
  Avatar,
  Button,
  EmptyState,
  GroupedItem,
  Header,
  PagedList,
  RowListSkeleton,
  Screen,
} from '../../components';
import { ThreadRow } from '../../components/chat/ThreadRow';
import { useLiveThreadList } from '../../components/chat/useLiveThreadList';
import { MESSAGE_ROUTES } from '../../utils/routes/messages';
import { ROOM_ROUTES } from '../../utils/routes/rooms';

export function MessagesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useDirectThreads();
  useLiveThreadList(DIRECT_THREADS_KEY);

  function renderThread(thread, position) {
    const { name, avatarUrl } = thread.otherMember;
    return (
      <GroupedItem {...position}>
        <ThreadRow
          thread={thread}
          title={name}
          leading={<Avatar name={name} url={avatarUrl} size={46} />}
          onPress={() =>
            navigation.navigate(MESSAGE_ROUTES.thread, { threadId: thread.id })
          }
        />
      </GroupedItem>
    );
  }

  const emptyState = (
    <EmptyState
      icon="message-text-outline"
      title={t('messages.empty.title')}
      message={t('messages.empty.message')}
      action={
        <Button
          label={t('messages.empty.action')}
          onPress={() => navigation.navigate(ROOM_ROUTES.list)}
        />
      }
    />
  );
  return (
    <Screen header={<Header title={t('messages.title')} />} query={query}>
      <PagedList
        query={query}
        gap={0}
        renderItem={renderThread}
        skeleton={<RowListSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
