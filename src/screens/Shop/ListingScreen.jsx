import { isShopKind } from '@dandali/common/listings.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAddToCart, useCartListingIds } from '../../api/cart';
import { useUserId } from '../../api/context';
import { useListing } from '../../api/listings';
import {
  ActionBar,
  Button,
  DetailScreen,
  Header,
  Icon,
  Notice,
  Row,
  showErrorToast,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components';
import { ShareButton } from '../../components/controls/ShareButton';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { hasContent } from '../../components/states/QueryFallback';
import { ORDER_ROUTES, SHOP_ROUTES } from '../../utils/routes/shop';
import { EnquireButton } from '../Businesses/EnquireButton';
import { CartButton } from './CartButton';
import { ListingDetails } from './ListingDetails';
import { formatListingPrice } from './listingLabels';
import { useOwnListingActions } from './useOwnListingActions';

function CartAction({ listingId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addToCart = useAddToCart();
  const isInCart = useCartListingIds().includes(listingId);
  if (isInCart) {
    return (
      <Row>
        <Row flex={1}>
          <Icon name="check-circle" color="success" />
          <Text variant="bodyStrong" aria-live="polite">
            {t('cart.inCart')}
          </Text>
        </Row>
        <Button
          flex={1}
          label={t('cart.view')}
          onPress={() => navigation.navigate(ORDER_ROUTES.cart)}
        />
      </Row>
    );
  }
  return (
    <Button
      icon="cart-plus"
      label={t('cart.add')}
      requiresNetwork
      isLoading={addToCart.isPending}
      onPress={() => addToCart.mutate(listingId, { onError: showErrorToast })}
    />
  );
}

function ListingAction({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (listing.sellerId === useUserId()) {
    return (
      <Button
        variant="tonal"
        icon="pencil-outline"
        label={t('selling.edit')}
        requiresNetwork
        onPress={() =>
          navigation.navigate(SHOP_ROUTES.editor, { listingId: listing.id })
        }
      />
    );
  }
  if (listing.status === 'sold') {
    return (
      <Notice
        tone="neutral"
        icon="tag-off-outline"
        message={t('shop.detail.soldNotice')}
      />
    );
  }
  return isShopKind(listing.kind) ? (
    <CartAction listingId={listing.id} />
  ) : (
    <EnquireButton business={listing.business} listing={listing} />
  );
}

function ListingHeaderActions({ listing, onClose }) {
  const { t } = useTranslation();
  const isOwn = listing.sellerId === useUserId();
  const ownActions = useOwnListingActions(listing, { onDeleted: onClose });
  const shareMessage = t('shop.detail.shareMessage', {
    title: listing.title,
    price: formatListingPrice(t, listing),
  });
  return (
    <>
      {listing.status === 'hidden' ? null : (
        <ShareButton
          link={{ type: 'listing', id: listing.id }}
          message={shareMessage}
        />
      )}
      {isShopKind(listing.kind) && !isOwn ? <CartButton /> : null}
      <ContentMenu
        targetType="listing"
        targetId={listing.id}
        author={listing.seller}
        title={listing.title}
        actions={isOwn ? ownActions : []}
        onBlocked={onClose}
      />
    </>
  );
}

function ListingSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={260} />
      <SkeletonBlock width="70%" height={20} />
      <SkeletonBlock width="40%" height={26} />
      <SkeletonBlock width="55%" />
      <SkeletonBlock height={140} />
    </Skeleton>
  );
}

export function ListingScreen({ navigation, route }) {
  const query = useListing(route.params.listingId);
  const actions = hasContent(query) ? (
    <ListingHeaderActions
      listing={query.data}
      onClose={() => navigation.goBack()}
    />
  ) : null;
  return (
    <DetailScreen
      query={query}
      header={<Header actions={actions} />}
      skeleton={<ListingSkeleton />}
      renderContent={listing => (
        <ListingDetails key={listing.id} listing={listing} />
      )}
      renderFooter={listing => (
        <ActionBar>
          <ListingAction listing={listing} />
        </ActionBar>
      )}
    />
  );
}
