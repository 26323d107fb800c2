import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, Row, Text } from '../../components';
import { PriceEstimate } from '../../components/money/PriceEstimate';
import { formatMoney } from '../../utils/money';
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

export function FundingCard({ pitch }) {
  const { t } = useTranslation();
  const { currency, status } = pitch;
  const reachedMinor = getReachedMinor(pitch);
  const isClosed = status === 'closed';
  return (
    <Card>
      <Column>
        <Row justify="space-between">
          <Text variant="title" color={isClosed ? 'textSecondary' : 'success'}>
            {formatMoney(reachedMinor, currency)}
          </Text>
          <PitchStatusTag status={status} />
        </Row>
        <Row justify="space-between" canWrap>
          <Text variant="secondary">
            {t('pitches.raisedOfGoal', {
              goal: formatMoney(pitch.goalMinor, currency),
            })}
          </Text>
          <PriceEstimate amountMinor={reachedMinor} currency={currency} />
        </Row>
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
