import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
  Text,
  useCopyText,
} from '../../components';
import { AmountHero } from '../../components/money/AmountHero';
import { DetailRow } from '../../components/money/DetailRow';
import { useCoinValueFormatter } from '../../components/money/useCoinValueFormatter';
import { WithdrawalStatusTag } from '../../components/money/WithdrawalStatusTag';
import { HeroSkeleton } from '../../components/states/Skeleton';
import { formatNumber } from '../../utils/format';
import { formatAccountNumber, formatCoins } from '../../utils/money';
import { WithdrawalDecisionBar } from './WithdrawalDecisionBar';
import { WithdrawalFlags } from './WithdrawalFlags';

function TransferCard({ withdrawal }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { status, bankName, accountNumber, accountName } = withdrawal;

  function handleCopy() {
    copyText(accountNumber, t('finance.copied'));
  }

  return (
    <Card gap={10}>
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {t('withdrawals.details')}
        </Text>
        <WithdrawalStatusTag status={status} />
      </Row>
      <DetailRow label={t('withdrawals.bankName')} value={bankName} />
      <DetailRow
        label={t('withdrawals.accountName')}
        value={accountName}
        selectable
      />
      <DetailRow
        label={t('withdrawals.accountNumber')}
        value={formatAccountNumber(accountNumber)}
      />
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
  const formatCoinValue = useCoinValueFormatter();
  return (
    <DetailScreen
      query={useWithdrawalReview(route.params.withdrawalId)}
      header={<Header title={t('finance.review.title')} />}
      skeleton={<HeroSkeleton />}
      renderContent={withdrawal => (
        <>
          <AmountHero
            label={t('finance.review.amount')}
            amount={formatCoins(withdrawal.coins)}
            caption={formatCoinValue(withdrawal.coins, withdrawal.currency)}
          />
          <ListGroup>
            <MemberRow member={withdrawal.member} />
            <View style={styles.flags}>
              <WithdrawalFlags withdrawal={withdrawal} />
            </View>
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

const styles = StyleSheet.create({ flags: { padding: 14 } });
