import { ENQUIRY_STATUSES } from '@dandali/common/enquiries.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceivedEnquiries } from '../../api/enquiries';
import { Button, ChipTabs, EmptyState, Header, Screen } from '../../components';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { EnquiryList } from './EnquiryList';
import { BusinessGate } from './BusinessGate';

function Inbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState(undefined);
  const query = useReceivedEnquiries(status);
  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...ENQUIRY_STATUSES.map(value => ({
      value,
      label: t(`enquiries.statuses.${value}`),
      count: query.firstPage?.counts[value],
    })),
  ];
  const emptyState = status ? (
    <EmptyState
      icon="check-all"
      title={t('enquiries.emptyStatus.title')}
      message={t(`enquiries.emptyStatus.${status}`)}
      action={
        <Button
          variant="tonal"
          label={t('enquiries.emptyStatus.action')}
          onPress={() => setStatus(undefined)}
        />
      }
    />
  ) : (
    <EmptyState
      icon="inbox-outline"
      title={t('enquiries.emptyInbox.title')}
      message={t('enquiries.emptyInbox.message')}
      action={
        <Button
          label={t('enquiries.emptyInbox.action')}
          onPress={() => navigation.popTo(BUSINESS_ROUTES.myBusiness)}
        />
      }
    />
  );
  return (
    <Screen header={<Header title={t('enquiries.inboxTitle')} />} query={query}>
      <ChipTabs options={statusOptions} value={status} onChange={setStatus} />
      <EnquiryList query={query} emptyState={emptyState} />
    </Screen>
  );
}

export function EnquiriesInboxScreen() {
  return (
    <BusinessGate>
      <Inbox />
    </BusinessGate>
  );
}
