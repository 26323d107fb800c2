import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components';
import { SeeAllButton } from '../../components/controls/SeeAllButton';
import { REVIEW_ROUTES } from '../../utils/routes/reviews';
import { ReviewCard } from './ReviewCard';

/** The `reviews` that a subject's screen embeds, with a link to all of them. */
export function LatestReviews({
  reviews,
  subjectType,
  subjectId,
  subjectName,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (reviews.length === 0) {
    return null;
  }
  const title = t('reviews.title');
  const action = (
    <SeeAllButton
      sectionTitle={title}
      onPress={() =>
        navigation.push(REVIEW_ROUTES.list, {
          subjectType,
          subjectId,
          subjectName,
        })
      }
    />
  );
  return (
    <Section title={title} action={action}>
      {reviews.map(review => (
        <ReviewCard key={review.id} review={review} />
      ))}
    </Section>
  );
}
