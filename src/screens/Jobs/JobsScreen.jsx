import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobs } from '../../api/jobs';
import {
  Button,
  EmptyState,
  NoResults,
  PagedList,
  Row,
  Screen,
  SearchField,
  TabHeader,
  useSearchText,
} from '../../components';
import { Toolbar } from '../../components/layout/Toolbar';
import { Shortcut } from '../../components/controls/Shortcut';
import { ASSESSMENT_ROUTES } from '../../utils/routes/assessments';
import { HIRING_ROUTES, JOB_ROUTES } from '../../utils/routes/jobs';
import { JobCard } from './JobCard';
import { JobFilterButton, JobFilterChips } from './JobFilters';

export function JobsScreen({ navigation }) {
  const { t } = useTranslation();
  const { text, setText, searchQuery } = useSearchText();
  const [filters, setFilters] = useState({});
  const query = useJobs({ ...filters, q: searchQuery });
  const filterCount = [searchQuery, ...Object.values(filters)].filter(
    Boolean,
  ).length;

  function handleClear() {
    setText('');
    setFilters({});
  }

  function renderEmptyState() {
    if (filterCount === 0) {
      const action = (
        <Button
          label={t('hiring.postRole')}
          onPress={() => navigation.navigate(HIRING_ROUTES.jobEditor)}
        />
      );
      return (
        <EmptyState
          icon="briefcase-outline"
          title={t('jobs.empty.title')}
          message={t('jobs.empty.message')}
          action={action}
        />
      );
    }
    if (filterCount === 1 && filters.saved) {
      const action = <Button label={t('jobs.browse')} onPress={handleClear} />;
      return (
        <EmptyState
          icon="bookmark-outline"
          title={t('jobs.noSaved.title')}
          message={t('jobs.noSaved.message')}
          action={action}
        />
      );
    }
    return <NoResults onClear={handleClear} />;
  }

  return (
    <Screen header={<TabHeader title={t('tabs.jobs')} />} query={query}>
      <Toolbar>
        <Row>
          <SearchField
            flex={1}
            placeholder={t('jobs.searchPlaceholder')}
            value={text}
            onChangeText={setText}
          />
          <JobFilterButton filters={filters} onChange={setFilters} />
        </Row>
        <Row canWrap>
          <Shortcut
            icon="clipboard-check-outline"
            label={t('jobs.applicationsShortcut')}
            onPress={() => navigation.navigate(JOB_ROUTES.applications)}
          />
          <Shortcut
            icon="medal-outline"
            label={t('assessments.title')}
            onPress={() => navigation.navigate(ASSESSMENT_ROUTES.list)}
          />
          <Shortcut
            icon="account-search-outline"
            label={t('jobs.hireShortcut')}
            onPress={() => navigation.navigate(HIRING_ROUTES.myRoles)}
          />
        </Row>
      </Toolbar>
      <JobFilterChips filters={filters} onChange={setFilters} />
      <PagedList
        query={query}
        renderItem={job => <JobCard job={job} />}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
