import { getCountryName } from '../../utils/countries';
import { formatMoney } from '../../utils/money';

export const KIND_ICONS = {
  product: 'shopping-outline',
  declutter: 'recycle',
  service: 'hammer-wrench',
  property: 'home-city-outline',
};

/** "₦38,500", "₦900,000 a year", "Free" or "Price on request". */
export function formatListingPrice(
  t,
  { kind, priceMinor, priceUnit, currency },
) {
  if (priceMinor === 0) {
    return kind === 'declutter' ? t('shop.free') : t('shop.priceOnRequest');
  }
  return t(`shop.prices.${priceUnit}`, {
    price: formatMoney(priceMinor, currency),
  });
}

/** "Bolgatanga, Ghana" */
export function formatLocation({ city, country }) {
  return [city, getCountryName(country)].filter(Boolean).join(', ');
}
