import { useTranslation } from 'react-i18next';
import { Card, FormPreview } from '../../components';
import { JobSummary } from '../Jobs/JobSummary';

/** The card that the job list would show for `job`, whose title may still be empty. */
export function JobPreview({ job }) {
  const { t } = useTranslation();
  const title = job.title || t('hiring.editor.untitled');
  return (
    <FormPreview>
      <Card>
        <JobSummary job={{ ...job, title }} />
      </Card>
    </FormPreview>
  );
}
