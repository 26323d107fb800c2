import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconCircle, Row, SectionedList, Text } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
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
  const { colors } = useTheme();
  const knownAction = action in ACTION_ICONS ? action : 'other';
  const subject = joinDetails(
    targetType && describeKind(t, targetType).label,
    member?.name,
  );
  return (
    <Row gap={12} align="flex-start" style={styles.row}>
      <IconCircle {...ACTION_ICONS[knownAction]} />
      <Column flex={1} gap={6}>
        <Column>
          <Text variant="bodyStrong">
            {t(`moderation.actions.${knownAction}`)}
          </Text>
          {subject ? <Text>{subject}</Text> : null}
        </Column>
        {reason ? (
          <Text
            selectable
            variant="secondary"
            color="text"
            style={[styles.reason, { backgroundColor: colors.surfaceVariant }]}
          >
            {reason}
          </Text>
        ) : null}
        <Text variant="secondary">
          {joinDetails(
            t('moderation.log.actor', { name: actor.name }),
            formatTime(createdAt),
          )}
        </Text>
      </Column>
    </Row>
  );
}

/** A SectionedList of staff actions, by day. */
export function StaffActionList(props) {
  return (
    <SectionedList
      getSectionTitle={entry => formatDay(entry.createdAt)}
      renderRow={entry => <StaffActionRow entry={entry} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 12 },
  reason: {
    paddingVertical: 8,
    paddingHorizontal: 10,
    borderRadius: 8,
    overflow: 'hidden',
  },
});
