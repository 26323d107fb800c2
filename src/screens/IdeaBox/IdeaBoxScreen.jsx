import { PITCH_VIEWS } from '@dandali/common/pitches.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePitches } from '../../api/pitches';
import {
  Button,
  ChipTabs,
  Column,
  EmptyState,
  Header,
  Hero,
  IconButton,
  NoResults,
  PagedList,
  Row,
  Screen,
  SearchField,
  Text,
  useSearchText,
} from '../../components';
import { Toolbar } from '../../components/layout/Toolbar';
import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { PitchCard } from './PitchCard';
import { PitchListSkeleton } from './PitchSkeletons';

const DEFAULT_VIEW = 'newest';

function IdeaBoxHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Hero>
      <Column gap={2}>
        <Text variant="header" color="onHero">
          {t('pitches.hero.title')}
        </Text>
        <Text variant="secondary" color="onHero">
          {t('pitches.hero.message')}
        </Text>
      </Column>
      <Row>
        <Button
          variant="hero"
          isCompact
          flex={1}
          label={t('pitches.myPitches')}
          onPress={() => navigation.navigate(PITCH_ROUTES.myPitches)}
        />
        <Button
          variant="heroTonal"
          isCompact
          flex={1}
          label={t('backings.title')}
          onPress={() => navigation.navigate(PITCH_ROUTES.myBackings)}
        />
      </Row>
    </Hero>
  );
}

export function IdeaBoxScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { text, setText, searchQuery } = useSearchText();
  const [view, setView] = useState(route.params?.view ?? DEFAULT_VIEW);
  const query = usePitches({ view, q: searchQuery });

  function handleClear() {
    setText('');
    setView(DEFAULT_VIEW);
  }

  const newPitchProps = {
    label: t('pitches.newPitch'),
    requiresNetwork: true,
    onPress: () => navigation.navigate(PITCH_ROUTES.editor),
  };
  const emptyState =
    searchQuery || view !== DEFAULT_VIEW ? (
      <NoResults onClear={handleClear} />
    ) : (
      <EmptyState
        icon="lightbulb-on-outline"
        title={t('pitches.empty.title')}
        message={t('pitches.empty.message')}
        action={<Button {...newPitchProps} />}
      />
    );
  const header = (
    <Header
      title={t('pitches.title')}
      actions={<IconButton icon="plus" {...newPitchProps} />}
    />
  );
  return (
    <Screen header={header} query={query}>
      <Toolbar>
        <SearchField
          placeholder={t('pitches.searchPlaceholder')}
          value={text}
          onChangeText={setText}
        />
      </Toolbar>
      <ChipTabs
        options={PITCH_VIEWS.map(value => ({
          value,
          label: t(`pitches.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      <PagedList
        query={query}
        header={searchQuery ? null : <IdeaBoxHero />}
        renderItem={pitch => <PitchCard pitch={pitch} />}
        skeleton={<PitchListSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
