import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, RADIUS } from '../../assets/theme';
import {
  Column,
  Icon,
  ListRow,
  Row,
  Sheet,
  Text,
  Touchable,
  useSheet,
} from '../../components';
import { usePreferences } from '../../providers/PreferencesProvider';
import { useTheme } from '../../providers/ThemeProvider';

const PALETTES_BY_APPEARANCE = {
  system: [LIGHT_COLORS, DARK_COLORS],
  light: [LIGHT_COLORS],
  dark: [DARK_COLORS],
};

function PalettePreview({ palette }) {
  const lineStyle = [styles.line, { backgroundColor: palette.outline }];
  return (
    <Column
      flex={1}
      gap={6}
      style={[styles.page, { backgroundColor: palette.background }]}
    >
      <View style={[styles.hero, { backgroundColor: palette.heroStart }]} />
      <Column
        flex={1}
        gap={5}
        style={[styles.card, { backgroundColor: palette.surfaceVariant }]}
      >
        <View style={lineStyle} />
        <View style={[lineStyle, styles.shortLine]} />
      </Column>
      <View style={[styles.button, { backgroundColor: palette.primary }]} />
    </Column>
  );
}

function AppearanceOption({ appearance, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`settings.appearance.options.${appearance}`);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <Row
        gap={0}
        align="stretch"
        style={[
          styles.frame,
          { borderColor: isSelected ? colors.primary : colors.border },
        ]}
      >
        {PALETTES_BY_APPEARANCE[appearance].map(palette => (
          <PalettePreview key={palette.background} palette={palette} />
        ))}
      </Row>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <Text variant="chip" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function AppearanceRow() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { appearance, updatePreferences } = usePreferences();
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title={t('settings.appearance.title')}
        subtitle={t(`settings.appearance.options.${appearance}`)}
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} title={t('settings.appearance.title')}>
        <Row gap={12} align="flex-start" role="radiogroup">
          {Object.keys(PALETTES_BY_APPEARANCE).map(option => (
            <AppearanceOption
              key={option}
              appearance={option}
              isSelected={option === appearance}
              onPress={() => updatePreferences({ appearance: option })}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: 4 },
  frame: {
    alignSelf: 'stretch',
    height: 128,
    marginBottom: 6,
    borderWidth: 2,
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
  },
  page: { padding: 8 },
  hero: { height: 30, borderRadius: 7 },
  card: { padding: 7, borderRadius: 7 },
  line: { height: 4, borderRadius: 2 },
  shortLine: { width: '60%' },
  button: { height: 14, borderRadius: 5 },
});
