import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUserId } from '../../api/context';
import { ENQUIRY_LISTS_KEY } from '../../api/enquiries';
import {
  Avatar,
  CompanyLogo,
  GroupedItem,
  PagedList,
  Row,
  RowListSkeleton,
  Text,
} from '../../components';
import { ThreadRow } from '../../components/chat/ThreadRow';
import { useLiveThreadList } from '../../components/chat/useLiveThreadList';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { EnquiryStatusTag } from './EnquiryStatusTag';

function EnquiryRow({ enquiry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business, sender, listing } = enquiry;
  const isSender = useUserId() === sender.id;
  return (
    <ThreadRow
      thread={enquiry}
      title={isSender ? business.name : sender.name}
      leading={
        isSender ? (
          <CompanyLogo name={business.name} url={business.logoUrl} />
        ) : (
          <Avatar name={sender.name} url={sender.avatarUrl} size={46} />
        )
      }
      onPress={() =>
        navigation.navigate(BUSINESS_ROUTES.enquiry, { enquiryId: enquiry.id })
      }
    >
      <Row gap={6} style={styles.subject}>
        <EnquiryStatusTag status={enquiry.status} />
        <Text variant="secondary" numberOfLines={1}>
          {listing?.title ?? t('enquiries.general')}
        </Text>
      </Row>
    </ThreadRow>
  );
}

export function EnquiryList({ query, emptyState }) {
  useLiveThreadList(ENQUIRY_LISTS_KEY);
  return (
    <PagedList
      query={query}
      gap={0}
      renderItem={(enquiry, position) => (
        <GroupedItem {...position}>
          <EnquiryRow enquiry={enquiry} />
        </GroupedItem>
      )}
      skeleton={<RowListSkeleton />}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({ subject: { paddingVertical: 2 } });
