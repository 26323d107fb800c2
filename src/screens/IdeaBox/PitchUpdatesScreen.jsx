import { useTranslation } from 'react-i18next';
import { usePitchUpdates } from '../../api/pitches';
import {
  Button,
  EmptyState,
  Header,
  PagedList,
  Screen,
} from '../../components';
import { AuthoredCardListSkeleton } from '../../components/states/Skeleton';
import { PitchUpdateCard } from './PitchUpdateCard';

export function PitchUpdatesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = usePitchUpdates(route.params.pitchId);
  const header = (
    <Header
      title={t('pitches.updates.title')}
      subtitle={query.firstPage?.pitchTitle}
    />
  );
  return (
    <Screen header={header} query={query}>
      <PagedList
        query={query}
        skeleton={<AuthoredCardListSkeleton />}
        renderItem={update => <PitchUpdateCard update={update} />}
        emptyState={
          <EmptyState
            icon="bullhorn-outline"
            title={t('pitches.updates.emptyTitle')}
            message={t('pitches.updates.emptyMessage')}
            action={
              <Button
                label={t('pitches.viewPitch')}
                onPress={() => navigation.goBack()}
              />
            }
          />
        }
      />
    </Screen>
  );
}
