import { MAX_QUANTITY } from '@dandali/common/orders.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetCartQuantity } from '../../api/cart';
import { RADIUS } from '../../assets/theme';
import {
  Column,
  IconButton,
  Row,
  showErrorToast,
  Tag,
  Text,
  Touchable,
} from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { SHOP_ROUTES } from '../../utils/routes/shop';
import { ListingThumbnail } from '../Shop/ListingImage';
import { formatCost } from '../Shop/listingLabels';
import { hasInsufficientStock } from './cartGroups';

function QuantityStepper({ item }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const setCartQuantity = useSetCartQuantity();
  const { id: listingId, title, qty, stock } = item;
  const lowerQuantity = Math.min(qty - 1, stock);

  // The promise reports a failure even after the optimistic removal has unmounted this row.
  function setQuantity(nextQuantity) {
    setCartQuantity
      .mutateAsync({ listingId, qty: nextQuantity })
      .catch(showErrorToast);
  }

  return (
    <Row gap={0} style={[styles.stepper, { borderColor: colors.border }]}>
      <IconButton
        icon={lowerQuantity === 0 ? 'trash-can-outline' : 'minus'}
        label={
          lowerQuantity === 0
            ? t('common.removeItem', { name: title })
            : t('cart.decrease', { title })
        }
        requiresNetwork
        onPress={() => setQuantity(lowerQuantity)}
      />
      <Text
        variant="bodyStrong"
        isCentered
        aria-live="polite"
        style={styles.quantity}
      >
        {qty}
      </Text>
      <IconButton
        icon="plus"
        label={t('cart.increase', { title })}
        requiresNetwork
        isDisabled={qty >= Math.min(stock, MAX_QUANTITY)}
        onPress={() => setQuantity(qty + 1)}
      />
    </Row>
  );
}

export function CartItemRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={12} align="flex-start">
      <Touchable
        aria-label={item.title}
        onPress={() =>
          navigation.navigate(SHOP_ROUTES.detail, { listingId: item.id })
        }
      >
        <ListingThumbnail listing={item} size={72} />
      </Touchable>
      <Column flex={1} gap={4}>
        <Row canWrap rowGap={4}>
          <Text numberOfLines={2}>{item.title}</Text>
          {hasInsufficientStock(item) ? (
            <Tag
              tone="error"
              label={t('shop.lowStock', { count: item.stock })}
            />
          ) : null}
        </Row>
        <Row justify="space-between" canWrap rowGap={4}>
          <Text variant="heading">
            {formatCost(t, item.priceMinor * item.qty, item.currency)}
          </Text>
          <QuantityStepper item={item} />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderWidth: 1, borderRadius: RADIUS.card },
  quantity: { minWidth: 20 },
});
