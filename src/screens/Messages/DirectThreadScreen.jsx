import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DIRECT_THREADS_KEY } from '../../api/messages';
import { describeMember, Header } from '../../components';
import { ChatScreen } from '../../components/chat/ChatScreen';
import { useMuteAction } from '../../components/chat/useMuteAction';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';

function MemberHeader({ threadId, thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { otherMember, isMuted, canSend } = thread;
  const muteAction = useMuteAction({
    threadId,
    isMuted,
    listKey: DIRECT_THREADS_KEY,
    hint: t('messages.muteHint'),
  });
  const profileAction = {
    icon: 'account-outline',
    title: t('messages.viewProfile'),
    onPress: () =>
      navigation.navigate(ACCOUNT_ROUTES.profile, { userId: otherMember.id }),
  };
  const menu = (
    <ContentMenu
      targetType="profile"
      targetId={otherMember.id}
      author={otherMember}
      actions={[profileAction, muteAction]}
    />
  );
  return (
    <Header
      title={otherMember.name}
      subtitle={describeMember(otherMember)}
      actions={canSend ? menu : null}
    />
  );
}

export function DirectThreadScreen({ route }) {
  const { t } = useTranslation();
  const { threadId } = route.params;

  function renderHeader(thread) {
    return thread ? (
      <MemberHeader threadId={threadId} thread={thread} />
    ) : (
      <Header />
    );
  }

  return (
    <ChatScreen
      threadId={threadId}
      listKey={DIRECT_THREADS_KEY}
      renderHeader={renderHeader}
      emptyMessage={t('messages.emptyThread')}
    />
  );
}
