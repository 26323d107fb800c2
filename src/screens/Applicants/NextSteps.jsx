import { useTranslation } from 'react-i18next';
import { ListGroup, Section } from '../../components';
import { AssessmentSuggestionRow } from '../Assessments/AssessmentSuggestionRow';
import { MentorSuggestionRow } from '../Assessments/MentorSuggestionRow';

/** What an applicant can do after a rejection. */
export function NextSteps({ application: { suggestedTrack, badges } }) {
  const { t } = useTranslation();
  const hasBadge = badges.some(badge => badge.track === suggestedTrack);
  return (
    <Section title={t('applications.nextSteps')}>
      <ListGroup>
        <AssessmentSuggestionRow track={hasBadge ? null : suggestedTrack} />
        <MentorSuggestionRow />
      </ListGroup>
    </Section>
  );
}
