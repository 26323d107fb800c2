import { OPEN_WITHDRAWAL_STATUSES } from '@dandali/common/withdrawals.js';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { useDecideWithdrawal } from '../../api/finance';
import {
  ActionBar,
  Button,
  Notice,
  Row,
  showErrorToast,
  showToast,
  useConfirm,
  useSheet,
} from '../../components';
import { joinDetails } from '../../utils/format';
import { formatCoins } from '../../utils/money';
import { NoteSheet } from './NoteSheet';

function DecisionButtons({ withdrawal, onReject, onMarkPaid }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const userId = useUserId();
  const { id, member, status, coins, note } = withdrawal;
  const decideWithdrawal = useDecideWithdrawal(id);

  async function handleApprove() {
    const isConfirmed = await requestConfirmation({
      title: t('finance.approve.title', { coins }),
      message: t('finance.approve.message', { name: member.name }),
      confirmLabel: t('finance.approve.action'),
    });
    if (isConfirmed) {
      decideWithdrawal.mutate(
        { status: 'approved' },
        {
          onSuccess: () => showToast(t('finance.approve.done')),
          onError: showErrorToast,
        },
      );
    }
  }

  if (!OPEN_WITHDRAWAL_STATUSES.includes(status)) {
    return (
      <Notice
        tone="neutral"
        message={t(`finance.review.outcomes.${status}`, { note })}
      />
    );
  }
  if (member.id === userId) {
    return <Notice tone="warning" message={t('errors.CONFLICT_OF_INTEREST')} />;
  }
  const isApproved = status === 'approved';
  return (
    <Row>
      <Button
        variant="danger"
        label={t('finance.reject.action')}
        requiresNetwork
        onPress={onReject}
      />
      <Button
        flex={1}
        label={
          isApproved
            ? t('finance.markPaid.action')
            : t('finance.approve.action')
        }
        requiresNetwork
        isLoading={decideWithdrawal.isPending}
        onPress={isApproved ? onMarkPaid : handleApprove}
      />
    </Row>
  );
}

export function WithdrawalDecisionBar({ withdrawal }) {
  const { t } = useTranslation();
  const rejectionSheet = useSheet();
  const paymentSheet = useSheet();
  const { mutateAsync: decideWithdrawal } = useDecideWithdrawal(withdrawal.id);
  const subtitle = joinDetails(
    formatCoins(withdrawal.coins),
    withdrawal.member.name,
  );
  return (
    <>
      <ActionBar>
        <DecisionButtons
          withdrawal={withdrawal}
          onReject={rejectionSheet.open}
          onMarkPaid={paymentSheet.open}
        />
      </ActionBar>
      <NoteSheet
        sheet={rejectionSheet}
        title={t('finance.reject.title')}
        subtitle={subtitle}
        consequence={t('finance.reject.consequence')}
        label={t('finance.reason')}
        isMultiline
        submitLabel={t('finance.reject.submit')}
        successMessage={t('finance.reject.done')}
        onSubmit={note => decideWithdrawal({ status: 'rejected', note })}
      />
      <NoteSheet
        sheet={paymentSheet}
        title={t('finance.markPaid.action')}
        subtitle={subtitle}
        consequence={t('finance.markPaid.consequence')}
        label={t('withdrawals.bankReference')}
        submitLabel={t('finance.markPaid.submit')}
        successMessage={t('finance.markPaid.done')}
        onSubmit={note => decideWithdrawal({ status: 'paid', note })}
      />
    </>
  );
}
