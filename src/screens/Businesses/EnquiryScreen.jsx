import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import {
  ENQUIRY_LISTS_KEY,
  useCloseEnquiry,
  useEnquiry,
} from '../../api/enquiries';
import {
  DetailScreen,
  Header,
  showErrorToast,
  showToast,
} from '../../components';
import { ChatScreen } from '../../components/chat/ChatScreen';
import { ChatSkeleton } from '../../components/chat/ChatSkeleton';
import { useMuteAction } from '../../components/chat/useMuteAction';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { hasContent } from '../../components/states/QueryFallback';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { EnquiryStatusTag } from './EnquiryStatusTag';
import { EnquirySubject } from './EnquirySubject';

function EnquiryMenu({ enquiry, isSender, isMuted, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { threadId, business, owner, sender } = enquiry;
  const closeEnquiry = useCloseEnquiry(enquiry.id);
  const muteAction = useMuteAction({
    threadId,
    isMuted,
    listKey: ENQUIRY_LISTS_KEY,
    hint: t('enquiries.muteHint'),
  });
  const businessAction = {
    icon: 'storefront-outline',
    title: t('enquiries.viewBusiness'),
    onPress: () =>
      navigation.navigate(BUSINESS_ROUTES.profile, { businessId: business.id }),
  };
  const customerAction = {
    icon: 'account-outline',
    title: t('enquiries.viewCustomer'),
    onPress: () =>
      navigation.navigate(ACCOUNT_ROUTES.profile, { userId: sender.id }),
  };
  const closeAction = {
    icon: 'check-circle-outline',
    tone: 'success',
    title: t('enquiries.close.action'),
    subtitle: t('enquiries.close.hint'),
    requiresNetwork: true,
    onPress: () =>
      closeEnquiry.mutate(undefined, {
        onSuccess: () => showToast(t('enquiries.close.done')),
        onError: showErrorToast,
      }),
  };
  const actions = [isSender ? businessAction : customerAction, muteAction];
  const otherMember = isSender ? owner : sender;
  return (
    <ContentMenu
      targetType="profile"
      targetId={otherMember.id}
      author={otherMember}
      title={title}
      actions={
        enquiry.status === 'closed' ? actions : [closeAction, ...actions]
      }
    />
  );
}

function EnquiryHeader({ enquiry, thread }) {
  const isSender = useUserId() === enquiry.sender.id;
  const title = isSender ? enquiry.business.name : enquiry.sender.name;
  const actions = (
    <>
      <EnquiryStatusTag status={enquiry.status} />
      {thread?.canSend ? (
        <EnquiryMenu
          enquiry={enquiry}
          isSender={isSender}
          isMuted={thread.isMuted}
          title={title}
        />
      ) : null}
    </>
  );
  return (
    <>
      <Header title={title} actions={actions} />
      <EnquirySubject enquiry={enquiry} isSender={isSender} />
    </>
  );
}

export function EnquiryScreen({ route }) {
  const { t } = useTranslation();
  const query = useEnquiry(route.params.enquiryId);
  if (!hasContent(query)) {
    return (
      <DetailScreen
        query={query}
        header={<Header title={t('enquiries.detailTitle')} />}
        skeleton={<ChatSkeleton />}
      />
    );
  }
  const enquiry = query.data;
  return (
    <ChatScreen
      threadId={enquiry.threadId}
      listKey={ENQUIRY_LISTS_KEY}
      subjectQuery={query}
      renderHeader={thread => (
        <EnquiryHeader enquiry={enquiry} thread={thread} />
      )}
    />
  );
}
