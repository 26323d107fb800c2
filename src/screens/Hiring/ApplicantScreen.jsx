import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../api/applications';
import { useSetApplicationStatus } from '../../api/hiring';
import {
  DetailScreen,
  Header,
  ListGroup,
  ListRow,
  MemberRow,
} from '../../components';
import { useIsOnline } from '../../providers/DeviceProvider';
import { formatLongDate } from '../../utils/dates';
import { ApplicationContent } from '../Jobs/ApplicationContent';
import { ApplicationStatusTag } from '../Jobs/ApplicationStatusTag';
import { DecisionBar } from './DecisionBar';

function useMarkViewed(application) {
  const { mutate: setStatus } = useSetApplicationStatus(application.id);
  const shouldMarkViewed = useIsOnline() && application.status === 'submitted';
  useEffect(() => {
    if (shouldMarkViewed) {
      setStatus('viewed');
    }
  }, [application.id, shouldMarkViewed, setStatus]);
}

function ApplicantDetails({ application }) {
  const { t } = useTranslation();
  useMarkViewed(application);
  return (
    <>
      <ListGroup>
        <MemberRow member={application.applicant} avatarSize={60} />
        <ListRow
          title={application.job.title}
          subtitle={t('hiring.appliedOn', {
            date: formatLongDate(application.createdAt),
          })}
          trailing={<ApplicationStatusTag status={application.status} />}
        />
      </ListGroup>
      <ApplicationContent application={application} />
    </>
  );
}

export function ApplicantScreen({ route }) {
  const { t } = useTranslation();
  const query = useApplication(route.params.applicationId);
  return (
    <DetailScreen
      query={query}
      header={<Header title={t('hiring.applicant')} />}
      renderContent={application => (
        <ApplicantDetails application={application} />
      )}
      renderFooter={application => <DecisionBar application={application} />}
    />
  );
}
