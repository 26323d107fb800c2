import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { PAGE_MARGIN } from '../../assets/theme';
import { usePlayer, usePlayerState } from '../../providers/PlayerProvider';
import { getPositionSeconds } from '../../providers/playerStore';
import { useTheme } from '../../providers/ThemeProvider';
import { formatRemainingTime } from '../../utils/playbackTime';
import { CONTENT_ROUTES } from '../../utils/routes/content';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Flex';
import { EpisodeArtwork } from './EpisodeArtwork';
import { PlayButton } from './PlayButton';

function ProgressLine({ episode }) {
  const { colors } = useTheme();
  const percentage = usePlayerState(state =>
    Math.round(
      (100 * getPositionSeconds(state, episode)) / episode.durationSeconds,
    ),
  );
  return (
    <View
      style={[
        styles.progressLine,
        { width: `${percentage}%`, backgroundColor: colors.primary },
      ]}
    />
  );
}

function PlayerBar({ episode, bottomInset }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { stopPlayback } = usePlayer();
  const hasError = usePlayerState(state => state.hasError);
  const remainingTime = usePlayerState(state =>
    formatRemainingTime(
      episode.durationSeconds - getPositionSeconds(state, episode),
    ),
  );

  function handleOpen() {
    navigation.dispatch(
      StackActions.push(CONTENT_ROUTES.podcast, { contentId: episode.id }),
    );
  }

  return (
    <View
      style={{
        paddingBottom: bottomInset,
        backgroundColor: colors.primaryContainer,
      }}
    >
      <Row gap={0} style={styles.controls}>
        <Touchable
          aria-label={t('player.open', { title: episode.title })}
          onPress={handleOpen}
          style={styles.summary}
        >
          <EpisodeArtwork url={episode.coverUrl} size={40} />
          <Column flex={1}>
            <Text variant="chip" numberOfLines={1}>
              {episode.title}
            </Text>
            <Text
              variant="secondary"
              color={hasError ? 'error' : 'textSecondary'}
              numberOfLines={1}
            >
              {hasError ? t('player.failedShort') : remainingTime}
            </Text>
          </Column>
        </Touchable>
        <PlayButton episode={episode} />
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('player.close')}
          onPress={stopPlayback}
        />
      </Row>
      <ProgressLine episode={episode} />
    </View>
  );
}

/** The bar for the current episode. It is hidden while the keyboard is open. */
export function MiniPlayer({ bottomInset = 0 }) {
  const episode = usePlayerState(state => state.episode);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return episode && !isKeyboardVisible ? (
    <PlayerBar episode={episode} bottomInset={bottomInset} />
  ) : null;
}

const styles = StyleSheet.create({
  controls: { paddingRight: 4 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    paddingLeft: PAGE_MARGIN,
  },
  progressLine: { position: 'absolute', top: 0, left: 0, height: 2 },
});
