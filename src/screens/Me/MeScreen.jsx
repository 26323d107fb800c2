import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import {
  DetailScreen,
  Hero,
  Icon,
  ListGroup,
  ListRow,
  RowListSkeleton,
  Section,
  SkeletonBlock,
  TabHeader,
  Touchable,
} from '../../components';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { AUTH_ROUTES } from '../../utils/routes/auth';
import { HIRING_ROUTES, JOB_ROUTES } from '../../utils/routes/jobs';
import { HeroIdentity } from '../Profile/HeroIdentity';
import { SignOutRow } from './SignOutRow';

export function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useAccount();

  function renderContent(account) {
    const isEmployer = account.roles.includes('employer');
    return (
      <>
        <Touchable
          aria-label={t('me.viewProfile')}
          onPress={() =>
            navigation.navigate(ACCOUNT_ROUTES.profile, { userId: account.id })
          }
        >
          <Hero>
            <HeroIdentity
              member={account}
              trailing={<Icon name="chevron-right" color="onHero" />}
            />
          </Hero>
        </Touchable>
        <Section title={t('me.work')}>
          <ListGroup>
            <ListRow
              icon="clipboard-check-outline"
              title={t('applications.title')}
              subtitle={t('me.applicationsHint')}
              onPress={() => navigation.navigate(JOB_ROUTES.applications)}
            />
            <ListRow
              icon="account-search-outline"
              title={isEmployer ? t('hiring.myRoles') : t('me.hire')}
              subtitle={t('me.hireHint')}
              onPress={() => navigation.navigate(HIRING_ROUTES.myRoles)}
            />
          </ListGroup>
        </Section>
        <Section title={t('me.account')}>
          <ListGroup>
            <ListRow
              icon="file-document-outline"
              title={t('legal.terms.title')}
              onPress={() =>
                navigation.navigate(AUTH_ROUTES.legal, {
                  documentName: 'terms',
                })
              }
            />
            <ListRow
              icon="shield-lock-outline"
              title={t('legal.privacy.title')}
              onPress={() =>
                navigation.navigate(AUTH_ROUTES.legal, {
                  documentName: 'privacy',
                })
              }
            />
            <SignOutRow account={account} />
          </ListGroup>
        </Section>
      </>
    );
  }

  return (
    <DetailScreen
      query={query}
      header={<TabHeader title={t('tabs.me')} />}
      skeleton={
        <RowListSkeleton>
          <SkeletonBlock height={96} />
        </RowListSkeleton>
      }
      renderContent={renderContent}
    />
  );
}
