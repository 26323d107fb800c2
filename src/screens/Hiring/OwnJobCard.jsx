import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUpdateJob } from '../../api/hiring';
import { IconCircle, showErrorToast, Tag, useConfirm } from '../../components';
import { getCountryName } from '../../utils/countries';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { HIRING_ROUTES, JOB_ROUTES } from '../../utils/routes/jobs';
import { PostingCard } from '../Applicants/PostingCard';

function useOwnJobActions(job) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const updateJob = useUpdateJob(job.id);

  function setStatus(status) {
    updateJob.mutate({ status }, { onError: showErrorToast });
  }

  async function handleClose() {
    const isConfirmed = await requestConfirmation({
      title: t('hiring.close.title'),
      message: t('hiring.close.message'),
      confirmLabel: t('hiring.close.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setStatus('closed');
    }
  }

  const closeAction = {
    icon: 'lock-outline',
    tone: 'error',
    title: t('hiring.close.action'),
    requiresNetwork: true,
    onPress: handleClose,
  };
  const reopenAction = {
    icon: 'lock-open-variant-outline',
    tone: 'success',
    title: t('hiring.reopen'),
    requiresNetwork: true,
    onPress: () => setStatus('open'),
  };
  return [
    {
      icon: 'eye-outline',
      title: t('hiring.viewRole'),
      onPress: () => navigation.navigate(JOB_ROUTES.detail, { jobId: job.id }),
    },
    {
      icon: 'pencil-outline',
      title: t('hiring.editRole'),
      requiresNetwork: true,
      onPress: () =>
        navigation.navigate(HIRING_ROUTES.jobEditor, { jobId: job.id }),
    },
    job.status === 'open' ? closeAction : reopenAction,
  ];
}

export function OwnJobCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useOwnJobActions(job);
  return (
    <PostingCard
      posting={job}
      leading={<IconCircle name="briefcase-outline" size={46} />}
      subtitle={joinDetails(
        getCountryName(job.country),
        formatElapsedTime(job.createdAt),
      )}
      actions={actions}
      onPress={() =>
        navigation.navigate(HIRING_ROUTES.applicants, { jobId: job.id })
      }
    >
      <Tag
        tone={job.status === 'open' ? 'success' : 'neutral'}
        label={t(`jobs.statuses.${job.status}`)}
      />
      <Tag label={job.remote ? t('jobs.remote') : t('jobs.onSite')} />
      <Tag label={t(`jobs.types.${job.type}`)} />
    </PostingCard>
  );
}
