import { useTranslation } from 'react-i18next';
import { Tag } from '../../components';

const LOW_STOCK_THRESHOLD = 3;

/** The stock of a product, or the status of any other listing. */
export function ListingStatusTag({
  listing: { kind, status, stock, moderationStatus },
}) {
  const { t } = useTranslation();
  if (moderationStatus === 'hidden') {
    return <Tag tone="warning" label={t('shop.underReview')} />;
  }
  if (kind !== 'product' || status === 'hidden') {
    return (
      <Tag
        tone={status === 'active' ? 'success' : 'neutral'}
        label={t(`shop.statuses.${status}`)}
      />
    );
  }
  if (stock > LOW_STOCK_THRESHOLD) {
    return <Tag tone="success" label={t('shop.inStock', { count: stock })} />;
  }
  return (
    <Tag
      tone={stock === 0 ? 'error' : 'warning'}
      label={t('shop.lowStock', { count: stock })}
    />
  );
}
