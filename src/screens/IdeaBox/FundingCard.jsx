import { useTranslation } from 'react-i18next';
import { usePricing } from '../../api/pricing';
import { Card, Column, Icon, Row, Text } from '../../components';
import { formatEstimate, formatMoney } from '../../utils/money';
import { GoalBar } from './GoalBar';
import {
  formatTimeLeft,
  getGoalPercentage,
  getReachedMinor,
} from './pitchLabels';
import { PitchStatusTag } from './StatusTags';

function Figure({ icon, label }) {
  return (
    <Row gap={4}>
      <Icon name={icon} size={17} />
      <Text variant="secondaryStrong">{label}</Text>
    </Row>
  );
}

/** "raised of $5,000", followed by an estimate if the member has another currency. */
function useGoalText({ goalMinor, currency }) {
  const { t } = useTranslation();
  const estimate = usePricing().estimatePrice({
    amountMinor: goalMinor,
    currency,
  });
  const goal = formatMoney(goalMinor, currency);
  if (!estimate || estimate.currency === currency) {
    return t('pitches.raisedOfGoal', { goal });
  }
  return t('pitches.raisedOfGoalWithEstimate', {
    goal,
    estimate: formatEstimate(estimate.amountMinor, estimate.currency),
  });
}

export function FundingCard({ pitch }) {
  const { t } = useTranslation();
  const { currency, status } = pitch;
  const goalText = useGoalText(pitch);
  const isClosed = status === 'closed';
  return (
    <Card>
      <Column>
        <Row justify="space-between">
          <Text variant="title" color={isClosed ? 'textSecondary' : 'success'}>
            {formatMoney(getReachedMinor(pitch), currency)}
          </Text>
          <PitchStatusTag status={status} />
        </Row>
        <Text variant="secondary">{goalText}</Text>
      </Column>
      <GoalBar pitch={pitch} />
      <Row justify="space-between" canWrap>
        <Figure
          icon="flag-checkered"
          label={t('pitches.percentage', {
            percentage: getGoalPercentage(pitch),
          })}
        />
        {isClosed ? null : (
          <Figure
            icon="account-heart-outline"
            label={t('pitches.backerCount', { count: pitch.backerCount })}
          />
        )}
        <Figure icon="clock-outline" label={formatTimeLeft(t, pitch)} />
      </Row>
    </Card>
  );
}
