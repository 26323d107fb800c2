import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { OwnApplication } from '../Applicants/OwnApplication';
import { PROGRAMME_WORKFLOW } from '../Applicants/workflows';
import { ProgrammeSubmission } from './ProgrammeSubmission';

export function ProgrammeApplicationScreen({ navigation, route }) {
  const { t } = useTranslation();

  function renderDetails(application) {
    const { programmeId } = application;
    return (
      <>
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
    <OwnApplication
      workflow={PROGRAMME_WORKFLOW}
      applicationId={route.params.applicationId}
      renderDetails={renderDetails}
    />
  );
}
