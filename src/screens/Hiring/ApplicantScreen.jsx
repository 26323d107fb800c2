import { useEffect } from 'react';
import { useDecideApplication } from '../../api/applicants';
import { useIsOnline } from '../../providers/DeviceProvider';
import { ApplicantReview } from '../Applicants/ApplicantReview';
import { JOB_WORKFLOW } from '../Applicants/workflows';
import { ApplicationContent } from '../Jobs/ApplicationContent';

/** Shows the cover note and CV, and marks a submitted application as viewed. */
function ViewedSubmission({ application }) {
  const { mutate: setStatus } = useDecideApplication(
    JOB_WORKFLOW.resource,
    application.id,
  );
  const shouldMarkViewed = useIsOnline() && application.status === 'submitted';
  useEffect(() => {
    if (shouldMarkViewed) {
      setStatus('viewed');
    }
  }, [shouldMarkViewed, setStatus]);
  return <ApplicationContent application={application} />;
}

export function ApplicantScreen({ route }) {
  return (
    <ApplicantReview
      workflow={JOB_WORKFLOW}
      applicationId={route.params.applicationId}
      applicationIds={route.params.applicationIds}
      renderSubmission={application => (
        <ViewedSubmission application={application} />
      )}
    />
  );
}
