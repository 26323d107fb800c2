import { ApplicantReview } from '../Applicants/ApplicantReview';
import { PROGRAMME_WORKFLOW } from '../Applicants/workflows';
import { ProgrammeSubmission } from './ProgrammeSubmission';

export function ProgrammeApplicantScreen({ route }) {
  return (
    <ApplicantReview
      workflow={PROGRAMME_WORKFLOW}
      applicationId={route.params.applicationId}
      applicationIds={route.params.applicationIds}
      renderSubmission={application => (
        <ProgrammeSubmission application={application} />
      )}
    />
  );
}
