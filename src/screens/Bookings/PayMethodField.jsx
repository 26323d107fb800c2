import { listPayMethods } from '@dandali/common/mentors.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { usePricing } from '../../api/pricing';
import { ListGroup, Section } from '../../components';
import { RadioRow } from '../../components/controls/RadioRow';
import { joinDetails } from '../../utils/format';
import { formatCoins, formatEstimate, formatMoney } from '../../utils/money';

/** Returns an option for each pay method that `mentor` accepts. */
export function usePayMethodOptions(mentor) {
  const { t } = useTranslation();
  const { estimatePrice, isCardPaymentAvailable } = usePricing();
  const balance = useAccount().data?.coinBalance ?? 0;
  const { priceCoins, priceMinor, currency } = mentor;
  const hasEnoughCoins = balance >= priceCoins;
  const cardPrice = formatMoney(priceMinor, currency);
  const estimate = estimatePrice({ amountMinor: priceMinor, currency });
  const estimateText =
    estimate && estimate.currency !== currency
      ? t('money.estimate', {
          amount: formatEstimate(estimate.amountMinor, estimate.currency),
        })
      : null;
  const options = [
    {
      value: 'coins',
      icon: 'rhombus-outline',
      tone: 'warning',
      title: formatCoins(priceCoins),
      subtitle: hasEnoughCoins
        ? t('bookings.form.balance', { balance })
        : t('bookings.form.lowBalance', { balance }),
      priceText: priceCoins > 0 ? formatCoins(priceCoins) : t('mentors.free'),
      isAvailable: hasEnoughCoins,
    },
    {
      value: 'card',
      icon: 'credit-card-outline',
      tone: 'primary',
      title: t('bookings.form.card'),
      subtitle: isCardPaymentAvailable
        ? joinDetails(cardPrice, estimateText)
        : t('bookings.form.cardUnavailable'),
      priceText: cardPrice,
      isAvailable: isCardPaymentAvailable,
    },
  ];
  return options.filter(option =>
    listPayMethods(mentor).includes(option.value),
  );
}

export function PayMethodField({ options }) {
  const { t } = useTranslation();
  const { field } = useController({ name: 'payMethod' });
  return (
    <Section title={t('bookings.form.payWith')}>
      <ListGroup>
        {options.map(({ value, icon, tone, title, subtitle, isAvailable }) => (
          <RadioRow
            key={value}
            isSelected={value === field.value}
            icon={icon}
            tone={tone}
            title={title}
            subtitle={subtitle}

            isDisabled={!isAvailable}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
