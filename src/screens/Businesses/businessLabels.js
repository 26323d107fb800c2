import { BUSINESS_CATEGORIES } from '@dandali/common/businesses.js';
import { getCountryName } from '../../utils/countries';
import { joinDetails } from '../../utils/format';

export function listCategoryOptions(t) {
  return BUSINESS_CATEGORIES.map(value => ({
    value,
    label: t(`businesses.categories.${value}`),
  }));
}

/** "Abeokuta, Nigeria" */
export function formatLocation({ city, country }) {
  return [city, getCountryName(country)].filter(Boolean).join(', ');
}

/** "Fashion and beauty · Abeokuta, Nigeria" */
export function describeBusiness(t, business) {
  return joinDetails(
    business.category && t(`businesses.categories.${business.category}`),
    formatLocation(business),
  );
}
