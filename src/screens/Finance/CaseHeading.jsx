import { useTranslation } from 'react-i18next';
import { Column, IconCircle, Row, Text } from '../../components';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { formatMoney } from '../../utils/money';
import { PURCHASE_ICONS } from '../../utils/purchases';

/** The amount and purchase at the top of a dispute or a failed refund. */
export function CaseHeading({ item: { type, title, createdAt }, money }) {
  const { t } = useTranslation();
  return (
    <Row gap={12}>
      <IconCircle name={PURCHASE_ICONS[type]} size={44} />
      <Column flex={1}>
        <Text variant="header">
          {formatMoney(money.amountMinor, money.currency)}
        </Text>
        <Text variant="secondary">
          {joinDetails(
            title ?? t(`purchase.types.${type}`),
            formatElapsedTime(createdAt),
          )}
        </Text>
      </Column>
    </Row>
  );
}
