import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import {
  Card,
  Column,
  CompanyLogo,
  FactList,
  ListGroup,
  ListRow,
  MemberRow,
  Notice,
  Section,
  Tag,
  TagList,
  Text,
} from '../../components';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { LinkedText } from '../../components/content/LinkedText';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { getCountryName } from '../../utils/countries';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { AssessmentSuggestionRow } from '../Assessments/AssessmentSuggestionRow';
import { TrackEmblem } from '../Assessments/TrackEmblem';
import { getTrackName } from '../Assessments/tracks';

// Splits "KSh 280,000 a month" into the amount and the period.
const PAY_PERIOD_PATTERN = /^(.+) ((?:an?|per|par) \S+)$/i;

function listFacts(t, job) {
  const [, amount = job.salaryText, period = t('jobs.pay')] =
    job.salaryText.match(PAY_PERIOD_PATTERN) ?? [];
  return [
    {
      icon: 'cash-multiple',
      value: amount || t('jobs.notListed'),
      caption: period,
    },
    {
      icon: 'clock-outline',
      value: t(`jobs.types.${job.type}`),
      caption: t('jobs.jobType'),
    },
    {
      icon: job.remote ? 'earth' : 'map-marker-outline',
      value: job.remote ? t('jobs.remote') : t('jobs.onSite'),
      caption: getCountryName(job.country),
    },
  ];
}

function JobSkills({ job }) {
  const { t } = useTranslation();
  const otherSkills = job.skills.filter(
    skill => !job.matchingSkills.includes(skill),
  );
  return (
    <Column gap={8}>
      <Text variant="heading" role="heading">
        {t('profile.skills')}
      </Text>
      <TagList>
        {job.matchingSkills.map(skill => (
          <Tag key={skill} tone="success" icon="check" label={skill} />
        ))}
        {otherSkills.map(skill => (
          <Tag key={skill} label={skill} />
        ))}
      </TagList>
    </Column>
  );
}

function BadgeSuggestion({
  job: { employerId, suggestedTrack, viewerBadges },
}) {
  const { t } = useTranslation();
  if (employerId === useUserId() || !suggestedTrack) {
    return null;
  }
  const badge = viewerBadges.find(({ track }) => track === suggestedTrack);
  return (
    <ListGroup>
      {badge ? (
        <ListRow
          leading={<TrackEmblem track={badge.track} isEarned size={40} />}
          title={t('jobs.matchingBadge.title', {
            track: getTrackName(badge.track),
          })}
          subtitle={t('jobs.matchingBadge.message', { score: badge.score })}
        />
      ) : (
        <AssessmentSuggestionRow track={suggestedTrack} />
      )}
    </ListGroup>
  );
}

function hasCompanyIdentity({ company, employer }) {
  return company.name !== employer.name || company.logoUrl !== null;
}

function CompanyRow({ job: { company, employer } }) {
  return (
    <ListRow
      leading={
        <CompanyLogo name={company.name} url={company.logoUrl} size={40} />
      }
      title={company.name}
      trailing={
        <ContentMenu
          targetType="company"
          targetId={employer.id}
          author={employer}
          title={company.name}
        />
      }
    />
  );
}

export function JobDetails({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ModerationNotice moderationStatus={job.moderationStatus} />
      <Column gap={10} align="center">
        <CompanyLogo
          name={job.company.name}
          url={job.company.logoUrl}
          size={72}
        />
        <Column gap={4}>
          <Text variant="title" role="heading" isCentered>
            {job.title}
          </Text>
          <Text variant="secondary" isCentered>
            <Text
              role="link"
              variant="bodyStrong"
              color="primary"
              onPress={() =>
                navigation.navigate(ACCOUNT_ROUTES.profile, {
                  userId: job.employerId,
                })
              }
            >
              {job.company.name}
            </Text>
            {` · ${joinDetails(formatElapsedTime(job.createdAt), t('jobs.applicantCount', { count: job.applicantCount }))}`}
          </Text>
        </Column>
      </Column>
      <FactList facts={listFacts(t, job)} />
      <Card>
        <Column gap={6}>
          <Text variant="heading" role="heading">
            {t('jobs.about')}
          </Text>
          <LinkedText selectable text={job.description} />
        </Column>
        {job.skills.length > 0 ? <JobSkills job={job} /> : null}
      </Card>
      <BadgeSuggestion job={job} />
      <Section title={t('jobs.postedBy')}>
        <ListGroup>
          <MemberRow member={job.employer} />
          {hasCompanyIdentity(job) ? <CompanyRow job={job} /> : null}
        </ListGroup>
      </Section>
      <Notice
        tone="neutral"
        icon="shield-check-outline"
        message={t('jobs.safetyNotice')}
      />
    </>
  );
}
