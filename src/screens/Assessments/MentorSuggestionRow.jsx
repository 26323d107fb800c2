import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { MENTOR_ROUTES } from '../../utils/routes/mentors';

export function MentorSuggestionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="account-star-outline"
      title={t('assessments.suggestion.mentor')}
      subtitle={t('assessments.suggestion.mentorHint')}
      onPress={() => navigation.navigate(MENTOR_ROUTES.list)}
    />
  );
}
