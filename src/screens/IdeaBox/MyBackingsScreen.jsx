import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useOwnBackings } from '../../api/pitches';
import {
  Button,
  Card,
  EmptyState,
  Header,
  PagedList,
  Screen,
} from '../../components';
import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { BackingAmount, UnavailablePitchNotice } from './BackingSummary';
import { PitchSummary } from './PitchCard';
import { PitchListSkeleton } from './PitchSkeletons';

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
