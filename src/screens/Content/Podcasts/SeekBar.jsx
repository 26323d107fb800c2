import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../../assets/theme';
import { Column, Row, Text } from '../../../components';
import { usePlayer, usePlayerState } from '../../../providers/PlayerProvider';
import { getPositionSeconds } from '../../../providers/playerStore';
import { useTheme } from '../../../providers/ThemeProvider';
import { formatDuration } from '../../../utils/format';

export function SeekBar({ episode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { seekTo } = usePlayer();
  const positionSeconds = usePlayerState(state =>
    getPositionSeconds(state, episode),
  );
  // Null unless the member is dragging the thumb.
  const [dragSeconds, setDragSeconds] = useState(null);
  const displayedSeconds = Math.floor(dragSeconds ?? positionSeconds);

  function handleValueChange(seconds) {
    setDragSeconds(current => (current === null ? null : seconds));
  }

  function handleSlidingComplete(seconds) {
    seekTo(episode, seconds);
    setDragSeconds(null);
  }

  return (
    <Column>
      <Slider
        accessibilityLabel={t('player.position')}
        value={dragSeconds ?? positionSeconds}
        maximumValue={episode.durationSeconds}
        tapToSeek
        minimumTrackTintColor={colors.coin}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.onHero}
        onSlidingStart={setDragSeconds}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
        style={styles.slider}
      />
      <Row justify="space-between" style={styles.times}>
        <Text variant="tag" color="onHero" style={styles.time}>
          {formatDuration(displayedSeconds)}
        </Text>
        <Text variant="tag" color="onHero" style={styles.time}>
          {`−${formatDuration(episode.durationSeconds - displayedSeconds)}`}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
  times: { marginTop: -8, pointerEvents: 'none' },
  time: { fontVariant: ['tabular-nums'] },
});
