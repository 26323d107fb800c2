import { jobSchema } from '@dandali/common/jobs.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { useCompany, useCreateJob, useUpdateJob } from '../../api/hiring';
import { useJob } from '../../api/jobs';
import {
  EditorLoader,
  FormScreen,
  useApiForm,
  useCloseWithToast,
} from '../../components';
import { JobFields } from './JobFields';
import { JobPreview } from './JobPreview';
import { EmployerGate } from './EmployerGate';

const NEW_JOB_VALUES = {
  title: '',
  description: '',
  type: 'full',
  remote: false,
  salaryText: '',
  skills: [],
};

function DraftPreview({ company }) {
  const values = useWatch();
  return <JobPreview job={{ ...values, company }} />;
}

function JobForm({
  company,
  defaultValues,
  mutation,
  title,
  submitLabel,
  successMessage,
}) {
  const form = useApiForm({
    schema: jobSchema,
    defaultValues,
    onSubmit: mutation.mutateAsync,
    onSuccess: useCloseWithToast(successMessage),
  });
  return (
    <FormScreen form={form} title={title} submitLabel={submitLabel}>
      <JobFields />
      {company ? <DraftPreview company={company} /> : null}
    </FormScreen>
  );
}

function NewJobEditor() {
  const { t } = useTranslation();
  const country = useAccount().data?.country;
  const company = useCompany().data;
  const createJob = useCreateJob();
  return (
    <JobForm
      company={company}
      defaultValues={{ ...NEW_JOB_VALUES, country }}
      mutation={createJob}
      title={t('hiring.postRole')}
      submitLabel={t('hiring.editor.publish')}
      successMessage={t('hiring.editor.published')}
    />
  );
}

function ExistingJobEditor({ jobId }) {
  const { t } = useTranslation();
  const query = useJob(jobId);
  const updateJob = useUpdateJob(jobId);
  const title = t('hiring.editRole');
  return (
    <EditorLoader
      query={query}
      title={title}
      renderEditor={job => (
        <JobForm
          company={job.company}
          defaultValues={job}
          mutation={updateJob}
          title={title}
          submitLabel={t('common.save')}
          successMessage={t('common.changesSaved')}
        />
      )}
    />
  );
}

export function JobEditorScreen({ route }) {
  const jobId = route.params?.jobId;
  return (
    <EmployerGate>
      {jobId ? <ExistingJobEditor jobId={jobId} /> : <NewJobEditor />}
    </EmployerGate>
  );
}
