import { ORDER_GROUPS } from '@dandali/common/orders.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrders } from '../../api/orders';
import {
  Button,
  ChipTabs,
  EmptyState,
  Header,
  PagedList,
  Screen,
} from '../../components';
import { SHOP_ROUTES } from '../../utils/routes/shop';
import { SellingGate } from '../Shop/SellingGate';
import { BrowseShopButton } from './BrowseShopButton';
import { OrderCard } from './OrderCard';
import { OrderListSkeleton } from './OrderSkeletons';

const GROUPS_BY_ROLE = {
  buyer: ['all', 'active', 'closed'],
  seller: ['all', 'paid', 'shipped', 'closed'],
};

function countGroupOrders(countsByStatus, group) {
  return ORDER_GROUPS[group].reduce(
    (sum, status) => sum + (countsByStatus[status] ?? 0),
    0,
  );
}

function OrderList({ orderRole, title, emptyAction }) {
  const { t } = useTranslation();
  const [group, setGroup] = useState('all');
  const query = useOrders({ role: orderRole, group });
  const counts = query.firstPage?.counts;
  const emptyState = (
    <EmptyState
      icon="package-variant-closed"
      title={t(`orders.emptyTitles.${group}`)}
      message={t(`orders.emptyMessages.${orderRole}`)}
      action={emptyAction}
    />
  );
  return (
    <Screen header={<Header title={title} />} query={query}>
      <ChipTabs
        options={GROUPS_BY_ROLE[orderRole].map(value => ({
          value,
          label: t(`orders.groups.${value}`),
          count: counts && countGroupOrders(counts, value),
        }))}
        value={group}
        onChange={setGroup}
      />
      <PagedList
        query={query}
        skeleton={<OrderListSkeleton />}
        renderItem={order => <OrderCard order={order} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

export function OrdersScreen() {
  const { t } = useTranslation();
  return (
    <OrderList
      orderRole="buyer"
      title={t('orders.title')}
      emptyAction={<BrowseShopButton />}
    />
  );
}

export function SellerOrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const newListingButton = (
    <Button
      label={t('selling.newListing')}
      requiresNetwork
      onPress={() => navigation.navigate(SHOP_ROUTES.editor)}
    />
  );
  return (
    <SellingGate>
      <OrderList
        orderRole="seller"
        title={t('orders.sellerTitle')}
        emptyAction={newListingButton}
      />
    </SellingGate>
  );
}
