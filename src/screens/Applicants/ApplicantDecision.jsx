import { useTranslation } from 'react-i18next';
import { useDecideApplication } from '../../api/applicants';
import {
  Notice,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../components';
import { DecisionButtons } from './DecisionButtons';

/** Hiring or awarding is offered once the applicant is shortlisted. */
function listOfferedStatuses(
  { transitions, rejectedStatus, acceptedStatus },
  currentStatus,
) {
  const positiveStatus =
    currentStatus === 'shortlisted' ? acceptedStatus : 'shortlisted';
  return [rejectedStatus, positiveStatus].filter(status =>
    transitions[currentStatus].includes(status),
  );
}

/** The reviewer's next steps for `application`, or its outcome. */
export function ApplicantDecision({ workflow, application }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const decideApplication = useDecideApplication(
    workflow.resource,
    application.id,
  );
  const { name } = application.applicant;
  const statuses = listOfferedStatuses(workflow, application.status);

  function confirmDecision(status) {
    return requestConfirmation({
      title: t(`applicants.decisions.${status}.title`, { name }),
      message: t(`applicants.decisions.${status}.message`),
      confirmLabel: t(`applicants.decisions.${status}.confirm`),
      isDestructive: status === workflow.rejectedStatus,
    });
  }

  async function handleDecide(status) {
    if (status === 'shortlisted' || (await confirmDecision(status))) {
      // The promise reports the outcome even if the reviewer has moved to the next applicant.
      decideApplication
        .mutateAsync(status)
        .then(
          () => showToast(t('applicants.decisionSent', { name })),
          showErrorToast,
        );
    }
  }

  if (statuses.length === 0) {
    return (
      <Notice
        tone="neutral"
        message={t(`applicants.outcomes.${application.status}`, { name })}
      />
    );
  }
  return (
    <DecisionButtons
      workflow={workflow}
      statuses={statuses}
      pendingStatus={
        decideApplication.isPending ? decideApplication.variables : null
      }
      onDecide={handleDecide}
    />
  );
}
