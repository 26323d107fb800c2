import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  GroupedItem,
  IconCircle,
  PagedList,
  Row,
  RowListSkeleton,
  Text,
} from '../../components';
import { formatDay, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { describeKind } from './moderationLabels';

const ACTION_ICONS = {
  content_removed: { name: 'close-circle-outline', tone: 'error' },
  reports_dismissed: { name: 'check-circle-outline', tone: 'success' },
  member_suspended: { name: 'account-lock-outline', tone: 'error' },
  member_reinstated: { name: 'account-check-outline', tone: 'success' },
  programme_verified: { name: 'check-decagram-outline', tone: 'success' },
  verification_declined: { name: 'alert-decagram-outline', tone: 'warning' },
  withdrawal_approved: { name: 'bank-outline', tone: 'primary' },
  withdrawal_paid: { name: 'bank-check', tone: 'success' },
  withdrawal_rejected: { name: 'bank-remove', tone: 'error' },
  dispute_refunded: { name: 'scale-balance', tone: 'primary' },
  dispute_released: { name: 'scale-balance', tone: 'primary' },
  refund_retried: { name: 'cash-refund', tone: 'primary' },
  refund_recorded: { name: 'cash-refund', tone: 'success' },
  exchange_rate_updated: { name: 'swap-horizontal', tone: 'primary' },
  room_created: { name: 'forum-outline', tone: 'primary' },
  room_updated: { name: 'forum-outline', tone: 'primary' },
  other: { name: 'shield-account-outline', tone: 'neutral' },
};

function StaffActionRow({
  entry: { action, targetType, reason, actor, member, createdAt },
}) {
  const { t } = useTranslation();
  const knownAction = action in ACTION_ICONS ? action : 'other';
  const subject = joinDetails(
    targetType && describeKind(t, targetType).label,
    member?.name,
  );
  return (
    <Row gap={12} align="flex-start" style={styles.row}>
      <IconCircle {...ACTION_ICONS[knownAction]} />
      <Column flex={1} gap={4}>
        <Column>
          <Text variant="bodyStrong">
            {t(`moderation.actions.${knownAction}`)}
          </Text>
          {subject ? <Text variant="secondary">{subject}</Text> : null}
        </Column>
        {reason ? <Text selectable>{reason}</Text> : null}
        <Text variant="secondary">
          {joinDetails(
            t('moderation.log.actor', { name: actor.name }),
            `${formatDay(createdAt)}, ${formatTime(createdAt)}`,
          )}
        </Text>
      </Column>
    </Row>
  );
}

/** A PagedList of staff actions. */
export function StaffActionList(props) {
  return (
    <PagedList
      gap={0}
      skeleton={<RowListSkeleton />}
      renderItem={(entry, position) => (
        <GroupedItem {...position}>
          <StaffActionRow entry={entry} />
        </GroupedItem>
      )}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 12 },
});
