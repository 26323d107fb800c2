import { APPLICATION_TRANSITIONS } from '@dandali/common/applications.js';
import { canTransition } from '@dandali/common/transitions.js';
import { useTranslation } from 'react-i18next';
import { useWithdrawApplication } from '../../api/applications';
import {
  ActionBar,
  Button,
  ListGroup,
  ListRow,
  showErrorToast,
  useConfirm,
} from '../../components';
import { JOB_ROUTES } from '../../utils/routes/jobs';
import { OwnApplication } from '../Applicants/OwnApplication';
import { JOB_WORKFLOW } from '../Applicants/workflows';
import { ApplicationContent } from './ApplicationContent';

function WithdrawBar({ application }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const withdrawApplication = useWithdrawApplication();

  async function handleWithdraw() {
    const isConfirmed = await requestConfirmation({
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

  function renderDetails(application) {
    return (
      <>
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
    <OwnApplication
      workflow={JOB_WORKFLOW}
      applicationId={route.params.applicationId}
      renderDetails={renderDetails}
      renderFooter={renderFooter}
    />
  );
}
