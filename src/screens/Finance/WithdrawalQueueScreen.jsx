import { WITHDRAWAL_STATUSES } from '@dandali/common/withdrawals.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawalQueue } from '../../api/finance';
import {
  Avatar,
  Card,
  ChipTabs,
  CoinIcon,
  Column,
  Header,
  Icon,
  PagedList,
  Row,
  Screen,
  Text,
} from '../../components';
import { Panel } from '../../components/content/Panel';
import { useCoinValueFormatter } from '../../components/money/useCoinValueFormatter';
import { formatElapsedTime } from '../../utils/dates';
import { formatNumber, joinDetails } from '../../utils/format';
import { formatCoins } from '../../utils/money';
import { FINANCE_ROUTES } from '../../utils/routes/finance';
import { EmptyQueue } from './EmptyQueue';
import { QueueSkeleton } from './QueueSkeleton';
import { WithdrawalFlags } from './WithdrawalFlags';

function WithdrawalCard({ withdrawal, onPress }) {
  const { t } = useTranslation();
  const formatCoinValue = useCoinValueFormatter();
  const { member, coins, currency, bankName, coinSources, createdAt } =
    withdrawal;
  const sourceTexts = coinSources.map(
    source =>
      `${t(`finance.sources.${source.reason}`)}\u00a0${formatNumber(source.coins)}`,
  );
  return (
    <Card gap={10} onPress={onPress}>
      <Row gap={12}>
        <Avatar name={member.name} url={member.avatarUrl} />
        <Column flex={1}>
          <Text variant="heading" numberOfLines={2}>
            {member.name}
          </Text>
          <Text variant="secondary">
            {joinDetails(bankName, formatElapsedTime(createdAt))}
          </Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      <Panel>
        <Row gap={12}>
          <CoinIcon size={28} />
          <Column flex={1}>
            <Text variant="header">{formatCoins(coins)}</Text>
            <Text variant="secondary">{formatCoinValue(coins, currency)}</Text>
          </Column>
        </Row>
      </Panel>
      <Text variant="secondary">
        {t('finance.queue.earned', { sources: joinDetails(...sourceTexts) })}
      </Text>
      <WithdrawalFlags withdrawal={withdrawal} />
    </Card>
  );
}

export function WithdrawalQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('requested');
  const query = useWithdrawalQueue(status);
  const options = WITHDRAWAL_STATUSES.map(value => ({
    value,
    label: t(`finance.queue.tabs.${value}`),
    count: query.firstPage?.counts[value],
  }));
  return (
    <Screen header={<Header title={t('finance.queue.title')} />} query={query}>
      <ChipTabs options={options} value={status} onChange={setStatus} />
      <PagedList
        query={query}
        skeleton={<QueueSkeleton />}
        renderItem={withdrawal => (
          <WithdrawalCard
            withdrawal={withdrawal}
            onPress={() =>
              navigation.navigate(FINANCE_ROUTES.withdrawalReview, {
                withdrawalId: withdrawal.id,
              })
            }
          />
        )}
        emptyState={
          <EmptyQueue
            icon="bank-check"
            title={t('finance.queue.emptyTitle')}
            message={t(`finance.queue.emptyMessages.${status}`)}
          />
        }
      />
    </Screen>
  );
}
