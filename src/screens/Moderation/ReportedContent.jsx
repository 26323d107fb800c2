import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card, Column, Hero, Notice, Text } from '../../components';
import { ImageTiles } from '../../components/safety/ImageTiles';
import { usePlayerState } from '../../providers/PlayerProvider';
import { ArticleBody } from '../Content/Articles/ArticleBody';
import { PlaybackControls } from '../Content/Podcasts/PlaybackControls';
import { describeAudio } from '../Content/Podcasts/PodcastCard';
import { SeekBar } from '../Content/Podcasts/SeekBar';
import { KindHeading } from './KindHeading';
import { ReportSummary } from './ReportSummary';

function ReportedAudio({ episode }) {
  const { t } = useTranslation();
  const hasError = usePlayerState(
    state => state.hasError && state.episode.id === episode.id,
  );
  return (
    <Hero>
      <Text variant="secondary" color="onHero" isCentered aria-live="polite">
        {hasError ? t('player.failed') : describeAudio(episode)}
      </Text>
      <SeekBar episode={episode} />
      <PlaybackControls episode={episode} />
    </Hero>
  );
}

/** The whole of a reported item. Addresses in plain text are not links, because they may be malicious. */
export function ReportedContent({
  reportCase: { targetId, author, content, audio, reports, reportCount },
}) {
  const { t } = useTranslation();
  if (!content) {
    return <Notice tone="neutral" message={t('moderation.case.deleted')} />;
  }
  const { kind, moderationStatus, title, text, html, details, images } =
    content;
  return (
    <>
      <Card>
        {reportCount > 0 ? (
          <ReportSummary
            reportCount={reportCount}
            reasons={[...new Set(reports.map(report => report.reason))]}
            moderationStatus={moderationStatus}
          />
        ) : null}
        <KindHeading
          kind={kind}
          moderationStatus={moderationStatus}
          subtitle={author.name}
        />
        <Divider bold />
        {title ? (
          <Text variant="header" selectable>
            {title}
          </Text>
        ) : null}
        {html ? <ArticleBody html={html} /> : null}
        {text && !html ? <Text selectable>{text}</Text> : null}
        <ImageTiles urls={images} />
        {details.map(detail => (
          <Column key={detail.field} gap={2}>
            <Text variant="secondary">
              {t([
                `moderation.fields.${detail.field}`,
                'moderation.fields.description',
              ])}
            </Text>
            <Text selectable>{detail.text}</Text>
          </Column>
        ))}
      </Card>
      {audio ? (
        <ReportedAudio
          episode={{
            ...audio,
            id: targetId,
            title,
            author,
            coverUrl: images[0],
          }}
        />
      ) : null}
    </>
  );
}
