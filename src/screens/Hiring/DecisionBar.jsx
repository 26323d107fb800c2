import { APPLICATION_TRANSITIONS } from '@dandali/common/applications.js';
import { useTranslation } from 'react-i18next';
import { useSetApplicationStatus } from '../../api/hiring';
import {
  ActionBar,
  Button,
  Notice,
  Row,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../components';

/** The employer's next steps for `application`. Hiring is offered once the applicant is shortlisted. */
export function DecisionBar({ application }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const setStatus = useSetApplicationStatus(application.id);
  const { name } = application.applicant;
  const nextStatuses = APPLICATION_TRANSITIONS[application.status];

  function saveDecision(status) {
    setStatus.mutate(status, {
      onSuccess: () => showToast(t('hiring.decisionSent', { name })),
      onError: showErrorToast,
    });
  }

  async function confirmDecision(status) {
    const isConfirmed = await confirm({
      title: t(`hiring.confirmations.${status}.title`, { name }),
      message: t(`hiring.confirmations.${status}.message`),
      confirmLabel: t(`hiring.confirmations.${status}.confirm`),
      isDestructive: status === 'rejected',
    });
    if (isConfirmed) {
      saveDecision(status);
    }
  }

  function renderButton(status, variant, onDecide) {
    return (
      <Button
        flex={1}
        variant={variant}
        label={t(`hiring.decisions.${status}`)}
        requiresNetwork
        isDisabled={setStatus.isPending}
        isLoading={setStatus.isPending && setStatus.variables === status}
        onPress={() => onDecide(status)}
      />
    );
  }

  if (nextStatuses.length === 0) {
    return (
      <ActionBar>
        <Notice
          tone="neutral"
          message={t(`hiring.outcomes.${application.status}`, { name })}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <Row>
        {nextStatuses.includes('rejected')
          ? renderButton('rejected', 'danger', confirmDecision)
          : null}
        {nextStatuses.includes('shortlisted')
          ? renderButton('shortlisted', 'primary', saveDecision)
          : renderButton('hired', 'primary', confirmDecision)}
      </Row>
    </ActionBar>
  );
}
