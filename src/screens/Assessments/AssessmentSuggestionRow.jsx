import {
  DURATION_MINUTES,
  QUESTION_COUNT,
} from '@dandali/common/assessments.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { ASSESSMENT_ROUTES } from '../../utils/routes/assessments';
import { getTrackName } from './tracks';

/** A row that opens the assessment of `track`, or the list of assessments if `track` is null. */
export function AssessmentSuggestionRow({ track }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="medal-outline"
      tone="warning"
      title={
        track
          ? t('assessments.suggestion.track', { track: getTrackName(track) })
          : t('assessments.suggestion.any')
      }
      subtitle={t('assessments.suggestion.format', {
        questionCount: QUESTION_COUNT,
        minutes: DURATION_MINUTES,
      })}
      onPress={() =>
        track
          ? navigation.navigate(ASSESSMENT_ROUTES.intro, { track })
          : navigation.navigate(ASSESSMENT_ROUTES.list)
      }
    />
  );
}
