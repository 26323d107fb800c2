import { useTranslation } from 'react-i18next';
import { Column, Notice, Row, Text } from '../../components';
import { formatDay } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { BackingStatusTag } from './StatusTags';

export function BackingAmount({ backing }) {
  const { t } = useTranslation();
  const amount = formatMoney(backing.amountMinor, backing.currency);
  return (
    <Row>
      <Column flex={1}>
        <Text variant="bodyStrong">{t('backings.amount', { amount })}</Text>
        <Text variant="secondary">{formatDay(backing.createdAt)}</Text>
      </Column>
      <BackingStatusTag status={backing.status} />
    </Row>
  );
}

export function UnavailablePitchNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="eye-off-outline"
      message={t('backings.pitchUnavailable')}
    />
  );
}
