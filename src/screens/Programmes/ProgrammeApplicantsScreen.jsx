import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { PROGRAMME_ROUTES } from '../../utils/routes/programmes';
import { ApplicantList } from '../Applicants/ApplicantList';
import { PROGRAMME_WORKFLOW } from '../Applicants/workflows';

export function ProgrammeApplicantsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { programmeId } = route.params;
  return (
    <ApplicantList
      workflow={PROGRAMME_WORKFLOW}
      parentId={programmeId}
      emptyAction={
        <Button
          label={t('programmes.view')}
          onPress={() =>
            navigation.navigate(PROGRAMME_ROUTES.detail, { programmeId })
          }
        />
      }
    />
  );
}
