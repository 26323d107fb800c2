import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplications } from '../../api/applications';
import {
  Button,
  Card,
  ChipTabs,
  EmptyState,
  Header,
  PagedList,
  Screen,
} from '../../components';
import { openTab } from '../../utils/navigation';
import { JOB_ROUTES } from '../../utils/routes/jobs';
import { TAB_ROUTES } from '../../utils/routes/tabs';
import { ApplicationSummary } from './ApplicationSummary';

const GROUPS = ['all', 'active', 'closed'];

export function ApplicationsScreen({ navigation }) {
  const { t } = useTranslation();
  const [group, setGroup] = useState('all');
  const query = useApplications(group);
  const options = GROUPS.map(value => ({
    value,
    label: t(`applications.groups.${value}`),
    count: query.firstPage?.counts[value],
  }));
  return (
    <Screen header={<Header title={t('applications.title')} />} query={query}>
      <ChipTabs options={options} value={group} onChange={setGroup} />
      <PagedList
        query={query}
        renderItem={application => (
          <Card
            gap={14}
            onPress={() =>
              navigation.navigate(JOB_ROUTES.application, {
                applicationId: application.id,
              })
            }
          >
            <ApplicationSummary application={application} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            title={t(`applications.emptyTitles.${group}`)}
            message={t('applications.emptyMessage')}
            action={
              <Button
                label={t('jobs.browse')}
                onPress={() => openTab(TAB_ROUTES.jobs)}
              />
            }
          />
        }
      />
    </Screen>
  );
}
