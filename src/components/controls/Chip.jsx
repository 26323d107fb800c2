import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { PAGE_MARGIN, RADIUS, TOUCH_TARGET } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { useCountryOptions } from '../../utils/countries';
import { formatNumber } from '../../utils/format';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';
import { PickerSheet } from '../overlays/PickerSheet';
import { useSheet } from '../overlays/Sheet';
import { Touchable } from './Touchable';

const MAX_CHIP_WIDTH = 280;

export function Chip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  ...props
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={styles.target}
      {...props}
    >
      <Row
        gap={4}
        style={[
          styles.pill,
          pillColors,
          { maxWidth: MAX_CHIP_WIDTH * fontScale },
        ]}
      >
        {icon ? <Icon name={icon} size={16} color={foreground} /> : null}
        <Text variant="chip" color={foreground} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon ? (
          <Icon name={trailingIcon} size={18} color={foreground} />
        ) : null}
      </Row>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips below a header. */
export function ChipBar({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** A ChipBar in which exactly one of `options` (`{ value, label, count? }`) is selected. */
export function ChipTabs({ options, value, onChange }) {
  return (
    <ChipBar>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="tab"
          label={
            option.count > 0
              ? `${option.label} ${formatNumber(option.count)}`
              : option.label
          }
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipBar>
  );
}

/** A filter chip that opens a picker. Choosing `anyLabel` sets the value to undefined. */
export function SelectChip({ label, anyLabel, options, value, onChange }) {
  const sheet = useSheet();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        trailingIcon="chevron-down"
        isSelected={Boolean(selectedOption)}
        onPress={sheet.open}
      />
      <PickerSheet
        sheet={sheet}
        title={label}
        options={[{ value: undefined, label: anyLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function CountryChip(props) {
  const { t } = useTranslation();
  const options = useCountryOptions();
  return (
    <SelectChip
      label={t('forms.country')}
      anyLabel={t('forms.anyCountry')}
      options={options}
      {...props}
    />
  );
}

/** A filter chip that is on or off. */
export function ToggleChip({ label, value, onChange }) {
  return (
    <Chip
      label={label}
      icon={value ? 'check' : null}
      isSelected={Boolean(value)}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: 2,
    justifyContent: 'center',
  },
  pill: {
    minWidth: TOUCH_TARGET,
    paddingVertical: 6,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: 8, paddingBottom: 3, paddingHorizontal: PAGE_MARGIN },
});
