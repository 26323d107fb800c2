import { useTranslation } from 'react-i18next';
import { useReviews } from '../../api/reviews';
import {
  Button,
  EmptyState,
  Header,
  PagedList,
  Screen,
} from '../../components';
import { hasContent } from '../../components/states/QueryFallback';
import { RatingBreakdown } from './RatingBreakdown';
import { ReviewCard } from './ReviewCard';
import { ReviewListSkeleton } from './ReviewSkeletons';

export function ReviewsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useReviews(route.params);
  const { rating, starCounts } = hasContent(query) ? query.firstPage : {};
  const emptyState = (
    <EmptyState
      icon="star-outline"
      title={t('reviews.count', { count: 0 })}
      message={t('reviews.verificationNotice')}
      action={
        <Button
          variant="tonal"
          label={t('states.notFound.action')}
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t('reviews.title')}
          subtitle={route.params.subjectName}
        />
      }
      query={query}
    >
      <PagedList
        query={query}
        header={
          rating ? (
            <RatingBreakdown rating={rating} starCounts={starCounts} />
          ) : null
        }
        skeleton={<ReviewListSkeleton />}
        renderItem={review => <ReviewCard review={review} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
