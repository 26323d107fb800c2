import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import { Icon, PickerSheet, Row, Text, Touchable } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { getCurrencyName } from '../../utils/money';
import { useCurrencyPicker } from './useCurrencyPicker';

/** Changes the currency in which the member sees estimates and pays. */
export function CurrencyButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { currency, controlProps, sheetProps } = useCurrencyPicker();
  return (
    <View>
      <Touchable
        aria-label={t('wallet.changeCurrency', {
          name: getCurrencyName(currency),
        })}
        {...controlProps}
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
      <PickerSheet {...sheetProps} />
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
