import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { useReview } from '../../api/reviews';
import { DetailScreen, Header } from '../../components';
import { ReceivedReviewsLink } from './ReceivedReviewsLink';
import { ReviewCard } from './ReviewCard';
import { ReviewSkeleton } from './ReviewSkeletons';

export function ReviewScreen({ route }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const query = useReview(route.params.reviewId);
  return (
    <DetailScreen
      query={query}
      header={<Header title={t('reviews.detailTitle')} />}
      skeleton={<ReviewSkeleton />}
      renderContent={review => (
        <>
          <ReviewCard review={review} />
          {review.recipientId === userId ? <ReceivedReviewsLink /> : null}
        </>
      )}
    />
  );
}
