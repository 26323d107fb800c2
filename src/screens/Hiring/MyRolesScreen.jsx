import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOwnJobs } from '../../api/hiring';
import {
  ActionBar,
  Button,
  CompanyLogo,
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  PagedList,
  RoleGate,
  Screen,
} from '../../components';
import { HIRING_ROUTES } from '../../utils/routes/jobs';
import { OwnJobCard } from './OwnJobCard';

function OwnJobList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnJobs();
  const company = query.firstPage?.company;
  const companyRow = company && (
    <ListGroup>
      <ListRow
        leading={<CompanyLogo name={company.name} url={company.logoUrl} />}
        title={company.name}
        subtitle={t('hiring.company.edit')}
        onPress={() => navigation.navigate(HIRING_ROUTES.companyEditor)}
      />
    </ListGroup>
  );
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
        header={companyRow}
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
  const { t } = useTranslation();
  return (
    <RoleGate
      roleName="employer"
      icon="account-search-outline"
      title={t('hiring.intro.title')}
      message={t('hiring.intro.message')}
      actionLabel={t('hiring.intro.action')}
    >
      <OwnJobList />
    </RoleGate>
  );
}
