import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { ListGroup, ListRow } from '../../components';
import { REVIEW_ROUTES } from '../../utils/routes/reviews';

export function ReceivedReviewsLink({ subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subjectId = useUserId();
  return (
    <ListGroup>
      <ListRow
        icon="star-outline"
        tone="warning"
        title={t('trackRecord.receivedReviews')}
        subtitle={subtitle}
        onPress={() =>
          navigation.navigate(REVIEW_ROUTES.list, {
            subjectType: 'member',
            subjectId,
          })
        }
      />
    </ListGroup>
  );
}
