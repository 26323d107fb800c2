import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useUserId } from '../../api/context';
import { useOpenDisputes, useResolveDispute } from '../../api/finance';
import {
  Avatar,
  Button,
  Card,
  Header,
  Notice,
  PagedList,
  Row,
  Screen,
  Text,
} from '../../components';
import { Panel } from '../../components/content/Panel';
import { formatMoney } from '../../utils/money';
import { CaseHeading } from './CaseHeading';
import { DisputeEvidence } from './DisputeEvidence';
import { EmptyQueue } from './EmptyQueue';
import { NoteSheet } from './NoteSheet';
import { QueueSkeleton } from './QueueSkeleton';
import { useItemSheet } from './useItemSheet';

function PartyStatement({ member, label, text }) {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <Avatar name={member.name} url={member.avatarUrl} size={32} />
      <Panel flex={1} gap={2}>
        <Text variant="secondaryStrong">{label}</Text>
        <Text color={text ? 'text' : 'textSecondary'}>
          {text ?? t('finance.disputes.noResponse')}
        </Text>
      </Panel>
    </Row>
  );
}

function OpenDisputeCard({ dispute, onDecide }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { price, buyer, payee, reason, response } = dispute;
  return (
    <Card>
      <CaseHeading item={dispute} money={price} />
      <PartyStatement
        member={buyer}
        label={t('finance.disputes.buyer', { name: buyer.name })}
        text={reason}
      />
      <PartyStatement
        member={payee}
        label={t('finance.disputes.payee', {
          name: payee.name,
          context: dispute.type,
        })}
        text={response}
      />
      <DisputeEvidence dispute={dispute} />
      <Divider bold />
      {[buyer.id, payee.id].includes(userId) ? (
        <Notice tone="warning" message={t('errors.CONFLICT_OF_INTEREST')} />
      ) : (
        <Row>
          {['refunded', 'released'].map(outcome => (
            <Button
              key={outcome}
              variant="tonal"
              isCompact
              flex={1}
              label={t(`finance.disputes.${outcome}.action`)}
              requiresNetwork
              onPress={() => onDecide({ ...dispute, outcome })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

function ResolutionSheet({
  sheet,
  dispute: { id, outcome, price, buyer, payee },
}) {
  const { t } = useTranslation();
  const resolveDispute = useResolveDispute();
  return (
    <NoteSheet
      sheet={sheet}
      title={t(`finance.disputes.${outcome}.title`)}
      consequence={t(`finance.disputes.${outcome}.consequence`, {
        amount: formatMoney(price.amountMinor, price.currency),
        buyerName: buyer.name,
        payeeName: payee.name,
      })}
      label={t('finance.reason')}
      isMultiline
      submitLabel={t('finance.disputes.submit')}
      successMessage={t('finance.disputes.done')}
      onSubmit={note => resolveDispute.mutateAsync({ id, outcome, note })}
    />
  );
}

export function DisputesScreen() {
  const { t } = useTranslation();
  const query = useOpenDisputes();
  const { sheet, item, openSheet } = useItemSheet();
  return (
    <Screen
      header={<Header title={t('finance.disputes.title')} />}
      query={query}
    >
      <PagedList
        query={query}
        skeleton={<QueueSkeleton />}
        renderItem={dispute => (
          <OpenDisputeCard dispute={dispute} onDecide={openSheet} />
        )}
        emptyState={
          <EmptyQueue
            icon="scale-balance"
            title={t('finance.disputes.emptyTitle')}
            message={t('finance.disputes.emptyMessage')}
          />
        }
      />
      {item ? (
        <ResolutionSheet
          key={item.id + item.outcome}
          sheet={sheet}
          dispute={item}
        />
      ) : null}
    </Screen>
  );
}
