import { convertRoundingDown } from '@dandali/common/exchange.js';
import { backingSchema } from '@dandali/common/pitches.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PITCHES_KEY, useCreateBacking } from '../../api/pitches';
import { usePricing } from '../../api/pricing';
import {
  Button,
  Chip,
  Column,
  FormSheet,
  Row,
  Text,
  useApiForm,
  useSheet,
} from '../../components';
import { CardUnavailableNotice } from '../../components/money/CardUnavailableNotice';
import { MoneyField } from '../../components/money/MoneyField';
import { formatMoney } from '../../utils/money';
import { PAYMENT_ROUTES } from '../../utils/routes/payments';
import { FundingNotice } from './FundingNotice';
import { listSuggestedAmounts } from './suggestedAmounts';

/** Returns what `price` adds to a pitch in another currency, or null if there is nothing to convert. */
function describeConversion(t, { price, pitchCurrency, rates }) {
  if (
    !price.amountMinor ||
    price.currency === pitchCurrency ||
    !rates[pitchCurrency]
  ) {
    return null;
  }
  const amountMinor = convertRoundingDown(price, pitchCurrency, rates);
  return t('backings.form.conversion', {
    amount: formatMoney(amountMinor, pitchCurrency),
  });
}

function BackingSheet({ sheet, pitch, onCreated }) {
  const { t } = useTranslation();
  const { paymentCurrency: currency, rates } = usePricing();
  const createBacking = useCreateBacking(pitch.id);
  const form = useApiForm({
    schema: backingSchema,
    defaultValues: { amountMinor: null },
    onSubmit: values => createBacking.mutateAsync({ ...values, currency }),
    onSuccess: onCreated,
  });
  const amountMinor = form.methods.watch('amountMinor');
  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('backings.form.title')}
      subtitle={pitch.title}
      submitLabel={t('backings.form.submit')}
    >
      <Column gap={4}>
        <MoneyField
          name="amountMinor"
          label={t('backings.form.amount')}
          currency={currency}
          hint={describeConversion(t, {
            price: { amountMinor, currency },
            pitchCurrency: pitch.currency,
            rates,
          })}
        />
        <Row canWrap>
          {listSuggestedAmounts(currency, rates).map(suggestedMinor => (
            <Chip
              key={suggestedMinor}
              label={formatMoney(suggestedMinor, currency)}
              isSelected={suggestedMinor === amountMinor}
              onPress={() =>
                form.methods.setValue('amountMinor', suggestedMinor, {
                  shouldValidate: true,
                })
              }
            />
          ))}
        </Row>
      </Column>
      <FundingNotice pitch={pitch} />
      <Text variant="secondary">{t('backings.form.disclaimer')}</Text>
    </FormSheet>
  );
}

export function BackPitchButton({ pitch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCardPaymentAvailable } = usePricing();
  const sheet = useSheet();
  const [backingCount, setBackingCount] = useState(0);

  async function handleCreated(backing) {
    await sheet.close();
    setBackingCount(backingCount + 1);
    navigation.navigate(PAYMENT_ROUTES.payment, {
      purchaseId: backing.id,
      invalidatedKeys: [PITCHES_KEY],
    });
  }

  if (!isCardPaymentAvailable) {
    return <CardUnavailableNotice />;
  }
  return (
    <>
      <Button
        icon="heart-outline"
        label={
          pitch.viewerBackedMinor > 0
            ? t('backings.backAgain')
            : t('backings.form.title')
        }
        requiresNetwork
        onPress={sheet.open}
      />
      <BackingSheet
        // Remounting gives the next backing an empty form and a new idempotency key.
        key={backingCount}
        sheet={sheet}
        pitch={pitch}
        onCreated={handleCreated}
      />
    </>
  );
}
