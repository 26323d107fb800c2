import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCartListingIds } from '../../api/cart';
import { IconButton } from '../../components';
import { ORDER_ROUTES } from '../../utils/routes/shop';

/** Opens the cart and shows its number of items. Props go to IconButton. */
export function CartButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemCount = useCartListingIds().length;
  return (
    <IconButton
      icon="cart-outline"
      label={t('cart.buttonLabel', { count: itemCount })}
      badgeCount={itemCount}
      onPress={() => navigation.navigate(ORDER_ROUTES.cart)}
      {...props}
    />
  );
}
