import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunityOverview } from '../../api/overviews';
import {
  QueryFallback,
  Screen,
  ScrollContent,
  TabHeader,
} from '../../components';
import { ShortcutGrid } from '../../components/controls/ShortcutGrid';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { hasContent } from '../../components/states/QueryFallback';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';
import { CONTENT_ROUTES } from '../../utils/routes/content';
import { MENTOR_ROUTES } from '../../utils/routes/mentors';
import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { ROOM_ROUTES } from '../../utils/routes/rooms';
import { CommunitySections } from './CommunitySections';
import { CommunitySkeleton } from './CommunitySkeleton';

const SHORTCUTS = [
  { icon: 'forum-outline', labelKey: 'rooms.title', route: ROOM_ROUTES.list },
  {
    icon: 'account-star-outline',
    labelKey: 'mentors.title',
    route: MENTOR_ROUTES.list,
  },
  {
    icon: 'lightbulb-on-outline',
    labelKey: 'pitches.title',
    route: PITCH_ROUTES.ideaBox,
  },
  {
    icon: 'school-outline',
    labelKey: 'programmes.title',
    route: PROGRAMME_ROUTES.list,
  },
  {
    icon: 'text-box-outline',
    labelKey: 'articles.title',
    route: CONTENT_ROUTES.articles,
  },
  {
    icon: 'podcast',
    labelKey: 'podcasts.title',
    route: CONTENT_ROUTES.podcasts,
  },
  {
    icon: 'calendar-outline',
    labelKey: 'events.title',
    route: CONTENT_ROUTES.events,
  },
  {
    icon: 'storefront-outline',
    labelKey: 'businesses.title',
    route: BUSINESS_ROUTES.directory,
  },
];

export function CommunityScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useCommunityOverview({ isFocused: useIsFocused() });
  const refreshControl = useRefreshControl(query);
  return (
    <Screen header={<TabHeader title={t('tabs.community')} />} query={query}>
      <ScrollContent refreshControl={refreshControl}>
        <ShortcutGrid
          shortcuts={SHORTCUTS.map(({ icon, labelKey, route }) => ({
            icon,
            label: t(labelKey),
            onPress: () => navigation.navigate(route),
          }))}
        />
        {hasContent(query) ? (
          <CommunitySections overview={query.data} />
        ) : (
          <QueryFallback query={query} skeleton={<CommunitySkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
