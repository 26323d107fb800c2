import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useWithdrawalReview } from '../../api/finance';
import {
  Button,
  Card,
  Column,
  DetailScreen,
  Header,
  ListGroup,
  MemberRow,
  Notice,
  ProgressBar,
  Row,
  Section,
  showToast,
  Text,
} from '../../components';
import { DetailRow } from '../../components/money/DetailRow';
import { useCoinValueFormatter } from '../../components/money/useCoinValueFormatter';
import { WithdrawalStatusTag } from '../../components/money/WithdrawalStatusTag';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { formatNumber } from '../../utils/format';
import { formatCoins } from '../../utils/money';
import { WithdrawalDecisionBar } from './WithdrawalDecisionBar';
import { WithdrawalFlags } from './WithdrawalFlags';

function TransferCard({ withdrawal }) {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();
  const formatCoinValue = useCoinValueFormatter();
  const { coins, currency, status, bankName, accountNumber, accountName } =
    withdrawal;

  function handleCopy() {
    sharing.copyText(accountNumber);
    showToast(t('finance.copied'));
  }

  return (
    <Card gap={10}>
      <Column>
        <Row justify="space-between">
          <Text variant="title">{formatCoins(coins)}</Text>
          <WithdrawalStatusTag status={status} />
        </Row>
        <Text color="textSecondary">{formatCoinValue(coins, currency)}</Text>
      </Column>
      <WithdrawalFlags withdrawal={withdrawal} />
      <Divider bold />
      <DetailRow label={t('withdrawals.bankName')} value={bankName} />
      <DetailRow
        label={t('withdrawals.accountName')}
        value={accountName}
        selectable
      />
      <DetailRow label={t('withdrawals.accountNumber')} value={accountNumber} />
      {status === 'approved' ? (
        <Button
          variant="tonal"
          isCompact
          icon="content-copy"
          label={t('finance.review.copyAccountNumber')}
          onPress={handleCopy}
        />
      ) : null}
    </Card>
  );
}

function CoinSources({ withdrawal: { coinSources, recentCardCoins } }) {
  const { t } = useTranslation();
  const totalCoins = coinSources.reduce((sum, { coins }) => sum + coins, 0);
  return (
    <Section title={t('finance.review.sources')}>
      <Card>
        {coinSources.map(({ reason, coins }) => (
          <Column key={reason} gap={6}>
            <DetailRow
              label={t(`finance.sources.${reason}`)}
              value={formatNumber(coins)}
            />
            <ProgressBar
              label={t(`finance.sources.${reason}`)}
              progress={coins / totalCoins}
            />
          </Column>
        ))}
        {recentCardCoins > 0 ? (
          <Notice
            tone="warning"
            icon="credit-card-clock-outline"
            message={t('finance.review.recentCard', { count: recentCardCoins })}
          />
        ) : null}
      </Card>
    </Section>
  );
}

function LinkedMembers({ title, members }) {
  if (members.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListGroup>
        {members.map(member => (
          <MemberRow key={member.id} member={member} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function WithdrawalReviewScreen({ route }) {
  const { t } = useTranslation();
  return (
    <DetailScreen
      query={useWithdrawalReview(route.params.withdrawalId)}
      header={<Header title={t('finance.review.title')} />}
      renderContent={withdrawal => (
        <>
          <ListGroup>
            <MemberRow member={withdrawal.member} />
          </ListGroup>
          <TransferCard withdrawal={withdrawal} />
          <CoinSources withdrawal={withdrawal} />
          <LinkedMembers
            title={t('finance.review.sameAccount')}
            members={withdrawal.sameAccountMembers}
          />
          <LinkedMembers
            title={t('finance.review.sameDevice')}
            members={withdrawal.sameDeviceMembers}
          />
        </>
      )}
      renderFooter={withdrawal => (
        <WithdrawalDecisionBar key={withdrawal.id} withdrawal={withdrawal} />
      )}
    />
  );
}
