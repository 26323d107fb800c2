import { isShopKind, LISTING_STATUSES } from '@dandali/common/listings.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnListings } from '../../api/listings';
import {
  ActionBar,
  Button,
  Card,
  ChipTabs,
  EmptyState,
  Header,
  PagedList,
  Screen,
  Skeleton,
} from '../../components';
import { RowPlaceholder } from '../../components/states/Placeholders';
import { ORDER_ROUTES, SHOP_ROUTES } from '../../utils/routes/shop';
import { DraftBusinessNotice } from './DraftBusinessNotice';
import { OwnListingCard } from './OwnListingCard';
import { SellingGate } from './SellingGate';

function OwnListingsSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2, 3, 4].map(index => (
        <Card key={index} padding={12}>
          <RowPlaceholder size={76} />
        </Card>
      ))}
    </Skeleton>
  );
}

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
        skeleton={<OwnListingsSkeleton />}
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
