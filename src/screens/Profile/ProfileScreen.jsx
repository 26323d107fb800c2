import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/account';
import { useUserId } from '../../api/context';
import {
  ActionBar,
  Button,
  Card,
  Column,
  CompanyLogo,
  DetailScreen,
  Header,
  ListGroup,
  ListRow,
  Section,
  Tag,
  TagList,
  Text,
} from '../../components';
import { MessageButton } from '../../components/chat/MessageButton';
import { ShareButton } from '../../components/controls/ShareButton';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { joinDetails } from '../../utils/format';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { JOB_ROUTES } from '../../utils/routes/jobs';
import { LatestReviews } from '../Reviews/LatestReviews';
import { ProfilePosts } from '../Square/ProfilePosts';
import { ProfileBadges } from './ProfileBadges';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileSkeleton } from './ProfileSkeleton';
import { ProfileStrength } from './ProfileStrength';
import { ProfileTrackRecord } from './ProfileTrackRecord';

function OwnProfileActions({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ProfileStrength profile={profile} />
      <Button
        variant="tonal"
        icon="pencil-outline"
        label={t('profile.edit')}
        isCompact
        requiresNetwork
        onPress={() => navigation.navigate(ACCOUNT_ROUTES.profileEditor)}
      />
    </>
  );
}

function AboutCard({ profile, isOwnProfile }) {
  const { t } = useTranslation();
  const emptyBioMessage = isOwnProfile
    ? t('profile.ownBioEmpty')
    : t('profile.bioEmpty', { name: profile.name });
  return (
    <Card>
      <Column gap={6}>
        <Text variant="heading" role="heading">
          {t('profile.bio')}
        </Text>
        <Text selectable color={profile.bio ? 'text' : 'textSecondary'}>
          {profile.bio || emptyBioMessage}
        </Text>
      </Column>
      {profile.skills.length > 0 ? (
        <Column gap={8}>
          <Text variant="heading" role="heading">
            {t('profile.skills')}
          </Text>
          <TagList>
            {profile.skills.map(skill => (
              <Tag key={skill} label={skill} />
            ))}
          </TagList>
        </Column>
      ) : null}
    </Card>
  );
}

function OpenJobs({ jobs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('profile.openJobs')}>
      <ListGroup>
        {jobs.map(job => (
          <ListRow
            key={job.id}
            leading={
              <CompanyLogo
                name={job.company.name}
                url={job.company.logoUrl}
                size={40}
              />
            }
            title={job.title}
            subtitle={joinDetails(
              job.company.name,
              t(`jobs.types.${job.type}`),
            )}
            onPress={() =>
              navigation.navigate(JOB_ROUTES.detail, { jobId: job.id })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function renderFooter(profile) {
  return profile.canMessage ? (
    <ActionBar>
      <MessageButton variant="primary" reason="talent" sourceId={profile.id} />
    </ActionBar>
  ) : null;
}

export function ProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const query = useProfile(userId);
  const isOwnProfile = useUserId() === userId;

  function renderContent(profile) {
    return (
      <>
        <ModerationNotice moderationStatus={profile.moderationStatus} />
        <ProfileIdentity profile={profile}>
          {isOwnProfile ? <OwnProfileActions profile={profile} /> : null}
        </ProfileIdentity>
        <AboutCard profile={profile} isOwnProfile={isOwnProfile} />
        <ProfileTrackRecord
          trackRecord={profile.trackRecord}
          isOwnProfile={isOwnProfile}
        />
        <ProfileBadges badges={profile.badges} isOwnProfile={isOwnProfile} />
        <LatestReviews
          reviews={profile.latestReviews}
          subjectType="member"
          subjectId={userId}
          subjectName={profile.name}
        />
        <ProfilePosts profile={profile} />
        {profile.openJobs.length > 0 ? (
          <OpenJobs jobs={profile.openJobs} />
        ) : null}
      </>
    );
  }

  const actions = query.data && (
    <>
      <ShareButton
        link={{ type: 'profile', id: userId }}
        message={t('profile.shareMessage', { name: query.data.name })}
      />
      <ContentMenu
        targetType="profile"
        targetId={userId}
        author={query.data}
        onBlocked={() => navigation.goBack()}
      />
    </>
  );
  return (
    <DetailScreen
      query={query}
      header={<Header title={t('profile.title')} actions={actions} />}
      skeleton={<ProfileSkeleton />}
      renderContent={renderContent}
      renderFooter={renderFooter}
    />
  );
}
