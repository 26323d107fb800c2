import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnApplications } from '../../api/applicants';
import {
  Button,
  ChipTabs,
  EmptyState,
  Header,
  PagedList,
  Screen,
  SegmentedControl,
} from '../../components';
import { Toolbar } from '../../components/layout/Toolbar';
import { openTab } from '../../utils/navigation';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { TAB_ROUTES } from '../../utils/routes/tabs';
import { ApplicationCard } from '../Applicants/ApplicationCard';
import { ApplicationListSkeleton } from '../Applicants/ApplicationSkeletons';
import { JOB_WORKFLOW, PROGRAMME_WORKFLOW } from '../Applicants/workflows';

const GROUPS = ['all', 'active', 'closed'];
const WORKFLOWS_BY_KIND = { job: JOB_WORKFLOW, programme: PROGRAMME_WORKFLOW };

function NoApplications({ kind, group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action =
    kind === 'job' ? (
      <Button
        label={t('jobs.browse')}
        onPress={() => openTab(TAB_ROUTES.jobs)}
      />
    ) : (
      <Button
        label={t('programmes.browse')}
        onPress={() => navigation.navigate(PROGRAMME_ROUTES.list)}
      />
    );
  return (
    <EmptyState
      icon="clipboard-check-outline"
      title={t(`applications.emptyTitles.${group}`)}
      message={t(`applications.emptyMessages.${kind}`)}
      action={action}
    />
  );
}

export function ApplicationsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [group, setGroup] = useState('all');
  const kind = route.params?.kind ?? 'job';
  const workflow = WORKFLOWS_BY_KIND[kind];
  const query = useOwnApplications(workflow.resource, group);
  const kindOptions = Object.keys(WORKFLOWS_BY_KIND).map(value => ({
    value,
    label: t(`applications.kinds.${value}`),
  }));
  const groupOptions = GROUPS.map(value => ({
    value,
    label: t(`applications.groups.${value}`),
    count: query.firstPage?.counts[value],
  }));
  return (
    <Screen header={<Header title={t('applications.title')} />} query={query}>
      <Toolbar>
        <SegmentedControl
          options={kindOptions}
          value={kind}
          onChange={value => navigation.setParams({ kind: value })}
        />
      </Toolbar>
      <ChipTabs options={groupOptions} value={group} onChange={setGroup} />
      <PagedList
        query={query}
        skeleton={<ApplicationListSkeleton />}
        renderItem={application => (
          <ApplicationCard
            workflow={workflow}
            application={application}
            onPress={() =>
              navigation.navigate(workflow.applicationRoute, {
                applicationId: application.id,
              })
            }
          />
        )}
        emptyState={<NoApplications kind={kind} group={group} />}
      />
    </Screen>
  );
}
