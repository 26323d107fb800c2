import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../api/applicants';
import { TOUCH_TARGET } from '../../assets/theme';
import {
  ActionBar,
  DetailScreen,
  Header,
  IconButton,
  ListGroup,
  ListRow,
  MemberRow,
  TagList,
} from '../../components';
import { MessageButton } from '../../components/chat/MessageButton';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { formatLongDate } from '../../utils/dates';
import { BadgeTags } from '../Assessments/BadgeTags';
import { ApplicantDecision } from './ApplicantDecision';
import { ApplicantSkeleton } from './ApplicationSkeletons';
import { ApplicationStatusTag } from './ApplicationStatusTag';
import { PrivateNote } from './PrivateNote';

function PagerButton({ applicationId, ...props }) {
  const navigation = useNavigation();
  return (
    <IconButton
      isDisabled={!applicationId}
      onPress={() => navigation.setParams({ applicationId })}
      {...props}
    />
  );
}

function ReviewHeader({ workflow, application, applicationIds, index }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPager = index >= 0 && applicationIds.length > 1;
  const actions = (
    <>
      {hasPager ? (
        <>
          <PagerButton
            icon="chevron-up"
            label={t('applicants.previous')}
            applicationId={applicationIds[index - 1]}
          />
          <PagerButton
            icon="chevron-down"
            label={t('applicants.next')}
            applicationId={applicationIds[index + 1]}
          />
        </>
      ) : null}
      {application ? (
        <ContentMenu
          targetType={workflow.type}
          targetId={application.id}
          author={application.applicant}
          onBlocked={() => navigation.goBack()}
        />
      ) : (
        // Keeps the position of the pager fixed while the next applicant loads.
        <View style={styles.menuPlaceholder} />
      )}
    </>
  );
  return (
    <Header
      title={t('applicants.detailTitle')}
      subtitle={
        hasPager
          ? t('applicants.position', {
              number: index + 1,
              total: applicationIds.length,
            })
          : null
      }
      actions={actions}
    />
  );
}

/**
 * The screen on which a reviewer reads and decides one application. `applicationIds` is the order of the list that
 * opened it, and `renderSubmission(application)` shows what the applicant sent.
 */
export function ApplicantReview({
  workflow,
  applicationId,
  applicationIds = [],
  renderSubmission,
}) {
  const { t } = useTranslation();
  const query = useApplication(workflow.resource, applicationId);

  function renderContent(application) {
    return (
      <>
        <ListGroup>
          <MemberRow member={application.applicant} avatarSize={60} />
          <View style={styles.tags}>
            <TagList>
              <ApplicationStatusTag status={application.status} />
              <BadgeTags badges={application.badges} />
            </TagList>
          </View>
          <ListRow
            title={workflow.getSubject(application).title}
            subtitle={t('applicants.appliedOn', {
              date: formatLongDate(application.createdAt),
            })}
          />
          {application.applicant.isDeleted ? null : (
            <MessageButton
              variant="text"
              reason={workflow.type}
              sourceId={application.id}
              label={t('applicants.message')}
            />
          )}
        </ListGroup>
        {renderSubmission(application)}
        <PrivateNote workflow={workflow} application={application} />
      </>
    );
  }

  return (
    <DetailScreen
      key={applicationId}
      query={query}
      header={
        <ReviewHeader
          workflow={workflow}
          application={query.data}
          applicationIds={applicationIds}
          index={applicationIds.indexOf(applicationId)}
        />
      }
      skeleton={<ApplicantSkeleton />}
      renderContent={renderContent}
      renderFooter={application => (
        <ActionBar>
          <ApplicantDecision workflow={workflow} application={application} />
        </ActionBar>
      )}
    />
  );
}

const styles = StyleSheet.create({
  tags: { paddingVertical: 12, paddingHorizontal: 14 },
  menuPlaceholder: { width: TOUCH_TARGET },
});
