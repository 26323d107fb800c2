import { useTranslation } from 'react-i18next';
import { useSetJobSaved } from '../../api/jobs';
import { IconButton, showErrorToast } from '../../components';

export function SaveJobButton({ job, color, style }) {
  const { t } = useTranslation();
  const setJobSaved = useSetJobSaved();
  return (
    <IconButton
      icon={job.isSaved ? 'bookmark' : 'bookmark-outline'}
      color={job.isSaved ? 'primary' : color}
      label={
        job.isSaved
          ? t('jobs.unsave', { title: job.title })
          : t('jobs.save', { title: job.title })
      }
      requiresNetwork
      onPress={() =>
        setJobSaved.mutate(
          { jobId: job.id, isSaved: !job.isSaved },
          { onError: showErrorToast },
        )
      }
      style={style}
    />
  );
}
