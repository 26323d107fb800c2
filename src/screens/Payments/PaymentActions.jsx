import { useTranslation } from 'react-i18next';
import { usePricing } from '../../api/pricing';
import { Button } from '../../components';
import { formatMoney } from '../../utils/money';

/** The buttons of an unpaid purchase at `stage`. `checkout` is the result of `useCheckout`. */
export function PaymentActions({ purchase, stage, checkout, onSkip }) {
  const { t } = useTranslation();
  const { isCardPaymentAvailable } = usePricing();
  const openProps = {
    requiresNetwork: true,
    isDisabled: !isCardPaymentAvailable || checkout.isVerifying,
    isLoading: checkout.isOpening,
    onPress: checkout.openCheckout,
  };
  const skipButton = (
    <Button
      variant="text"
      isCompact
      label={t('common.notNow')}
      onPress={onSkip}
    />
  );

  if (stage === 'review') {
    const { amountMinor, currency } = purchase.charge;
    return (
      <Button
        icon="lock-outline"
        label={t('payment.pay', { amount: formatMoney(amountMinor, currency) })}
        {...openProps}
      />
    );
  }
  if (stage === 'failed') {
    return (
      <>
        <Button icon="refresh" label={t('common.retry')} {...openProps} />
        {skipButton}
      </>
    );
  }
  return (
    <>
      <Button
        icon="refresh"
        label={t('payment.checkAgain')}
        requiresNetwork
        isLoading={checkout.isVerifying}
        onPress={checkout.verifyPayment}
      />
      <Button variant="tonal" label={t('payment.resume')} {...openProps} />
      {skipButton}
    </>
  );
}
