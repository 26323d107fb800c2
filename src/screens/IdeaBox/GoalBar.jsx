import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components';
import { getReachedMinor } from './pitchLabels';

export function GoalBar({ pitch }) {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('pitches.goalProgress')}
      progress={getReachedMinor(pitch) / pitch.goalMinor}
      color={pitch.status === 'closed' ? 'outline' : 'success'}
    />
  );
}
