import i18next from 'i18next';

/** "4.9" or "5.0" */
export function formatRating({ average }) {
  return i18next.t('reviews.average', { value: average });
}
