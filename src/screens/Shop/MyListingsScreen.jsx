import { isShopKind, LISTING_STATUSES } from '@dandali/common/listings.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnListings } from '../../api/listings';
import {
  ActionBar,
  Button,
  ChipTabs,
  EmptyState,
  Header,
  PagedList,
  Screen,
} from '../../components';
import { ORDER_ROUTES, SHOP_ROUTES } from '../../utils/routes/shop';
import { DraftBusinessNotice } from './DraftBusinessNotice';
import { OwnListingCard } from './OwnListingCard';
import { SellingGate } from './SellingGate';

function hasUnpublishedOffers(page) {
  return (
    page !== undefined &&
    !page.isBusinessPublished &&
    page.items.some(listing => !isShopKind(listing.kind))
  );
}

function OwnListingList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState(undefined);
  const query = useOwnListings(status);
  const statusOptions = LISTING_STATUSES.map(value => ({
    value,
    label: t(`shop.statuses.${value}`),
    count: query.firstPage && (query.firstPage.counts[value] ?? 0),
  }));
  const salesButton = (
    <Button
      variant="text"
      isCompact
      icon="package-variant-closed"
      label={t('selling.orders')}
      onPress={() => navigation.navigate(ORDER_ROUTES.sellerOrders)}
    />
  );
  return (
    <Screen
      header={<Header title={t('selling.myListings')} actions={salesButton} />}
      query={query}
      footer={
        <ActionBar>
          <Button
            icon="plus"
            label={t('selling.newListing')}
            requiresNetwork
            onPress={() => navigation.navigate(SHOP_ROUTES.editor)}
          />
        </ActionBar>
      }
    >
      <ChipTabs
        options={[
          { value: undefined, label: t('common.all') },
          ...statusOptions,
        ]}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        query={query}
        header={
          hasUnpublishedOffers(query.firstPage) ? <DraftBusinessNotice /> : null
        }
        renderItem={listing => <OwnListingCard listing={listing} />}
        emptyState={
          <EmptyState
            icon="tag-outline"
            title={t(`selling.empty.${status ?? 'all'}.title`)}
            message={t(`selling.empty.${status ?? 'all'}.message`)}
          />
        }
      />
    </Screen>
  );
}

export function MyListingsScreen() {
  return (
    <SellingGate>
      <OwnListingList />
    </SellingGate>
  );
}
