import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  CompanyLogo,
  ListGroup,
  Row,
  StepTracker,
  Text,
  Touchable,
} from '../../components';
import { MessageButton } from '../../components/chat/MessageButton';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { ApplicationStatusTag } from './ApplicationStatusTag';

/** The applicant's view of `application`: its status and, unless it was rejected or withdrawn, its dated steps. */
export function ApplicationCard({ workflow, application, onPress }) {
  const { t } = useTranslation();
  const { status, statusDates } = application;
  const { title, organisation } = workflow.getSubject(application);
  const hasSteps = workflow.stepStatuses.includes(status);
  const canMessage =
    !application.isReviewerDeleted &&
    ['shortlisted', workflow.acceptedStatus].includes(status);
  const Summary = onPress ? Touchable : View;
  const statusTag = <ApplicationStatusTag status={status} />;
  return (
    <ListGroup>
      <Summary onPress={onPress} style={styles.summary}>
        <Row gap={12}>
          <CompanyLogo name={organisation.name} url={organisation.logoUrl} />
          <Column flex={1}>
            <Text variant="heading" numberOfLines={onPress ? 2 : undefined}>
              {title}
            </Text>
            <Text variant="secondary" numberOfLines={2}>
              {joinDetails(
                organisation.name,
                !hasSteps && formatDay(application.updatedAt),
              )}
            </Text>
            {onPress ? null : <Row style={styles.statusRow}>{statusTag}</Row>}
          </Column>
          {onPress ? statusTag : null}
        </Row>
        {hasSteps ? (
          <StepTracker
            steps={workflow.stepStatuses.map(step => ({
              label: t(`applications.statuses.${step}`),
              time: statusDates[step],
            }))}
          />
        ) : null}
      </Summary>
      {canMessage ? (
        <MessageButton
          key={application.id}
          variant="text"
          reason={workflow.type}
          sourceId={application.id}
          label={t(workflow.messageLabelKey)}
        />
      ) : null}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  statusRow: { marginTop: 6 },
  summary: { gap: 14, padding: 14 },
});
