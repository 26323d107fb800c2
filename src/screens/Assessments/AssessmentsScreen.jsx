import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAssessments } from '../../api/assessments';
import {
  Column,
  DetailScreen,
  Header,
  Hero,
  Icon,
  ListGroup,
  ListRow,
  Row,
  RowListSkeleton,
  SkeletonBlock,
  Tag,
  Text,
} from '../../components';
import { formatDay } from '../../utils/dates';
import { ASSESSMENT_ROUTES } from '../../utils/routes/assessments';
import { TalentPoolSwitch } from './TalentPoolSwitch';
import { TrackEmblem } from './TrackEmblem';
import { getTrackName } from './tracks';

function ProgressTag({ assessment: { status, badgeScore, lastAttempt } }) {
  const { t } = useTranslation();
  if (status === 'in_progress') {
    return <Tag tone="primary" label={t('assessments.inProgress')} />;
  }
  if (badgeScore !== null) {
    return (
      <Tag
        tone="success"
        icon="check"
        label={t('assessments.score', { score: badgeScore })}
      />
    );
  }
  return lastAttempt ? (
    <Tag label={t('assessments.score', { score: lastAttempt.score })} />
  ) : null;
}

function AssessmentRow({ assessment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { track, status, badgeScore, lastAttempt } = assessment;
  return (
    <ListRow
      leading={<TrackEmblem track={track} isEarned={badgeScore !== null} />}
      title={getTrackName(track)}
      subtitle={
        status === 'completed'
          ? t('assessments.retakeFrom', {
              date: formatDay(lastAttempt.nextAttemptAt),
            })
          : t(`assessments.tracks.${track}.summary`)
      }
      trailing={<ProgressTag assessment={assessment} />}
      hasChevron={!lastAttempt}
      onPress={() => navigation.navigate(ASSESSMENT_ROUTES.intro, { track })}
    />
  );
}

export function AssessmentsScreen() {
  const { t } = useTranslation();
  const query = useAssessments();

  function renderContent({ items }) {
    const badgeCount = items.filter(item => item.badgeScore !== null).length;
    return (
      <>
        <Hero>
          <Row gap={12}>
            <Column flex={1} gap={4}>
              <Text variant="title" color="onHero">
                {t('assessments.heroTitle', { count: badgeCount })}
              </Text>
              <Text color="onHero">{t('assessments.heroMessage')}</Text>
            </Column>
            <Icon name="medal" size={48} color="coin" />
          </Row>
        </Hero>
        <ListGroup>
          {items.map(assessment => (
            <AssessmentRow key={assessment.id} assessment={assessment} />
          ))}
        </ListGroup>
        <TalentPoolSwitch />
      </>
    );
  }

  return (
    <DetailScreen
      query={query}
      header={<Header title={t('assessments.title')} />}
      skeleton={
        <RowListSkeleton>
          <SkeletonBlock height={110} />
        </RowListSkeleton>
      }
      renderContent={renderContent}
    />
  );
}
