import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../../assets/theme';
import {
  Icon,
  IconButton,
  PickerSheet,
  Row,
  Text,
  Touchable,
  useSheet,
} from '../../../components';
import { PlayButton } from '../../../components/player/PlayButton';
import { usePlayer, usePlayerState } from '../../../providers/PlayerProvider';
import { getPositionSeconds } from '../../../providers/playerStore';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];

function SpeedButton() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { setRate } = usePlayer();
  const rate = usePlayerState(state => state.rate);
  const rateText = t('player.rate', { rate });
  return (
    <>
      <Touchable
        aria-label={t('player.speed')}
        aria-valuetext={rateText}
        onPress={sheet.open}
        style={styles.button}
      >
        <Text
          variant="bodyStrong"
          color="onHero"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {rateText}
        </Text>
      </Touchable>
      <PickerSheet
        sheet={sheet}
        title={t('player.speed')}
        options={PLAYBACK_RATES.map(value => ({
          value,
          label: t('player.rate', { rate: value }),
        }))}
        value={rate}
        onChange={setRate}
      />
    </>
  );
}

function SkipButton({ episode, offsetSeconds, icon, label }) {
  const { getState, seekTo } = usePlayer();

  function handlePress() {
    seekTo(episode, getPositionSeconds(getState(), episode) + offsetSeconds);
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} style={styles.button}>
      <Icon name={icon} size={32} color="onHero" />
    </Touchable>
  );
}

export function PlaybackControls({ episode }) {
  const { t } = useTranslation();
  const { seekTo } = usePlayer();
  return (
    <Row gap={0} justify="space-between">
      <SpeedButton />
      <SkipButton
        episode={episode}
        offsetSeconds={-15}
        icon="rewind-15"
        label={t('player.skipBack')}
      />
      <PlayButton
        episode={episode}
        size={64}
        background="onHero"
        foreground="brand"
      />
      <SkipButton
        episode={episode}
        offsetSeconds={30}
        icon="fast-forward-30"
        label={t('player.skipForward')}
      />
      <IconButton
        icon="restart"
        color="onHero"
        label={t('player.restart')}
        onPress={() => seekTo(episode, 0)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
