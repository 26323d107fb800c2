import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { HIRING_ROUTES } from '../../utils/routes/jobs';
import { ApplicantList } from '../Applicants/ApplicantList';
import { JOB_WORKFLOW } from '../Applicants/workflows';

export function ApplicantsScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <ApplicantList
      workflow={JOB_WORKFLOW}
      parentId={route.params.jobId}
      emptyAction={
        <Button
          label={t('talent.open')}
          onPress={() => navigation.navigate(HIRING_ROUTES.talentSearch)}
        />
      }
    />
  );
}
