import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Flex';
import { FieldFrame } from './FieldFrame';

function Tile({ icon, label, isSelected, onPress }) {
  const { colors } = useTheme();
  const tileColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, tileColors]}
    >
      <Icon name={icon} color={isSelected ? 'primary' : 'textSecondary'} />
      <Text variant="chip" color={isSelected ? 'primary' : 'text'} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

/** Picks one of two or three `options` (`{ value, label, icon }`), side by side as tiles. */
export function TileChoiceField({ name, label, hint, options }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame
      ref={field.ref}
      label={label}
      error={fieldState.error}
      hint={hint}
    >
      <Row role="radiogroup" aria-label={label} align="stretch" canWrap>
        {options.map(option => (
          <Tile
            key={option.value}
            icon={option.icon}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The width follows the label, so that large text wraps the row instead of breaking a word.
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 10,
    paddingHorizontal: 6,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
});
