import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Icon,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { EpisodeArtwork } from '../../../components/player/EpisodeArtwork';
import { PlayButton } from '../../../components/player/PlayButton';
import { usePlayerState } from '../../../providers/PlayerProvider';
import { getPositionSeconds } from '../../../providers/playerStore';
import { formatFileSize, joinDetails } from '../../../utils/format';
import {
  formatAudioDuration,
  formatRemainingTime,
} from '../../../utils/playbackTime';
import { CONTENT_ROUTES } from '../../../utils/routes/content';

/** "24 min · 11 MB". The size is the data that playback downloads. */
export function describeAudio({ durationSeconds, byteCount }) {
  return joinDetails(
    formatAudioDuration(durationSeconds),
    formatFileSize(byteCount),
  );
}

function ListeningStatus({ episode }) {
  const { t } = useTranslation();
  const { durationSeconds } = episode;
  const positionSeconds = usePlayerState(state =>
    getPositionSeconds(state, episode),
  );
  if (positionSeconds === 0) {
    return <Text variant="secondary">{describeAudio(episode)}</Text>;
  }
  if (positionSeconds === durationSeconds) {
    return (
      <Row gap={4}>
        <Icon name="check-circle" size={15} color="success" />
        <Text variant="secondaryStrong" color="success">
          {t('podcasts.played')}
        </Text>
      </Row>
    );
  }
  return (
    <Row>
      <Text variant="secondaryStrong" color="primary">
        {formatRemainingTime(durationSeconds - positionSeconds)}
      </Text>
      <Column flex={1}>
        <ProgressBar
          label={t('podcasts.progress')}
          progress={positionSeconds / durationSeconds}
        />
      </Column>
    </Row>
  );
}

export function PodcastCard({ episode }) {
  const navigation = useNavigation();
  return (
    <Card padding={0}>
      <Row gap={0} style={styles.row}>
        <Touchable
          onPress={() =>
            navigation.navigate(CONTENT_ROUTES.podcast, {
              contentId: episode.id,
            })
          }
          style={styles.summary}
        >
          <EpisodeArtwork url={episode.coverUrl} size={72} />
          <Column flex={1} gap={2}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {episode.title}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {episode.author.name}
            </Text>
            <ListeningStatus episode={episode} />
          </Column>
        </Touchable>
        <PlayButton episode={episode} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 12 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
  },
});
