import { useTranslation } from 'react-i18next';
import { useWithdrawal } from '../../api/wallet';
import {
  ActionBar,
  Button,
  Card,
  DetailScreen,
  Header,
  Notice,
  Row,
  StepTracker,
  Text,
} from '../../components';
import { AmountHero } from '../../components/money/AmountHero';
import { DetailRow } from '../../components/money/DetailRow';
import { useCoinValueFormatter } from '../../components/money/useCoinValueFormatter';
import { WithdrawalStatusTag } from '../../components/money/WithdrawalStatusTag';
import { HeroSkeleton } from '../../components/states/Skeleton';
import { formatAccountNumber, formatCoins } from '../../utils/money';
import { WALLET_ROUTES } from '../../utils/routes/wallet';

function WithdrawalProgress({ withdrawal }) {
  const { t } = useTranslation();
  const { status, note, createdAt, approvedAt, updatedAt } = withdrawal;
  const steps = [
    { label: t('withdrawals.statuses.requested'), time: createdAt },
    { label: t('withdrawals.statuses.approved'), time: approvedAt },
    {
      label: t('withdrawals.statuses.paid'),
      time: status === 'paid' ? updatedAt : null,
    },
  ];
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {t('withdrawals.status')}
        </Text>
        <WithdrawalStatusTag status={status} />
      </Row>
      {status === 'rejected' ? (
        <Notice tone="error" icon="alert-circle-outline" message={note} />
      ) : (
        <StepTracker steps={steps} />
      )}
      <Text color="textSecondary">{t(`withdrawals.nextSteps.${status}`)}</Text>
    </Card>
  );
}

function WithdrawalContent({ withdrawal }) {
  const { t } = useTranslation();
  const formatCoinValue = useCoinValueFormatter();
  const { coins, status, note, bankName, accountNumber, accountName } =
    withdrawal;
  return (
    <>
      <AmountHero
        label={t('wallet.reasons.withdrawal')}
        amount={formatCoins(coins)}
        caption={formatCoinValue(coins)}
      />
      <WithdrawalProgress withdrawal={withdrawal} />
      <Card gap={10}>
        <Text variant="heading" role="heading">
          {t('withdrawals.details')}
        </Text>
        <DetailRow label={t('withdrawals.bankName')} value={bankName} />
        <DetailRow
          label={t('withdrawals.accountNumber')}
          value={formatAccountNumber(accountNumber)}
        />
        <DetailRow label={t('withdrawals.accountName')} value={accountName} />
        {status === 'paid' ? (
          <DetailRow
            label={t('withdrawals.bankReference')}
            value={note}
            selectable
          />
        ) : null}
      </Card>
    </>
  );
}

export function WithdrawalScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <DetailScreen
      query={useWithdrawal(route.params.withdrawalId)}
      header={<Header title={t('withdrawals.detailTitle')} />}
      skeleton={<HeroSkeleton />}
      renderContent={withdrawal => (
        <WithdrawalContent withdrawal={withdrawal} />
      )}
      renderFooter={({ status }) =>
        status === 'rejected' ? (
          <ActionBar>
            <Button
              label={t('withdrawals.requestAgain')}
              onPress={() => navigation.replace(WALLET_ROUTES.withdraw)}
            />
          </ActionBar>
        ) : null
      }
    />
  );
}
