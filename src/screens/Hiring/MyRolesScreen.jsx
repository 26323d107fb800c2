import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOwnJobs } from '../../api/hiring';
import {
  ActionBar,
  Button,
  EmptyState,
  Header,
  PagedList,
  Screen,
} from '../../components';
import { HIRING_ROUTES } from '../../utils/routes/jobs';
import { CompanyHero } from './CompanyHero';
import { EmployerGate } from './EmployerGate';
import { OwnJobCard } from './OwnJobCard';

function OwnJobList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnJobs();
  const company = query.firstPage?.company;
  const footer = (
    <ActionBar>
      <Button
        icon="plus"
        label={t('hiring.postRole')}
        requiresNetwork
        onPress={() => navigation.navigate(HIRING_ROUTES.jobEditor)}
      />
    </ActionBar>
  );
  return (
    <Screen
      header={<Header title={t('hiring.myRoles')} />}
      query={query}
      footer={footer}
    >
      <PagedList
        query={query}
        header={company && <CompanyHero company={company} />}
        renderItem={job => <OwnJobCard job={job} />}
        emptyState={
          <EmptyState
            icon="briefcase-plus-outline"
            title={t('hiring.empty.title')}
            message={t('hiring.empty.message')}
          />
        }
      />
    </Screen>
  );
}

export function MyRolesScreen() {
  return (
    <EmployerGate>
      <OwnJobList />
    </EmployerGate>
  );
}
