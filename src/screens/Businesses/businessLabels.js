import { BUSINESS_CATEGORIES } from '@dandali/common/businesses.js';
import { joinDetails } from '../../utils/format';
import { formatLocation } from '../Shop/listingLabels';

export function listCategoryOptions(t) {
  return BUSINESS_CATEGORIES.map(value => ({
    value,
    label: t(`businesses.categories.${value}`),
  }));
}

/** "Fashion and beauty · Abeokuta, Nigeria" */
export function describeBusiness(t, business) {
  return joinDetails(
    business.category && t(`businesses.categories.${business.category}`),
    formatLocation(business),
  );
}
