import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section, Text } from '../../components';
import { AssessmentSuggestionRow } from '../Assessments/AssessmentSuggestionRow';
import { TalentPoolSwitch } from '../Assessments/TalentPoolSwitch';
import { TrackEmblem } from '../Assessments/TrackEmblem';
import { getTrackName } from '../Assessments/tracks';

export function ProfileBadges({ badges, isOwnProfile }) {
  const { t } = useTranslation();
  if (badges.length === 0 && !isOwnProfile) {
    return null;
  }
  return (
    <Section title={t('profile.badges')}>
      <ListGroup>
        {badges.map(({ track, score }) => (
          <ListRow
            key={track}
            leading={<TrackEmblem track={track} isEarned size={44} />}
            title={getTrackName(track)}
            subtitle={t(`assessments.tracks.${track}.summary`)}
            trailing={
              <Text variant="heading">{t('assessments.score', { score })}</Text>
            }
          />
        ))}
        {badges.length === 0 ? <AssessmentSuggestionRow track={null} /> : null}
      </ListGroup>
      {isOwnProfile ? <TalentPoolSwitch /> : null}
    </Section>
  );
}
