import { useTranslation } from 'react-i18next';
import { Column, CompanyLogo, Row, StepTracker, Text } from '../../components';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { ApplicationStatusTag } from './ApplicationStatusTag';

const STEP_STATUSES = ['submitted', 'viewed', 'shortlisted', 'hired'];

/** The job, the status and, unless the application was rejected or withdrawn, its dated steps. */
export function ApplicationSummary({ application }) {
  const { t } = useTranslation();
  const { job, status, statusDates } = application;
  const hasSteps = STEP_STATUSES.includes(status);
  return (
    <>
      <Row gap={12}>
        <CompanyLogo name={job.company.name} url={job.company.logoUrl} />
        <Column flex={1}>
          <Text variant="heading" numberOfLines={2}>
            {job.title}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {joinDetails(
              job.company.name,
              !hasSteps && formatDay(application.updatedAt),
            )}
          </Text>
        </Column>
        <ApplicationStatusTag status={status} />
      </Row>
      {hasSteps ? (
        <StepTracker
          steps={STEP_STATUSES.map(step => ({
            label: t(`applications.statuses.${step}`),
            time: statusDates[step],
          }))}
        />
      ) : null}
    </>
  );
}
