import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { useMeOverview } from '../../api/overviews';
import {
  IconButton,
  QueryFallback,
  RowListSkeleton,
  Screen,
  ScrollContent,
  TabHeader,
} from '../../components';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { SETTINGS_ROUTES } from '../../utils/routes/settings';
import { ActivitySection } from './ActivitySection';
import { IdentityCard } from './IdentityCard';
import { MeShortcuts } from './MeShortcuts';
import { RoleOffers } from './RoleOffers';
import { RoleSections } from './RoleSections';
import { UpcomingActions } from './UpcomingActions';

/** The links render without the overview, so that cached screens and Settings stay reachable offline. */
export function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const query = useMeOverview({ isFocused: useIsFocused() });
  const refreshControl = useRefreshControl(query);
  const overview = query.data;

  const settingsButton = (
    <IconButton
      icon="cog-outline"
      color="text"
      label={t('me.settings')}
      onPress={() => navigation.navigate(SETTINGS_ROUTES.settings)}
    />
  );
  return (
    <Screen
      header={<TabHeader title={t('tabs.me')} action={settingsButton} />}
      query={query}
    >
      <ScrollContent refreshControl={refreshControl}>
        {account ? (
          <IdentityCard account={account} trackRecord={overview?.trackRecord} />
        ) : null}
        <MeShortcuts overview={overview} />
        {overview ? (
          <>
            <UpcomingActions overview={overview} />
            <RoleSections overview={overview} />
            <RoleOffers enabledRoles={Object.keys(overview.roles)} />
          </>
        ) : (
          <QueryFallback query={query} skeleton={<RowListSkeleton />} />
        )}
        <ActivitySection
          unreadEnquiryReplyCount={overview?.unreadEnquiryReplyCount}
        />
      </ScrollContent>
    </Screen>
  );
}
