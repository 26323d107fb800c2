import { useTranslation } from 'react-i18next';
import { CONTENT_ROUTES } from '../../../utils/routes/content';
import { ContentListScreen } from '../ContentListScreen';
import { ContentListSkeleton } from '../ContentSkeletons';
import { PodcastCard } from './PodcastCard';

export function PodcastsScreen() {
  const { t } = useTranslation();
  const tabs = [
    {
      label: t('content.latest'),
      emptyTitle: t('podcasts.empty.title'),
      emptyMessage: t('podcasts.empty.message'),
    },
    {
      label: t('podcasts.mine'),
      filters: { mine: true },
      emptyTitle: t('podcasts.noneOwn.title'),
      emptyMessage: t('podcasts.noneOwn.message'),
    },
  ];
  return (
    <ContentListScreen
      kind="podcast"
      icon="podcast"
      title={t('podcasts.title')}
      searchPlaceholder={t('podcasts.search')}
      tabs={tabs}
      editorRoute={CONTENT_ROUTES.podcastEditor}
      createLabel={t('podcasts.create')}
      shortCreateLabel={t('podcasts.createShort')}
      skeleton={<ContentListSkeleton thumbnailSize={72} />}
      renderItem={episode => <PodcastCard episode={episode} />}
    />
  );
}
