import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  CompanyLogo,
  Row,
  Tag,
  TagList,
  Text,
} from '../../components';
import { getCountryName } from '../../utils/countries';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { JOB_ROUTES } from '../../utils/routes/jobs';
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Card
        gap={10}
        onPress={() =>
          navigation.navigate(JOB_ROUTES.detail, { jobId: job.id })
        }
      >
        <Row gap={12} style={styles.heading}>
          <CompanyLogo name={job.company.name} url={job.company.logoUrl} />
          <Column flex={1}>
            <Text variant="heading" numberOfLines={2}>
              {job.title}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {joinDetails(job.company.name, getCountryName(job.country))}
            </Text>
          </Column>
        </Row>
        <TagList>
          {job.status === 'closed' ? (
            <Tag tone="error" label={t('jobs.statuses.closed')} />
          ) : null}
          <Tag label={job.remote ? t('jobs.remote') : t('jobs.onSite')} />
          <Tag label={t(`jobs.types.${job.type}`)} />
          <RelevanceTag job={job} />
        </TagList>
        <Row>
          <Text
            variant={job.salaryText ? 'bodyStrong' : 'secondary'}
            numberOfLines={2}
            style={styles.pay}
          >
            {job.salaryText || t('jobs.payNotListed')}
          </Text>
          <Text variant="secondary">{formatElapsedTime(job.createdAt)}</Text>
        </Row>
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
  heading: { paddingRight: 32 },
  pay: { flex: 1 },
  // A sibling of the card, because a screen reader cannot reach a control inside another.
  saveButton: { position: 'absolute', top: 14, right: 4 },
});
