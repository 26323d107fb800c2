import { QUESTION_COUNT } from '@dandali/common/assessments.js';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BADGE_DEPENDENT_KEYS } from '../../api/assessments';
import { invalidateQueryKeys } from '../../api/invalidation';
import {
  ActionBar,
  Button,
  Column,
  Header,
  Hero,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Text,
} from '../../components';
import { MentorSuggestionRow } from './MentorSuggestionRow';
import { NextAttemptNotice } from './NextAttemptNotice';
import { ScoreRing } from './ScoreRing';
import { TalentPoolSwitch } from './TalentPoolSwitch';
import { TrackEmblem } from './TrackEmblem';
import { getTrackName } from './tracks';

function EarnedBadge({ track }) {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<TrackEmblem track={track} isEarned />}
          title={t('assessments.result.badgeTitle', {
            track: getTrackName(track),
          })}
          subtitle={t('assessments.result.badgeMessage')}
        />
      </ListGroup>
      <TalentPoolSwitch />
    </>
  );
}

export function AttemptResult({ attempt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { track, score, passed, passMark } = attempt;

  // A result arrives by a submission or by the expiry of the attempt, and either may grant a badge.
  useEffect(
    () => invalidateQueryKeys(queryClient, BADGE_DEPENDENT_KEYS),
    [queryClient],
  );

  const footer = (
    <ActionBar>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </ActionBar>
  );
  return (
    <Screen header={<Header title={getTrackName(track)} />} footer={footer}>
      <ScrollContent>
        <Hero style={styles.hero}>
          <ScoreRing score={score} color={passed ? 'coin' : 'onHero'} />
          <Column gap={4}>
            <Text variant="title" color="onHero" role="heading" isCentered>
              {passed
                ? t('assessments.result.passed')
                : t('assessments.result.notPassed')}
            </Text>
            <Text color="onHero" isCentered>
              {t('assessments.result.summary', {
                correctCount: (score * QUESTION_COUNT) / 100,
                total: QUESTION_COUNT,
                passMark,
              })}
            </Text>
          </Column>
        </Hero>
        {passed ? (
          <EarnedBadge track={track} />
        ) : (
          <ListGroup>
            <ListRow
              icon="shield-lock-outline"
              tone="neutral"
              title={t('assessments.result.privateTitle')}
              subtitle={t('assessments.result.privateMessage')}
            />
            <MentorSuggestionRow />
          </ListGroup>
        )}
        <NextAttemptNotice attempt={attempt} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 16, paddingVertical: 28 },
});
