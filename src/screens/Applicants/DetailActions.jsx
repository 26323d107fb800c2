import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../../components';
import { ShareButton } from '../../components/controls/ShareButton';
import { ContentMenu } from '../../components/safety/ContentMenu';
import { ApplicationStatusTag } from './ApplicationStatusTag';

/** The Share button and the menu in the header of `posting`, a job or programme. */
export function PostingHeaderActions({
  targetType,
  posting,
  author,
  shareMessage,
}) {
  const navigation = useNavigation();
  return (
    <>
      <ShareButton
        link={{ type: targetType, id: posting.id }}
        message={shareMessage}
      />
      <ContentMenu
        targetType={targetType}
        targetId={posting.id}
        author={author}
        title={posting.title}
        onBlocked={() => navigation.goBack()}
      />
    </>
  );
}

/** The footer of a job or programme for the member who posted it. */
export function ReviewerActions({ onEdit, onViewApplicants }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Button
        variant="tonal"
        label={t('common.edit')}
        requiresNetwork
        onPress={onEdit}
      />
      <Button
        flex={1}
        label={t('jobs.viewApplicants')}
        onPress={onViewApplicants}
      />
    </Row>
  );
}

/** The footer of `posting`, a job or programme, for a member who has applied to it. */
export function AppliedActions({
  workflow,
  posting: { applicationId, applicationStatus },
  message,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Row justify="space-between">
        <Text variant="label">{message}</Text>
        <ApplicationStatusTag status={applicationStatus} />
      </Row>
      <Button
        variant="tonal"
        label={t('jobs.viewApplication')}
        onPress={() =>
          navigation.navigate(workflow.applicationRoute, { applicationId })
        }
      />
    </>
  );
}
