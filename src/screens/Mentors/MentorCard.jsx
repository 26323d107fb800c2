import { isFreeSession } from '@dandali/common/mentors.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card, CoinAmount, Column, Row, Text } from '../../components';
import { formatMoney } from '../../utils/money';
import { MENTOR_ROUTES } from '../../utils/routes/mentors';
import { formatSessionStart } from '../../utils/sessionTimes';
import { MentorSummary } from './MentorSummary';

export function MentorPrice({ mentor }) {
  const { t } = useTranslation();
  if (isFreeSession(mentor)) {
    return (
      <Text variant="heading" color="success">
        {t('mentors.free')}
      </Text>
    );
  }
  if (mentor.priceCoins > 0) {
    return <CoinAmount coins={mentor.priceCoins} />;
  }
  return (
    <Text variant="heading">
      {formatMoney(mentor.priceMinor, mentor.currency)}
    </Text>
  );
}

export function NextSlot({ mentor }) {
  const { t } = useTranslation();
  return (
    <Column flex={1}>
      <Text variant="secondary">{t('mentors.nextSlot')}</Text>
      <Text variant="bodyStrong">
        {mentor.nextSlotAt
          ? formatSessionStart(mentor.nextSlotAt)
          : t('mentors.noSlots')}
      </Text>
    </Column>
  );
}

export const MentorCard = memo(function MentorCard({ mentor }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate(MENTOR_ROUTES.detail, { mentorId: mentor.id })
      }
    >
      <MentorSummary mentor={mentor} />
      <Divider bold />
      <Row>
        <NextSlot mentor={mentor} />
        <MentorPrice mentor={mentor} />
      </Row>
    </Card>
  );
});
