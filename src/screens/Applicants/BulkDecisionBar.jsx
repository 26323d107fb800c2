import { useTranslation } from 'react-i18next';
import { useDecideApplications } from '../../api/applicants';
import {
  ActionBar,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../components';
import { DecisionButtons } from './DecisionButtons';

/** Rejects or shortlists every application in `selection`. */
export function BulkDecisionBar({ workflow, selection }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const decideApplications = useDecideApplications(workflow.resource);
  const applicationIds = selection.ids;

  function handleSuccess({ updatedCount }) {
    selection.endSelection();
    showToast(
      updatedCount === applicationIds.length
        ? t('applicants.bulkDone', { count: updatedCount })
        : t('applicants.bulkPartlyDone', {
            updatedCount,
            total: applicationIds.length,
          }),
    );
  }

  async function handleDecide(status) {
    const isConfirmed = await requestConfirmation({
      title: t(`applicants.decisions.${status}.bulkTitle`, {
        count: applicationIds.length,
      }),
      message: t('applicants.bulkMessage'),
      confirmLabel: t(`applicants.decisions.${status}.confirm`),
      isDestructive: status === workflow.rejectedStatus,
    });
    if (isConfirmed) {
      decideApplications.mutate(
        { applicationIds, status },
        { onSuccess: handleSuccess, onError: showErrorToast },
      );
    }
  }

  return (
    <ActionBar>
      <DecisionButtons
        workflow={workflow}
        statuses={[workflow.rejectedStatus, 'shortlisted']}
        pendingStatus={
          decideApplications.isPending
            ? decideApplications.variables.status
            : null
        }
        isDisabled={applicationIds.length === 0}
        onDecide={handleDecide}
      />
    </ActionBar>
  );
}
