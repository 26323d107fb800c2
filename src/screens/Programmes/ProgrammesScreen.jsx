import { PROGRAMME_KINDS } from '@dandali/common/programmes.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { useProgrammes } from '../../api/programmes';
import {
  Button,
  ChipBar,
  EmptyState,
  Header,
  NoResults,
  PagedList,
  Row,
  Screen,
  SearchField,
  SelectChip,
  ToggleChip,
  useSearchText,
} from '../../components';
import { Toolbar } from '../../components/layout/Toolbar';
import { Shortcut } from '../../components/controls/Shortcut';
import { JOB_ROUTES } from '../../utils/routes/jobs';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { ProgrammeCard } from './ProgrammeCard';

const DEADLINE_DAY_COUNTS = [7, 30, 90];

function ProgrammeFilters({ filters, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipBar>
      <ToggleChip
        label={t('programmes.verified')}
        value={filters.verified}
        onChange={isSelected =>
          onChange({ ...filters, verified: isSelected || undefined })
        }
      />
      <SelectChip
        label={t('programmes.kind')}
        anyLabel={t('programmes.filters.anyKind')}
        options={PROGRAMME_KINDS.map(value => ({
          value,
          label: t(`programmes.kinds.${value}`),
        }))}
        value={filters.kind}
        onChange={kind => onChange({ ...filters, kind })}
      />
      <SelectChip
        label={t('programmes.deadline.label')}
        anyLabel={t('programmes.filters.anyDeadline')}
        options={DEADLINE_DAY_COUNTS.map(days => ({
          value: days,
          label: t('programmes.filters.withinDays', { days }),
        }))}
        value={filters.closingWithinDays}
        onChange={closingWithinDays =>
          onChange({ ...filters, closingWithinDays })
        }
      />
    </ChipBar>
  );
}

export function ProgrammesScreen({ navigation }) {
  const { t } = useTranslation();
  const isProvider = useAccount().data?.roles.includes('provider');
  const { text, setText, searchQuery } = useSearchText();
  const [filters, setFilters] = useState({});
  const params = { ...filters, q: searchQuery };
  const query = useProgrammes(params);

  function openOwnProgrammes() {
    navigation.navigate(PROGRAMME_ROUTES.myProgrammes);
  }

  function handleClear() {
    setText('');
    setFilters({});
  }

  const emptyState = Object.values(params).some(Boolean) ? (
    <NoResults onClear={handleClear} />
  ) : (
    <EmptyState
      icon="school-outline"
      title={t('programmes.empty.title')}
      message={t('programmes.empty.message')}
      action={
        <Button
          label={t('programmes.provider.post')}
          onPress={openOwnProgrammes}
        />
      }
    />
  );
  return (
    <Screen header={<Header title={t('programmes.title')} />} query={query}>
      <Toolbar>
        <SearchField
          placeholder={t('programmes.searchPlaceholder')}
          value={text}
          onChangeText={setText}
        />
        <Row canWrap>
          <Shortcut
            icon="clipboard-check-outline"
            label={t('jobs.applicationsShortcut')}
            onPress={() =>
              navigation.navigate(JOB_ROUTES.applications, {
                kind: 'programme',
              })
            }
          />
          <Shortcut
            icon="hand-heart-outline"
            label={
              isProvider
                ? t('programmes.provider.title')
                : t('programmes.provider.shortcut')
            }
            onPress={openOwnProgrammes}
          />
        </Row>
      </Toolbar>
      <ProgrammeFilters filters={filters} onChange={setFilters} />
      <PagedList
        query={query}
        renderItem={programme => <ProgrammeCard programme={programme} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
