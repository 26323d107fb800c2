import { useTranslation } from 'react-i18next';
import { useListings } from '../../api/listings';
import { Button, EmptyState, Header, Screen } from '../../components';
import { ListingGrid } from '../Shop/ListingGrid';

export function BusinessListingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { businessId, businessName, kind } = route.params;
  const query = useListings({ businessId, kind });
  const emptyState = (
    <EmptyState
      icon="storefront-outline"
      title={businessName}
      message={t('businesses.profile.noListings')}
      action={
        <Button
          label={t('enquiries.viewBusiness')}
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t(`businesses.profile.sections.${kind}`)}
          subtitle={businessName}
        />
      }
      query={query}
    >
      <ListingGrid query={query} emptyState={emptyState} />
    </Screen>
  );
}
