import { useTranslation } from 'react-i18next';
import { useSentEnquiries } from '../../api/enquiries';
import { Button, EmptyState, Header, Screen } from '../../components';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { EnquiryList } from './EnquiryList';

export function SentEnquiriesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useSentEnquiries();
  const emptyState = (
    <EmptyState
      icon="message-text-outline"
      title={t('enquiries.emptySent.title')}
      message={t('enquiries.emptySent.message')}
      action={
        <Button
          label={t('enquiries.emptySent.action')}
          onPress={() => navigation.popTo(BUSINESS_ROUTES.directory)}
        />
      }
    />
  );
  return (
    <Screen header={<Header title={t('enquiries.sentTitle')} />} query={query}>
      <EnquiryList query={query} emptyState={emptyState} />
    </Screen>
  );
}
