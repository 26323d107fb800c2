import { useTranslation } from 'react-i18next';
import { useApplication } from '../../api/applicants';
import { DetailScreen, Header, Notice } from '../../components';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { ApplicationCard } from './ApplicationCard';
import { OwnApplicationSkeleton } from './ApplicationSkeletons';
import { NextSteps } from './NextSteps';

/** The screen on which an applicant follows one application. `renderDetails(application)` goes below its status. */
export function OwnApplication({
  workflow,
  applicationId,
  renderDetails,
  renderFooter,
}) {
  const { t } = useTranslation();
  const query = useApplication(workflow.resource, applicationId);

  function renderContent(application) {
    const { status } = application;
    const { organisation } = workflow.getSubject(application);
    const explanationKey = application.isReviewerDeleted
      ? 'applications.reviewerDeleted'
      : `${workflow.explanationsKey}.${status}`;
    return (
      <>
        <ModerationNotice moderationStatus={application.moderationStatus} />
        <ApplicationCard workflow={workflow} application={application} />
        <Notice
          message={t(explanationKey, { organisation: organisation.name })}
        />
        {status === workflow.rejectedStatus ? (
          <NextSteps application={application} />
        ) : null}
        {renderDetails(application)}
      </>
    );
  }

  return (
    <DetailScreen
      query={query}
      header={<Header title={t('applications.detailTitle')} />}
      skeleton={<OwnApplicationSkeleton />}
      renderContent={renderContent}
      renderFooter={renderFooter}
    />
  );
}
