import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnPitches } from '../../api/pitches';
import {
  ActionBar,
  Button,
  EmptyState,
  Header,
  ListGroup,
  PagedList,
  Screen,
  Touchable,
} from '../../components';
import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { FounderButtons } from './FounderButtons';
import { FounderGate } from './FounderGate';
import { PitchSummary } from './PitchCard';
import { PitchListSkeleton } from './PitchSkeletons';

function OwnPitchCard({ pitch }) {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <Touchable
        onPress={() =>
          navigation.navigate(PITCH_ROUTES.detail, { pitchId: pitch.id })
        }
        style={styles.summary}
      >
        <PitchSummary pitch={pitch} />
      </Touchable>
      <FounderButtons key={pitch.id} pitch={pitch} isCompact />
    </ListGroup>
  );
}

function OwnPitchList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnPitches();
  const footer = (
    <ActionBar>
      <Button
        icon="plus"
        label={t('pitches.newPitch')}
        requiresNetwork
        onPress={() => navigation.navigate(PITCH_ROUTES.editor)}
      />
    </ActionBar>
  );
  return (
    <Screen
      header={<Header title={t('pitches.myPitches')} />}
      query={query}
      footer={footer}
    >
      <PagedList
        query={query}
        renderItem={pitch => <OwnPitchCard pitch={pitch} />}
        skeleton={<PitchListSkeleton />}
        emptyState={
          <EmptyState
            icon="lightbulb-on-outline"
            title={t('pitches.emptyOwn.title')}
            message={t('pitches.emptyOwn.message')}
          />
        }
      />
    </Screen>
  );
}

export function MyPitchesScreen() {
  return (
    <FounderGate>
      <OwnPitchList />
    </FounderGate>
  );
}

const styles = StyleSheet.create({ summary: { padding: 12 } });
