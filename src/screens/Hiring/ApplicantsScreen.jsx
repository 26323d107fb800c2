import { APPLICATION_STATUSES } from '@dandali/common/applications.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplicants } from '../../api/hiring';
import {
  Avatar,
  Button,
  Card,
  ChipTabs,
  Column,
  describeMember,
  EmptyState,
  Header,
  NoResults,
  PagedList,
  Row,
  Screen,
  Tag,
  TagList,
  Text,
} from '../../components';
import { formatElapsedTime } from '../../utils/dates';
import { HIRING_ROUTES, JOB_ROUTES } from '../../utils/routes/jobs';
import { ApplicationStatusTag } from '../Jobs/ApplicationStatusTag';

function ApplicantCard({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applicant } = application;
  return (
    <Card
      gap={10}
      onPress={() =>
        navigation.navigate(HIRING_ROUTES.applicant, {
          applicationId: application.id,
        })
      }
    >
      <Row gap={12}>
        <Avatar name={applicant.name} url={applicant.avatarUrl} size={46} />
        <Column flex={1}>
          <Text variant="heading" numberOfLines={1}>
            {applicant.name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {describeMember(applicant)}
          </Text>
        </Column>
      </Row>
      <Text numberOfLines={2}>{application.coverNote}</Text>
      <Row justify="space-between">
        <TagList>
          <ApplicationStatusTag status={application.status} />
          {application.cvUrl ? (
            <Tag icon="paperclip" label={t('applications.cv')} />
          ) : null}
        </TagList>
        <Text variant="secondary">
          {formatElapsedTime(application.createdAt)}
        </Text>
      </Row>
    </Card>
  );
}

function listStatusOptions(t, counts) {
  const totalCount =
    counts && Object.values(counts).reduce((sum, count) => sum + count, 0);
  return [
    {
      value: undefined,
      label: t('applications.groups.all'),
      count: totalCount,
    },
    ...APPLICATION_STATUSES.map(value => ({
      value,
      label: t(`applications.statuses.${value}`),
      count: counts?.[value],
    })),
  ];
}

export function ApplicantsScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const [status, setStatus] = useState(undefined);
  const query = useApplicants(jobId, status);
  const emptyState = (
    <EmptyState
      icon="account-multiple-outline"
      title={t('hiring.noApplicants.title')}
      message={t('hiring.noApplicants.message')}
      action={
        <Button
          label={t('hiring.viewRole')}
          onPress={() => navigation.navigate(JOB_ROUTES.detail, { jobId })}
        />
      }
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t('hiring.applicants')}
          subtitle={query.firstPage?.jobTitle}
        />
      }
      query={query}
    >
      <ChipTabs
        options={listStatusOptions(t, query.firstPage?.counts)}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        query={query}
        renderItem={application => <ApplicantCard application={application} />}
        emptyState={
          status ? (
            <NoResults onClear={() => setStatus(undefined)} />
          ) : (
            emptyState
          )
        }
      />
    </Screen>
  );
}
