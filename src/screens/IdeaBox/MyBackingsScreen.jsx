import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useOwnBackings } from '../../api/pitches';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Header,
  PagedList,
  Row,
  Screen,
  Text,
} from '../../components';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { formatMoney } from '../../utils/money';
import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { PitchSummary } from './PitchCard';
import { PitchListSkeleton } from './PitchSkeletons';
import { BackingStatusTag } from './StatusTags';
import { UnavailablePitchNotice } from './UnavailablePitchNotice';

function BackingAmount({ backing }) {
  const { t } = useTranslation();
  const amount = formatMoney(backing.amountMinor, backing.currency);
  const { charge } = backing;
  const chargeText =
    charge.currency !== backing.currency &&
    t('backings.charge', {
      amount: formatMoney(charge.amountMinor, charge.currency),
    });
  return (
    <Row>
      <Column flex={1}>
        <Text variant="bodyStrong">{t('backings.amount', { amount })}</Text>
        <Text variant="secondary">
          {joinDetails(formatDay(backing.createdAt), chargeText)}
        </Text>
      </Column>
      <BackingStatusTag status={backing.status} />
    </Row>
  );
}

function BackingCard({ backing }) {
  const navigation = useNavigation();
  return (
    <Card
      padding={12}
      onPress={() =>
        navigation.navigate(PITCH_ROUTES.backing, { backingId: backing.id })
      }
    >
      {backing.pitch ? (
        <PitchSummary pitch={backing.pitch} />
      ) : (
        <UnavailablePitchNotice />
      )}
      <Divider bold />
      <BackingAmount backing={backing} />
    </Card>
  );
}

export function MyBackingsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useOwnBackings();
  const emptyState = (
    <EmptyState
      icon="hand-heart-outline"
      title={t('backings.empty.title')}
      message={t('backings.empty.message')}
      action={
        <Button
          label={t('backings.empty.action')}
          onPress={() => navigation.popTo(PITCH_ROUTES.ideaBox)}
        />
      }
    />
  );
  return (
    <Screen header={<Header title={t('backings.title')} />} query={query}>
      <PagedList
        query={query}
        renderItem={backing => <BackingCard backing={backing} />}
        skeleton={<PitchListSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
