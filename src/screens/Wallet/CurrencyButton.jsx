import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePricing } from '../../api/pricing';
import { useUpdateCurrency } from '../../api/wallet';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import {
  Icon,
  PickerSheet,
  Row,
  showErrorToast,
  showToast,
  Text,
  Touchable,
  useSheet,
} from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { getCurrencyName, listCurrencyOptions } from '../../utils/money';

/** Changes the currency in which the member sees estimates and pays. */
export function CurrencyButton() {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const sheet = useSheet();
  const { currency, rates } = usePricing();
  const updateCurrency = useUpdateCurrency();
  const options = useMemo(
    () => listCurrencyOptions(Object.keys(rates), i18n.language),
    [rates, i18n.language],
  );

  function handleChange(nextCurrency) {
    updateCurrency.mutate(nextCurrency, {
      onSuccess: () =>
        showToast(
          t('wallet.currencyChanged', { name: getCurrencyName(nextCurrency) }),
        ),
      onError: showErrorToast,
    });
  }

  return (
    <View>
      <Touchable
        aria-label={t('wallet.changeCurrency', {
          name: getCurrencyName(currency),
        })}
        requiresNetwork
        isDisabled={updateCurrency.isPending}
        onPress={sheet.open}
        style={styles.target}
      >
        <Row
          gap={2}
          style={[styles.pill, { backgroundColor: colors.heroHighlight }]}
        >
          <Text variant="secondaryStrong" color="onHero">
            {currency}
          </Text>
          <Icon name="chevron-down" size={18} color="onHero" />
        </Row>
      </Touchable>
      <PickerSheet
        sheet={sheet}
        title={t('wallet.currencyTitle')}
        options={options}
        value={currency}
        onChange={handleChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    paddingVertical: 5,
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: RADIUS.pill,
  },
});
