import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../components';

/** One button for each of `statuses`. `pendingStatus` is the one that is being saved, if any. */
export function DecisionButtons({
  workflow,
  statuses,
  pendingStatus,
  isDisabled,
  onDecide,
}) {
  const { t } = useTranslation();
  return (
    <Row>
      {statuses.map(status => (
        <Button
          key={status}
          flex={1}
          variant={status === workflow.rejectedStatus ? 'danger' : 'primary'}
          label={t(`applicants.decisions.${status}.action`)}
          requiresNetwork
          isDisabled={isDisabled || Boolean(pendingStatus)}
          isLoading={status === pendingStatus}
          onPress={() => onDecide(status)}
        />
      ))}
    </Row>
  );
}
