import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../assets/theme';
import { usePlayer, usePlayerState } from '../../providers/PlayerProvider';
import { usePreferences } from '../../providers/PreferencesProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { formatFileSize } from '../../utils/format';
import { Icon } from '../content/Icon';
import { Touchable } from '../controls/Touchable';
import { useConfirm } from '../overlays/OverlayHost';
import { Spinner } from '../states/Spinner';

/** Plays or pauses `episode`. `background` and `foreground` are colour tokens. */
export function PlayButton({
  episode,
  size = TOUCH_TARGET,
  background = 'primaryContainer',
  foreground = 'primary',
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { togglePlayback } = usePlayer();
  const isLoaded = usePlayerState(
    state => state.source !== null && state.episode.id === episode.id,
  );
  const isPlaying = usePlayerState(state => isLoaded && state.isPlaying);
  const isBuffering = usePlayerState(state => isPlaying && state.isBuffering);
  const { isDataSaverOn } = usePreferences();
  const requestConfirmation = useConfirm();
  const { title } = episode;

  function confirmDataUse() {
    return requestConfirmation({
      title: t('dataSaver.playEpisode.title', {
        size: formatFileSize(episode.byteCount),
      }),
      message: t('dataSaver.playEpisode.message', { title }),
      confirmLabel: t('dataSaver.playEpisode.confirm'),
      cancelLabel: t('common.notNow'),
    });
  }

  async function handlePress() {
    if (isLoaded || !isDataSaverOn || (await confirmDataUse())) {
      togglePlayback(episode);
    }
  }

  return (
    <Touchable
      aria-label={
        isPlaying ? t('player.pause', { title }) : t('player.play', { title })
      }
      requiresNetwork={!isLoaded}
      onPress={handlePress}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      {isBuffering ? (
        <Spinner color={foreground} />
      ) : (
        <Icon
          name={isPlaying ? 'pause' : 'play'}
          size={Math.round(size * 0.6)}
          color={foreground}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
