import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TONES } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';

// In a shorter window, the full-size artwork pushes the action out of view.
const MIN_HEIGHT_FOR_FULL_ARTWORK = 700;

function Artwork({ icon, tone }) {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const { foreground, background } = TONES[tone];
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_FULL_ARTWORK;
  return (
    <View style={[styles.artwork, isCompact && styles.compactArtwork]}>
      <View style={[styles.diamond, { backgroundColor: colors[background] }]} />
      <View style={[styles.accent, { backgroundColor: colors.coin }]} />
      <Icon name={icon} size={54} color={foreground} />
    </View>
  );
}

/** Artwork, a sentence and the next action (`action`, usually a Button). */
export function EmptyState({ icon, tone = 'primary', title, message, action }) {
  return (
    <View style={styles.container}>
      <Artwork icon={icon} tone={tone} />
      <Text variant="header" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

/** The empty state of a search or filter. */
export function NoResults({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('states.noResults.title')}
      message={t('states.noResults.message')}
      action={
        <Button
          variant="tonal"
          label={t('states.noResults.action')}
          onPress={onClear}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: 16,
    paddingBottom: 32,
    paddingHorizontal: 8,
  },
  artwork: {
    width: 148,
    height: 148,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
  },
  compactArtwork: {
    marginTop: -32,
    marginBottom: -22,
    transform: [{ scale: 0.65 }],
  },
  diamond: {
    position: 'absolute',
    width: 108,
    height: 108,
    borderRadius: 28,
    transform: [{ rotate: '45deg' }],
  },
  accent: {
    position: 'absolute',
    top: 16,
    right: 8,
    width: 16,
    height: 16,
    borderRadius: 4,
    transform: [{ rotate: '45deg' }],
  },
  message: { maxWidth: 310 },
  action: { marginTop: 14, gap: 4 },
});
