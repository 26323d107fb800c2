import { mediaUrlSchema } from '@dandali/common/media.js';
import {
  programmeApplicationSchema,
  STATEMENT_LENGTH,
} from '@dandali/common/programmes.js';
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useCreateProgrammeApplication,
  useProgramme,
} from '../../api/programmes';
import {
  CompanyLogo,
  DocumentField,
  EditorLoader,
  FormScreen,
  FormSection,
  ListGroup,
  ListRow,
  showToast,
  TextField,
  useApiForm,
} from '../../components';
import { useDraft } from '../../components/forms/useDraft';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { joinDetails } from '../../utils/format';
import { ACCOUNT_ROUTES } from '../../utils/routes/account';
import { JOB_ROUTES } from '../../utils/routes/jobs';
import { describeDeadline } from './deadlineLabels';
import { UnverifiedWarning } from './UnverifiedWarning';

// The form holds whole uploads instead of their URLs, so that a restored draft can show each file's name and size.
const uploadSchema = z.object({ url: mediaUrlSchema });
const formSchema = programmeApplicationSchema
  .pick({ statement: true })
  .extend({
    requiredUploads: z.array(uploadSchema),
    optionalUpload: uploadSchema.nullable(),
  })
  .transform(({ statement, requiredUploads, optionalUpload }) => ({
    statement,
    docs: [...requiredUploads, optionalUpload]
      .filter(Boolean)
      .map(upload => upload.url),
  }));

function UploadField({ name, label, isOptional }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController({ name });
  return (
    <DocumentField
      ref={field.ref}
      label={label}
      attachLabel={t('programmes.apply.attach', { name: label })}
      isOptional={isOptional}
      error={fieldState.error}
      document={field.value}
      onChange={field.onChange}
      onPreview={() =>
        navigation.navigate(ACCOUNT_ROUTES.document, field.value)
      }
    />
  );
}

function ApplicationForm({ programme }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useDeviceAdapters();
  const createApplication = useCreateProgrammeApplication(programme.id);
  const { organisation, requiredDocuments } = programme;
  const apiForm = useApiForm({
    schema: formSchema,
    defaultValues: {
      statement: '',
      requiredUploads: requiredDocuments.map(() => null),
      optionalUpload: null,
    },
    onSubmit: createApplication.mutateAsync,
    async onSuccess() {
      navigation.replace(JOB_ROUTES.applications, { kind: 'programme' });
      showToast(t('programmes.apply.sent'));
      await permissions.requestPermission('notifications');
    },
  });
  // Uploads are matched to requiredDocuments by index, so a draft is valid for one version of that list.
  const form = useDraft(
    apiForm,
    `programmeApplication:${programme.id}:${requiredDocuments.join()}`,
  );
  return (
    <FormScreen
      form={form}
      title={t('jobs.apply')}
      submitLabel={t('applications.send')}
    >
      <ListGroup>
        <ListRow
          leading={
            <CompanyLogo name={organisation.name} url={organisation.logoUrl} />
          }
          title={programme.title}
          subtitle={joinDetails(organisation.name, describeDeadline(programme))}
        />
      </ListGroup>
      <UnverifiedWarning programme={programme} />
      <FormSection
        icon="account-edit-outline"
        title={t('programmes.apply.statementSection')}
      >
        <TextField
          name="statement"
          label={t('programmes.statement')}
          placeholder={t('programmes.apply.statementPlaceholder')}
          hint={t('programmes.apply.statementHint', STATEMENT_LENGTH)}
          length={STATEMENT_LENGTH}
          multiline
        />
      </FormSection>
      <FormSection
        icon="paperclip"
        title={t('programmes.apply.documentSection')}
        description={t('programmes.apply.documentSectionHint', {
          organisation: organisation.name,
        })}
      >
        {requiredDocuments.map((label, index) => (
          <UploadField
            key={label}
            name={`requiredUploads.${index}`}
            label={label}
          />
        ))}
        {requiredDocuments.length === 0 ? (
          <UploadField
            name="optionalUpload"
            label={t('programmes.supportingDocument')}
            isOptional
          />
        ) : null}
      </FormSection>
    </FormScreen>
  );
}

export function ProgrammeApplyScreen({ route }) {
  const { t } = useTranslation();
  const query = useProgramme(route.params.programmeId);
  return (
    <EditorLoader
      query={query}
      title={t('jobs.apply')}
      renderEditor={programme => <ApplicationForm programme={programme} />}
    />
  );
}
