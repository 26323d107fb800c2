import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTalentSearch } from '../../api/hiring';
import {
  Button,
  ChipBar,
  CountryChip,
  EmptyState,
  Header,
  NoResults,
  PagedList,
  Screen,
  SearchField,
  SelectChip,
  useSearchText,
} from '../../components';
import { Toolbar } from '../../components/layout/Toolbar';
import { HIRING_ROUTES } from '../../utils/routes/jobs';
import { listTrackOptions } from '../Assessments/tracks';
import { EmployerGate } from './EmployerGate';
import { TalentCard } from './TalentCard';

const MINIMUM_SCORES = [70, 80, 90];

function TalentFilters({ filters, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipBar>
      <SelectChip
        label={t('talent.track')}
        anyLabel={t('talent.anyTrack')}
        options={listTrackOptions()}
        value={filters.track}
        onChange={track => onChange({ ...filters, track })}
      />
      <SelectChip
        label={t('talent.minScore')}
        anyLabel={t('talent.anyScore')}
        options={MINIMUM_SCORES.map(score => ({
          value: score,
          label: t('talent.scoreOrMore', { score }),
        }))}
        value={filters.minScore}
        onChange={minScore => onChange({ ...filters, minScore })}
      />
      <CountryChip
        value={filters.country}
        onChange={country => onChange({ ...filters, country })}
      />
    </ChipBar>
  );
}

function EmptyTalentPool() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-search-outline"
      title={t('talent.empty.title')}
      message={t('talent.empty.message')}
      action={
        <Button
          label={t('hiring.postRole')}
          requiresNetwork
          onPress={() => navigation.navigate(HIRING_ROUTES.jobEditor)}
        />
      }
    />
  );
}

function TalentSearch() {
  const { t } = useTranslation();
  const { text, setText, searchQuery } = useSearchText();
  const [filters, setFilters] = useState({});
  const params = { ...filters, q: searchQuery };
  const query = useTalentSearch(params);

  function handleClear() {
    setText('');
    setFilters({});
  }

  return (
    <Screen header={<Header title={t('talent.title')} />} query={query}>
      <Toolbar>
        <SearchField
          placeholder={t('talent.searchPlaceholder')}
          value={text}
          onChangeText={setText}
        />
      </Toolbar>
      <TalentFilters filters={filters} onChange={setFilters} />
      <PagedList
        query={query}
        renderItem={member => <TalentCard member={member} />}
        emptyState={
          Object.values(params).some(Boolean) ? (
            <NoResults onClear={handleClear} />
          ) : (
            <EmptyTalentPool />
          )
        }
      />
    </Screen>
  );
}

export function TalentSearchScreen() {
  return (
    <EmployerGate>
      <TalentSearch />
    </EmployerGate>
  );
}
