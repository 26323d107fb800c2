import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { useJob, useListedJob } from '../../api/jobs';
import {
  ActionBar,
  Button,
  Card,
  DetailScreen,
  Header,
  Notice,
  Screen,
  ScrollContent,
  useSheet,
} from '../../components';
import { HIRING_ROUTES } from '../../utils/routes/jobs';
import {
  AppliedActions,
  PostingHeaderActions,
  ReviewerActions,
} from '../Applicants/DetailActions';
import { JOB_WORKFLOW } from '../Applicants/workflows';
import { ApplySheet } from './ApplySheet';
import { JobDetails } from './JobDetails';
import { JobSummary } from './JobSummary';
import { SaveJobButton } from './SaveJobButton';

function JobAction({ job, onApply }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { jobId: job.id };
  if (job.employerId === useUserId()) {
    return (
      <ReviewerActions
        onEdit={() => navigation.navigate(HIRING_ROUTES.jobEditor, params)}
        onViewApplicants={() =>
          navigation.navigate(HIRING_ROUTES.applicants, params)
        }
      />
    );
  }
  if (job.applicationId) {
    return (
      <AppliedActions
        workflow={JOB_WORKFLOW}
        posting={job}
        message={t('jobs.alreadyApplied')}
      />
    );
  }
  if (job.status === 'closed') {
    return (
      <Notice
        tone="neutral"
        icon="lock-outline"
        message={t('errors.JOB_CLOSED')}
      />
    );
  }
  return <Button label={t('jobs.apply')} requiresNetwork onPress={onApply} />;
}

function JobFooter({ job }) {
  const applySheet = useSheet();
  return (
    <ActionBar>
      <JobAction job={job} onApply={applySheet.open} />
      <ApplySheet sheet={applySheet} job={job} />
    </ActionBar>
  );
}

function JobHeaderActions({ job }) {
  const { t } = useTranslation();
  const message = t('jobs.shareMessage', {
    title: job.title,
    company: job.company.name,
  });
  return (
    <>
      <SaveJobButton job={job} />
      <PostingHeaderActions
        targetType="job"
        posting={job}
        author={job.employer}
        shareMessage={message}
      />
    </>
  );
}

function OfflineJobSummary({ job }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header />}>
      <ScrollContent>
        <Card>
          <JobSummary job={job} />
        </Card>
        <Notice tone="neutral" message={t('jobs.offlineDescription')} />
      </ScrollContent>
    </Screen>
  );
}

export function JobDetailScreen({ route }) {
  const query = useJob(route.params.jobId);
  const listedJob = useListedJob(route.params.jobId);
  if (!query.data && query.isPaused && listedJob) {
    return <OfflineJobSummary job={listedJob} />;
  }
  return (
    <DetailScreen
      query={query}
      header={
        <Header
          actions={query.data ? <JobHeaderActions job={query.data} /> : null}
        />
      }
      renderContent={job => <JobDetails job={job} />}
      renderFooter={job => <JobFooter key={job.id} job={job} />}
    />
  );
}
