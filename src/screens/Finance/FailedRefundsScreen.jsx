import { useTranslation } from 'react-i18next';
import {
  useFailedRefunds,
  useRecordManualRefund,
  useRetryRefund,
} from '../../api/finance';
import {
  Avatar,
  Button,
  Card,
  Column,
  Header,
  IconButton,
  PagedList,
  Row,
  Screen,
  showErrorToast,
  showToast,
  Text,
  useCopyText,
} from '../../components';
import { Panel } from '../../components/content/Panel';
import { joinDetails } from '../../utils/format';
import { formatMoney } from '../../utils/money';
import { CaseHeading } from './CaseHeading';
import { EmptyQueue } from './EmptyQueue';
import { NoteSheet } from './NoteSheet';
import { QueueSkeleton } from './QueueSkeleton';
import { useItemSheet } from './useItemSheet';

function FailedRefundCard({ refund, onRecord }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const retryRefund = useRetryRefund();

  function handleCopy() {
    copyText(refund.id, t('finance.copied'));
  }

  function handleRetry() {
    retryRefund.mutate(refund.id, {
      onSuccess: () => showToast(t('finance.refunds.retried')),
      onError: showErrorToast,
    });
  }

  return (
    <Card>
      <CaseHeading item={refund} money={refund} />
      <Row gap={12}>
        <Avatar
          name={refund.buyer.name}
          url={refund.buyer.avatarUrl}
          size={44}
        />
        <Column flex={1}>
          <Text variant="secondary">{t('finance.refunds.owedTo')}</Text>
          <Text variant="label">{refund.buyer.name}</Text>
        </Column>
      </Row>
      <Panel>
        <Row>
          <Column flex={1}>
            <Text variant="secondary">
              {t('finance.refunds.providerReference')}
            </Text>
            <Text variant="secondaryStrong">{refund.id}</Text>
          </Column>
          <IconButton
            icon="content-copy"
            label={t('finance.refunds.copyReference')}
            onPress={handleCopy}
          />
        </Row>
      </Panel>
      <Row>
        <Button
          variant="tonal"
          isCompact
          flex={1}
          label={t('finance.refunds.record')}
          requiresNetwork
          onPress={() => onRecord(refund)}
        />
        <Button
          isCompact
          icon="refresh"
          label={t('common.retry')}
          requiresNetwork
          isLoading={
            retryRefund.isPending && retryRefund.variables === refund.id
          }
          onPress={handleRetry}
        />
      </Row>
    </Card>
  );
}

export function FailedRefundsScreen() {
  const { t } = useTranslation();
  const query = useFailedRefunds();
  const recordManualRefund = useRecordManualRefund();
  const { sheet, item, openSheet } = useItemSheet();
  return (
    <Screen
      header={<Header title={t('finance.refunds.title')} />}
      query={query}
    >
      <PagedList
        query={query}
        skeleton={<QueueSkeleton />}
        renderItem={refund => (
          <FailedRefundCard refund={refund} onRecord={openSheet} />
        )}
        emptyState={
          <EmptyQueue
            icon="cash-check"
            title={t('finance.refunds.emptyTitle')}
            message={t('finance.refunds.emptyMessage')}
          />
        }
      />
      {item ? (
        <NoteSheet
          key={item.id}
          sheet={sheet}
          title={t('finance.refunds.record')}
          subtitle={joinDetails(
            formatMoney(item.amountMinor, item.currency),
            item.buyer.name,
          )}
          consequence={t('finance.refunds.consequence')}
          label={t('finance.refunds.reference')}
          submitLabel={t('finance.refunds.submit')}
          successMessage={t('finance.refunds.recorded')}
          onSubmit={note =>
            recordManualRefund.mutateAsync({ id: item.id, note })
          }
        />
      ) : null}
    </Screen>
  );
}
