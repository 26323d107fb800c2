import { useTranslation } from 'react-i18next';
import { CONTENT_ROUTES } from '../../../utils/routes/content';
import { ContentListScreen } from '../ContentListScreen';
import { ContentListSkeleton } from '../ContentSkeletons';
import { ArticleCard } from './ArticleCard';

export function ArticlesScreen() {
  const { t } = useTranslation();
  const tabs = [
    {
      label: t('content.latest'),
      emptyTitle: t('articles.empty.title'),
      emptyMessage: t('articles.empty.message'),
    },
    {
      label: t('articles.mine'),
      filters: { mine: true },
      emptyTitle: t('articles.noneOwn.title'),
      emptyMessage: t('articles.noneOwn.message'),
    },
  ];
  return (
    <ContentListScreen
      kind="article"
      icon="text-box-outline"
      title={t('articles.title')}
      searchPlaceholder={t('articles.search')}
      tabs={tabs}
      editorRoute={CONTENT_ROUTES.articleEditor}
      createLabel={t('articles.create')}
      shortCreateLabel={t('articles.createShort')}
      skeleton={<ContentListSkeleton thumbnailSize={80} coverHeight={160} />}
      renderItem={(article, { isFirst }) => (
        <ArticleCard article={article} isFeatured={isFirst} />
      )}
    />
  );
}
