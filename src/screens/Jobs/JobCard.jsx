import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Tag } from '../../components';
import { JOB_ROUTES } from '../../utils/routes/jobs';
import { JobSummary } from './JobSummary';
import { SaveJobButton } from './SaveJobButton';

function RelevanceTag({ job }) {
  const { t } = useTranslation();
  if (job.applicationStatus) {
    return <Tag tone="primary" label={t('jobs.applied')} />;
  }
  if (job.matchingSkills.length > 0) {
    return (
      <Tag
        tone="success"
        icon="check"
        label={t('jobs.matchingSkills', {
          skillCount: job.matchingSkills.length,
        })}
      />
    );
  }
  return null;
}

export const JobCard = memo(function JobCard({ job }) {
  const navigation = useNavigation();
  return (
    <View>
      <Card
        onPress={() =>
          navigation.navigate(JOB_ROUTES.detail, { jobId: job.id })
        }
      >
        <JobSummary job={job}>
          <RelevanceTag job={job} />
        </JobSummary>
      </Card>
      <SaveJobButton
        job={job}
        color="textSecondary"
        style={styles.saveButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // A sibling of the card, because a screen reader cannot reach a control inside another.
  saveButton: { position: 'absolute', top: 14, right: 4 },
});
