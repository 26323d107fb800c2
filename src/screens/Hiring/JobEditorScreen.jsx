import { JOB_DESCRIPTION_LENGTH, jobSchema } from '@dandali/common/jobs.js';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { useCreateJob, useUpdateJob } from '../../api/hiring';
import { useJob } from '../../api/jobs';
import {
  ChoiceField,
  CountryField,
  EditorLoader,
  FormScreen,
  SwitchField,
  TagsField,
  TextField,
  useApiForm,
  useCloseWithToast,
} from '../../components';
import { listJobTypeOptions } from '../Jobs/jobTypes';

const NEW_JOB_VALUES = {
  title: '',
  description: '',
  type: 'full',
  remote: false,
  salaryText: '',
  skills: [],
};

function JobForm({
  defaultValues,
  mutation,
  title,
  submitLabel,
  successMessage,
}) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: jobSchema,
    defaultValues,
    onSubmit: mutation.mutateAsync,
    onSuccess: useCloseWithToast(successMessage),
  });
  return (
    <FormScreen form={form} title={title} submitLabel={submitLabel}>
      <TextField
        name="title"
        label={t('hiring.editor.title')}
        placeholder={t('hiring.editor.titlePlaceholder')}
        autoCapitalize="words"
        nextField="description"
      />
      <TextField
        name="description"
        label={t('jobs.about')}
        placeholder={t('hiring.editor.descriptionPlaceholder')}
        length={JOB_DESCRIPTION_LENGTH}
        multiline
      />
      <ChoiceField
        name="type"
        label={t('jobs.jobType')}
        options={listJobTypeOptions(t)}
      />
      <CountryField />
      <SwitchField
        name="remote"
        label={t('jobs.remote')}
        hint={t('hiring.editor.remoteHint')}
      />
      <TextField
        name="salaryText"
        label={t('jobs.pay')}
        placeholder={t('hiring.editor.payPlaceholder')}
        hint={t('hiring.editor.payHint')}
        isOptional
        nextField="skills"
      />
      <TagsField
        name="skills"
        label={t('profile.skills')}
        placeholder={t('profile.skillsPlaceholder')}
        hint={t('hiring.editor.skillsHint')}
        isOptional
      />
    </FormScreen>
  );
}

function NewJobEditor() {
  const { t } = useTranslation();
  const country = useAccount().data?.country;
  const createJob = useCreateJob();
  return (
    <JobForm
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
  return jobId ? <ExistingJobEditor jobId={jobId} /> : <NewJobEditor />;
}
