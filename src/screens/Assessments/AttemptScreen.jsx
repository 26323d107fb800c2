import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../api/assessments';
import {
  Header,
  QueryFallback,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { AttemptResult } from './AttemptResult';
import { RunningAttempt } from './RunningAttempt';

const SKELETON_HEIGHTS = [8, 72, 60, 60, 60, 60];

export function AttemptScreen({ route }) {
  const { t } = useTranslation();
  const query = useAttempt(route.params.attemptId);
  const attempt = query.data;

  if (!attempt) {
    const skeleton = (
      <Skeleton>
        {SKELETON_HEIGHTS.map((height, index) => (
          <SkeletonBlock key={index} height={height} />
        ))}
      </Skeleton>
    );
    return (
      <Screen header={<Header title={t('assessments.intro.title')} />}>
        <ScrollContent>
          <QueryFallback query={query} skeleton={skeleton} />
        </ScrollContent>
      </Screen>
    );
  }
  if (attempt.score !== null) {
    return <AttemptResult attempt={attempt} />;
  }
  return (
    <RunningAttempt
      key={attempt.id}
      attempt={attempt}
      deadlineMs={query.dataUpdatedAt + attempt.remainingMs}
      // Only the server ends an attempt: it replies with the result, or with the actual remaining time.
      onTimeout={query.refetch}
    />
  );
}
