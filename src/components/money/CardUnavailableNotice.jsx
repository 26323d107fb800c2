import { useTranslation } from 'react-i18next';
import { usePricing } from '../../api/pricing';
import { Notice } from '../content/Notice';

/** Renders only when the member cannot pay by card. */
export function CardUnavailableNotice() {
  const { t } = useTranslation();
  if (usePricing().isCardPaymentAvailable) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="credit-card-off-outline"
      message={t('errors.CARD_PAYMENT_UNAVAILABLE')}
    />
  );
}
