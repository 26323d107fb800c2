import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { useJob } from '../../api/jobs';
import {
  ActionBar,
  Button,
  DetailScreen,
  Header,
  IconButton,
  Notice,
  Row,
  Text,
  useSheet,
} from '../../components';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { HIRING_ROUTES, JOB_ROUTES } from '../../utils/routes/jobs';
import { ApplicationStatusTag } from './ApplicationStatusTag';
import { ApplySheet } from './ApplySheet';
import { JobDetails } from './JobDetails';
import { SaveJobButton } from './SaveJobButton';

function JobAction({ job, onApply }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (job.employerId === useUserId()) {
    return (
      <Row>
        <Button
          variant="tonal"
          label={t('common.edit')}
          requiresNetwork
          onPress={() =>
            navigation.navigate(HIRING_ROUTES.jobEditor, { jobId: job.id })
          }
        />
        <Button
          flex={1}
          label={t('jobs.viewApplicants')}
          onPress={() =>
            navigation.navigate(HIRING_ROUTES.applicants, { jobId: job.id })
          }
        />
      </Row>
    );
  }
  if (job.applicationId) {
    return (
      <>
        <Row justify="space-between">
          <Text variant="label">{t('jobs.alreadyApplied')}</Text>
          <ApplicationStatusTag status={job.applicationStatus} />
        </Row>
        <Button
          variant="tonal"
          label={t('jobs.viewApplication')}
          onPress={() =>
            navigation.navigate(JOB_ROUTES.application, {
              applicationId: job.applicationId,
            })
          }
        />
      </>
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
  const { sharing } = useDeviceAdapters();
  const message = t('jobs.shareMessage', {
    title: job.title,
    company: job.company.name,
  });
  return (
    <>
      <SaveJobButton job={job} />
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => sharing.shareText(message)}
      />
    </>
  );
}

export function JobDetailScreen({ route }) {
  const query = useJob(route.params.jobId);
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
