import { exchangeRateSchema, RATE_EXPONENT } from '@dandali/common/exchange.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateExchangeRate } from '../../api/finance';
import {
  FormSheet,
  Notice,
  showToast,
  Text,
  useApiForm,
} from '../../components';
import { CurrencyField } from '../../components/money/CurrencyField';
import { DecimalField } from '../../components/money/DecimalField';
import { formatRate, getCurrencyName } from '../../utils/money';

const LARGE_CHANGE_RATIO = 0.1;

/** Renews `rate`, or adds a currency if `rate` is empty. */
export function RateSheet({ sheet, rate }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: exchangeRateSchema,
    defaultValues: {
      currency: rate.currency ?? '',
      rateMicros: rate.rateMicros ?? null,
    },
    onSubmit: useUpdateExchangeRate().mutateAsync,
    async onSuccess() {
      await sheet.close();
      showToast(t('finance.rates.saved'));
    },
  });
  const { currency, rateMicros } = useWatch({ control: form.methods.control });
  const isLargeChange =
    rate.rateMicros > 0 &&
    rateMicros > 0 &&
    Math.abs(rateMicros / rate.rateMicros - 1) > LARGE_CHANGE_RATIO;
  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={
        rate.currency ? getCurrencyName(rate.currency) : t('finance.rates.add')
      }
      submitLabel={t('finance.rates.save')}
    >
      {rate.currency ? null : <CurrencyField allowsAnyCurrency />}
      <DecimalField
        name="rateMicros"
        label={t('finance.rates.label')}
        exponent={RATE_EXPONENT}
        unit={<Text variant="bodyStrong">{t('finance.rates.unit')}</Text>}
        describeValue={value =>
          t('finance.rates.equation', { rate: formatRate(value), currency })
        }
      />
      {isLargeChange ? (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('finance.rates.largeChange', {
            rate: formatRate(rate.rateMicros),
          })}
        />
      ) : (
        <Notice message={t('finance.rates.consequence')} />
      )}
    </FormSheet>
  );
}
