import { useTranslation } from 'react-i18next';
import { CONTENT_ROUTES } from '../../../utils/routes/content';
import { ContentListScreen } from '../ContentListScreen';
import { ContentListSkeleton } from '../ContentSkeletons';
import { EventCard } from './EventCard';

function listTabs(t) {
  return [
    {
      label: t('events.upcoming'),
      filters: { period: 'upcoming' },
      emptyTitle: t('events.empty.title'),
      emptyMessage: t('events.empty.message'),
    },
    {
      label: t('events.going'),
      filters: { period: 'upcoming', going: true },
      emptyTitle: t('events.noneGoing.title'),
      emptyMessage: t('events.noneGoing.message'),
      emptyActionLabel: t('events.browse'),
    },
    {
      label: t('events.past'),
      filters: { period: 'past' },
      emptyTitle: t('events.nonePast.title'),
      emptyMessage: t('events.nonePast.message'),
      emptyActionLabel: t('events.browse'),
    },
    {
      label: t('events.mine'),
      filters: { mine: true },
      emptyTitle: t('events.noneOwn.title'),
      emptyMessage: t('events.empty.message'),
    },
  ];
}

export function EventsScreen() {
  const { t } = useTranslation();
  return (
    <ContentListScreen
      kind="event"
      icon="calendar-outline"
      title={t('events.title')}
      searchPlaceholder={t('events.search')}
      tabs={listTabs(t)}
      editorRoute={CONTENT_ROUTES.eventEditor}
      createLabel={t('events.create')}
      shortCreateLabel={t('events.createShort')}
      skeleton={<ContentListSkeleton thumbnailSize={52} coverHeight={130} />}
      renderItem={event => <EventCard event={event} />}
    />
  );
}
