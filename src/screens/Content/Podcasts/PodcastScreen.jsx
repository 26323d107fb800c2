import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Card,
  Column,
  Hero,
  MemberRow,
  Notice,
  Text,
  TextCard,
} from '../../../components';
import { EpisodeArtwork } from '../../../components/player/EpisodeArtwork';
import { usePlayerState } from '../../../providers/PlayerProvider';
import { formatDay } from '../../../utils/dates';
import { joinDetails } from '../../../utils/format';
import { CONTENT_ROUTES } from '../../../utils/routes/content';
import { ContentDetailScreen } from '../ContentDetailScreen';
import { ContentHeaderActions } from '../ContentHeaderActions';
import { PlaybackControls } from './PlaybackControls';
import { describeAudio } from './PodcastCard';
import { SeekBar } from './SeekBar';

function EpisodeDetails({ episode }) {
  const { t } = useTranslation();
  const artworkSize = Math.round(useWindowDimensions().height / 4);
  const hasError = usePlayerState(
    state => state.hasError && state.episode.id === episode.id,
  );
  return (
    <>
      <Hero>
        <Column gap={18} align="center" style={styles.summary}>
          <EpisodeArtwork url={episode.coverUrl} size={artworkSize} />
          <Column gap={4}>
            <Text variant="title" color="onHero" role="heading" isCentered>
              {episode.title}
            </Text>
            <Text variant="secondary" color="onHero" isCentered>
              {joinDetails(
                formatDay(episode.createdAt),
                describeAudio(episode),
              )}
            </Text>
          </Column>
        </Column>
        <SeekBar episode={episode} />
        <PlaybackControls episode={episode} />
      </Hero>
      {hasError ? (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={t('player.failed')}
        />
      ) : null}
      <Card padding={0}>
        <MemberRow member={episode.author} />
      </Card>
      <TextCard title={t('podcasts.about')} text={episode.body} />
    </>
  );
}

export function PodcastScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ContentDetailScreen
      contentId={route.params.contentId}
      skeletonCoverHeight={440}
      renderHeaderActions={episode => (
        <ContentHeaderActions
          content={episode}
          editorRoute={CONTENT_ROUTES.podcastEditor}
          shareMessage={t('podcasts.shareMessage', {
            title: episode.title,
            name: episode.author.name,
          })}
          deleteConfirmation={{
            title: t('podcasts.deleteTitle'),
            message: t('content.deleteMessage'),
          }}
        />
      )}
      renderContent={episode => <EpisodeDetails episode={episode} />}
    />
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: 10 } });
