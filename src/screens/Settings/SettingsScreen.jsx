import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import appManifest from '../../../app.json';
import { useAccount } from '../../api/account';
import { Logo } from '../../assets/Logo';
import {
  Column,
  Header,
  Hero,
  ListGroup,
  QueryFallback,
  RouteRow,
  Screen,
  ScrollContent,
  Section,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
} from '../../components';
import { usePreferences } from '../../providers/PreferencesProvider';
import { MEMBER_ROLES } from '../../utils/roles';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { AUTH_ROUTES } from '../../utils/routes/auth';
import { PRIVACY_ROUTES } from '../../utils/routes/privacy';
import { SAFETY_ROUTES } from '../../utils/routes/safety';
import { SETTINGS_ROUTES } from '../../utils/routes/settings';
import { joinDetails } from '../../utils/format';
import { TalentPoolRow } from '../Assessments/TalentPoolSwitch';
import { LanguageRow } from '../Language/LanguageRow';
import { LEGAL_DOCUMENT_ICONS } from '../Legal/documents';
import { HeroIdentity } from '../Profile/HeroIdentity';
import { AppearanceRow } from './AppearanceRow';
import { CurrencyRow } from './CurrencyRow';
import { SignOutEverywhereRow, SignOutRow } from './SignOutRows';

function ProfileHero({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate(ACCOUNT_ROUTES.profileEditor)}
    >
      <Hero>
        <HeroIdentity member={account} subtitle={t('profile.edit')} />
      </Hero>
    </Touchable>
  );
}

function AccountGroup({ account }) {
  const { t } = useTranslation();
  const roleTitles = MEMBER_ROLES.filter(role =>
    account.roles.includes(role.name),
  ).map(role => t(`settings.roles.names.${role.name}`));
  return (
    <>
      <ProfileHero account={account} />
      <ListGroup>
        <RouteRow
          icon="badge-account-horizontal-outline"
          title={t('settings.roles.title')}
          subtitle={joinDetails(...roleTitles) || t('settings.roles.none')}
          route={SETTINGS_ROUTES.roles}
        />
        <CurrencyRow />
      </ListGroup>
    </>
  );
}

function PreferencesSection() {
  const { t } = useTranslation();
  const { isDataSaverOn } = usePreferences();
  return (
    <Section title={t('settings.preferences')}>
      <ListGroup>
        <RouteRow
          icon="bell-outline"
          title={t('notifications.title')}
          subtitle={t('settings.notificationsHint')}
          route={SETTINGS_ROUTES.notifications}
        />
        <RouteRow
          icon="leaf"
          title={t('dataSaver.title')}
          subtitle={isDataSaverOn ? t('settings.on') : t('settings.off')}
          route={SETTINGS_ROUTES.dataSaver}
        />
        <AppearanceRow />
        <LanguageRow />
      </ListGroup>
    </Section>
  );
}

function PrivacySection({ account }) {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.privacy')}>
      <ListGroup>
        {account ? (
          <TalentPoolRow account={account} icon="account-eye-outline" />
        ) : null}
        <RouteRow
          icon="account-cancel-outline"
          title={t('settings.blockedMembers')}
          route={SAFETY_ROUTES.blockedMembers}
        />
        <RouteRow
          icon="tray-arrow-down"
          title={t('settings.exportData')}
          route={PRIVACY_ROUTES.dataExport}
        />
      </ListGroup>
    </Section>
  );
}

function AboutSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.about')}>
      <ListGroup>
        <RouteRow
          icon="help-circle-outline"
          title={t('help.title')}
          route={SETTINGS_ROUTES.help}
        />
        {Object.entries(LEGAL_DOCUMENT_ICONS).map(([documentName, icon]) => (
          <RouteRow
            key={documentName}
            icon={icon}
            title={t(`legal.${documentName}.title`)}
            route={AUTH_ROUTES.legal}
            params={{ documentName }}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** Everything but the first group works without the account, so a member can always sign out. */
export function SettingsScreen() {
  const { t } = useTranslation();
  const query = useAccount();
  const account = query.data;
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={96} />
      <SkeletonBlock height={131} />
    </Skeleton>
  );
  return (
    <Screen header={<Header title={t('settings.title')} />} query={query}>
      <ScrollContent>
        {account ? (
          <AccountGroup account={account} />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
        <PreferencesSection />
        <PrivacySection account={account} />
        <AboutSection />
        <Section title={t('settings.account')}>
          <ListGroup>
            <SignOutRow subtitle={account?.email ?? account?.phone} />
            <SignOutEverywhereRow />
            <RouteRow
              icon="delete-outline"
              tone="error"
              title={t('settings.deleteAccount')}
              route={PRIVACY_ROUTES.deleteAccount}
            />
          </ListGroup>
        </Section>
        <Column gap={2} align="center" style={styles.footer}>
          <Logo size={40} />
          <Text variant="secondary" selectable>
            {t('settings.version', { version: appManifest.version })}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: 12 } });
