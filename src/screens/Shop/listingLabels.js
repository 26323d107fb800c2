import { LISTING_CATEGORIES } from '@dandali/common/listings.js';
import { getCountryName } from '../../utils/countries';
import { formatMoney } from '../../utils/money';

export const KIND_ICONS = {
  product: 'shopping-outline',
  declutter: 'recycle',
  service: 'hammer-wrench',
  property: 'home-city-outline',
};

export const FULFILMENT_ICONS = {
  delivery: 'truck-outline',
  pickup: 'handshake-outline',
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

export function getPriceColor({ kind, priceMinor }) {
  return kind === 'declutter' && priceMinor === 0 ? 'success' : 'text';
}

/** Formats an amount, or "Free" for zero. */
export function formatCost(t, amountMinor, currency) {
  return amountMinor === 0
    ? t('shop.free')
    : formatMoney(amountMinor, currency);
}

export function listCategoryOptions(t) {
  return LISTING_CATEGORIES.map(value => ({
    value,
    label: t(`shop.categories.${value}`),
  }));
}
