import { useTranslation } from 'react-i18next';
import { useApplication } from '../../api/applicants';
import {
  DetailScreen,
  Header,
  ListGroup,
  ListRow,
  Notice,
} from '../../components';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { ApplicationCard } from '../Applicants/ApplicationCard';
import { NextSteps } from '../Applicants/NextSteps';
import { PROGRAMME_WORKFLOW } from '../Applicants/workflows';
import { ProgrammeSubmission } from './ProgrammeSubmission';

export function ProgrammeApplicationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useApplication(
    PROGRAMME_WORKFLOW.resource,
    route.params.applicationId,
  );

  function renderContent(application) {
    const { programmeId, programme, status } = application;
    return (
      <>
        <ModerationNotice moderationStatus={application.moderationStatus} />
        <ApplicationCard
          workflow={PROGRAMME_WORKFLOW}
          application={application}
        />
        <Notice
          message={t(`programmes.explanations.${status}`, {
            organisation: programme.organisation.name,
          })}
        />
        {status === 'declined' ? <NextSteps application={application} /> : null}
        <ProgrammeSubmission application={application} />
        <ListGroup>
          <ListRow
            icon="school-outline"
            title={t('programmes.view')}
            onPress={() =>
              navigation.navigate(PROGRAMME_ROUTES.detail, { programmeId })
            }
          />
        </ListGroup>
      </>
    );
  }

  return (
    <DetailScreen
      query={query}
      header={<Header title={t('applications.detailTitle')} />}
      renderContent={renderContent}
    />
  );
}
