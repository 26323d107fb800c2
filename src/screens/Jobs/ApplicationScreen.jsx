import { APPLICATION_TRANSITIONS } from '@dandali/common/applications.js';
import { canTransition } from '@dandali/common/transitions.js';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../api/applicants';
import { useWithdrawApplication } from '../../api/applications';
import {
  ActionBar,
  Button,
  DetailScreen,
  Header,
  ListGroup,
  ListRow,
  Notice,
  showErrorToast,
  useConfirm,
} from '../../components';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { JOB_ROUTES } from '../../utils/routes/jobs';
import { ApplicationCard } from '../Applicants/ApplicationCard';
import { NextSteps } from '../Applicants/NextSteps';
import { JOB_WORKFLOW } from '../Applicants/workflows';
import { ApplicationContent } from './ApplicationContent';

function WithdrawBar({ application }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const withdrawApplication = useWithdrawApplication();

  async function handleWithdraw() {
    const isConfirmed = await confirm({
      title: t('applications.withdraw.title'),
      message: t('applications.withdraw.message', {
        company: application.job.company.name,
      }),
      confirmLabel: t('applications.withdraw.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawApplication.mutate(application.id, { onError: showErrorToast });
    }
  }

  return (
    <ActionBar>
      <Button
        variant="danger"
        label={t('applications.withdraw.action')}
        requiresNetwork
        isLoading={withdrawApplication.isPending}
        onPress={handleWithdraw}
      />
    </ActionBar>
  );
}

function renderFooter(application) {
  return canTransition(
    APPLICATION_TRANSITIONS,
    application.status,
    'withdrawn',
  ) ? (
    <WithdrawBar application={application} />
  ) : null;
}

export function ApplicationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useApplication(
    JOB_WORKFLOW.resource,
    route.params.applicationId,
  );

  function renderContent(application) {
    return (
      <>
        <ModerationNotice moderationStatus={application.moderationStatus} />
        <ApplicationCard workflow={JOB_WORKFLOW} application={application} />
        <Notice
          message={t(`applications.explanations.${application.status}`, {
            company: application.job.company.name,
          })}
        />
        {application.status === 'rejected' ? (
          <NextSteps application={application} />
        ) : null}
        <ApplicationContent application={application} />
        <ListGroup>
          <ListRow
            icon="briefcase-outline"
            title={t('applications.viewJob')}
            subtitle={
              application.job.status === 'closed'
                ? t('errors.JOB_CLOSED')
                : null
            }
            onPress={() =>
              navigation.navigate(JOB_ROUTES.detail, {
                jobId: application.jobId,
              })
            }
          />
        </ListGroup>
      </>
    );
  }

  return (
    <DetailScreen
      query={query}
      header={<Header title={t('applications.detailTitle')} />}
      renderContent={renderContent}
      renderFooter={renderFooter}
    />
  );
}
