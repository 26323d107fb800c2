import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Column, Text } from '../../components';
import { REVIEW_ROUTES } from '../../utils/routes/reviews';
import { ReviewCard } from './ReviewCard';
import { StarPicker } from './StarPicker';

/** The review of `target`, an order or a booking according to `type`, or the prompt to review `payee`. */
export function PurchaseReview({ type, target, payee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (target.review) {
    return <ReviewCard review={target.review} />;
  }
  if (!target.canReview) {
    return null;
  }
  const purchase = { id: target.id, type, payee };
  return (
    <Card gap={6}>
      <Column gap={2}>
        <Text variant="heading" role="heading" isCentered>
          {t(`reviews.prompts.${type}`)}
        </Text>
        <Text variant="secondary" isCentered>
          {t('reviews.promptHint')}
        </Text>
      </Column>
      <StarPicker
        value={0}
        requiresNetwork
        onChange={stars =>
          navigation.navigate(REVIEW_ROUTES.editor, { purchase, stars })
        }
      />
    </Card>
  );
}
