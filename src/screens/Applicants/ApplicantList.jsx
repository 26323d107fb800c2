import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplicants } from '../../api/applicants';
import {
  Button,
  EmptyState,
  Header,
  NoResults,
  PagedList,
  Screen,
} from '../../components';
import { AuthoredCardListSkeleton } from '../../components/states/Skeleton';
import { ApplicantCard } from './ApplicantCard';
import { ApplicantFilters } from './ApplicantFilters';
import { BulkDecisionBar } from './BulkDecisionBar';
import { useSelection } from './useSelection';

function SelectionButton({ selection, applicationIds }) {
  const { t } = useTranslation();
  function renderButton(label, ids) {
    return (
      <Button
        variant="text"
        isCompact
        label={label}
        onPress={() => selection.selectIds(ids)}
      />
    );
  }
  if (applicationIds.length === 0) {
    return null;
  }
  if (!selection.isActive) {
    return renderButton(t('applicants.select'), []);
  }
  if (selection.ids.length < applicationIds.length) {
    return renderButton(t('applicants.selectAll'), applicationIds);
  }
  return renderButton(t('applicants.selectNone'), []);
}

/** The screen that lists the applicants to the job or programme with `parentId`. */
export function ApplicantList({ workflow, parentId, emptyAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useSelection();
  const [filters, setFilters] = useState({});
  const query = useApplicants(workflow.resource, parentId, filters);
  const { title, counts, applicationIds = [] } = query.firstPage ?? {};

  function handleFiltersChange(nextFilters) {
    // A decision must never reach an applicant whom the new filters hide.
    selection.endSelection();
    setFilters(nextFilters);
  }

  function renderItem(application) {
    const applicationId = application.id;
    return (
      <ApplicantCard
        application={application}
        isSelecting={selection.isActive}
        isSelected={selection.ids.includes(applicationId)}
        onLongPress={() => selection.toggleId(applicationId)}
        onPress={() =>
          selection.isActive
            ? selection.toggleId(applicationId)
            : navigation.navigate(workflow.applicantRoute, {
                applicationId,
                applicationIds,
              })
        }
      />
    );
  }

  const header = (
    <Header
      title={
        selection.isActive
          ? t('applicants.selectedCount', { count: selection.ids.length })
          : t('applicants.title')
      }
      subtitle={title}
      actions={
        <SelectionButton
          selection={selection}
          applicationIds={applicationIds}
        />
      }
    />
  );
  const emptyState =
    filters.status || filters.track ? (
      <NoResults onClear={() => handleFiltersChange({})} />
    ) : (
      <EmptyState
        icon="account-multiple-outline"
        title={t('applicants.empty.title')}
        message={t('applicants.empty.message')}
        action={emptyAction}
      />
    );
  return (
    <Screen
      header={header}
      query={query}
      footer={
        selection.isActive ? (
          <BulkDecisionBar workflow={workflow} selection={selection} />
        ) : null
      }
    >
      <ApplicantFilters
        workflow={workflow}
        counts={counts}
        filters={filters}
        onChange={handleFiltersChange}
      />
      <PagedList
        query={query}
        skeleton={<AuthoredCardListSkeleton />}
        renderItem={renderItem}
        emptyState={emptyState}
      />
    </Screen>
  );
}
