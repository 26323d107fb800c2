import {
  DURATION_MINUTES,
  QUESTION_COUNT,
  RETAKE_INTERVAL_DAYS,
} from '@dandali/common/assessments.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAssessment, useStartAttempt } from '../../api/assessments';
import {
  ActionBar,
  Button,
  Column,
  DetailScreen,
  FactList,
  Header,
  ListGroup,
  ListRow,
  showErrorToast,
  Tag,
  Text,
  useConfirm,
} from '../../components';
import { formatNumber } from '../../utils/format';
import { ASSESSMENT_ROUTES } from '../../utils/routes/assessments';
import { NextAttemptNotice } from './NextAttemptNotice';
import { TrackEmblem } from './TrackEmblem';
import { getTrackName } from './tracks';

const LIMITS = { minutes: DURATION_MINUTES, days: RETAKE_INTERVAL_DAYS };
const RULE_ICONS = {
  saving: 'cloud-check-outline',
  retake: 'calendar-refresh-outline',
  privacy: 'shield-lock-outline',
};

function AssessmentDetails({ assessment: { track, passMark, badgeScore } }) {
  const { t } = useTranslation();
  const facts = [
    {
      icon: 'format-list-checks',
      value: formatNumber(QUESTION_COUNT),
      caption: t('assessments.intro.questions'),
    },
    {
      icon: 'timer-outline',
      value: formatNumber(DURATION_MINUTES),
      caption: t('assessments.intro.minutes'),
    },
    {
      icon: 'medal-outline',
      value: t('assessments.score', { score: passMark }),
      caption: t('assessments.intro.passMark'),
    },
  ];
  return (
    <>
      <Column gap={6} align="center">
        <TrackEmblem track={track} isEarned={badgeScore !== null} size={88} />
        <Text variant="title" role="heading" isCentered>
          {getTrackName(track)}
        </Text>
        <Text color="textSecondary" isCentered>
          {t(`assessments.tracks.${track}.description`)}
        </Text>
        {badgeScore === null ? null : (
          <Tag
            tone="success"
            icon="check"
            label={t('assessments.intro.earned', { score: badgeScore })}
          />
        )}
      </Column>
      <FactList facts={facts} />
      <ListGroup>
        {Object.entries(RULE_ICONS).map(([rule, icon]) => (
          <ListRow
            key={rule}
            icon={icon}
            tone="neutral"
            title={t(`assessments.rules.${rule}.title`, LIMITS)}
            subtitle={t(`assessments.rules.${rule}.message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function AssessmentAction({ assessment: { track, status, lastAttempt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const startAttempt = useStartAttempt();

  function openAttempt(attempt) {
    navigation.replace(ASSESSMENT_ROUTES.attempt, { attemptId: attempt.id });
  }

  async function handleStart() {
    const isConfirmed = await requestConfirmation({
      title: t('assessments.start.title'),
      message: t('assessments.start.message', LIMITS),
      confirmLabel: t('assessments.start.confirm'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      startAttempt.mutate(track, {
        onSuccess: openAttempt,
        onError: showErrorToast,
      });
    }
  }

  if (status === 'completed') {
    return (
      <>
        <NextAttemptNotice attempt={lastAttempt} />
        <Button
          variant="tonal"
          label={t('assessments.viewResult')}
          onPress={() => openAttempt(lastAttempt)}
        />
      </>
    );
  }
  if (status === 'in_progress') {
    return (
      <Button
        label={t('assessments.resume')}
        requiresNetwork
        onPress={() => openAttempt(lastAttempt)}
      />
    );
  }
  return (
    <Button
      label={t('assessments.start.action')}
      requiresNetwork
      isLoading={startAttempt.isPending}
      onPress={handleStart}
    />
  );
}

export function AssessmentIntroScreen({ route }) {
  const { t } = useTranslation();
  const query = useAssessment(route.params.track);
  return (
    <DetailScreen
      query={query}
      header={<Header title={t('assessments.intro.title')} />}
      renderContent={assessment => (
        <AssessmentDetails assessment={assessment} />
      )}
      renderFooter={assessment => (
        <ActionBar>
          <AssessmentAction assessment={assessment} />
        </ActionBar>
      )}
    />
  );
}
