import { getUtcDate } from '@dandali/common/deadlines.js';
import {
  ELIGIBILITY_LENGTH,
  MAX_DOCUMENT_COUNT,
  PROGRAMME_DESCRIPTION_LENGTH,
  PROGRAMME_KINDS,
  programmeSchema,
} from '@dandali/common/programmes.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProgramme, useSaveProgramme } from '../../api/programmes';
import {
  ChoiceField,
  CompanyLogo,
  DateField,
  EditorLoader,
  FormScreen,
  IconCircle,
  Notice,
  PhotoField,
  TagsField,
  TextField,
  useApiForm,
  useCloseWithToast,
} from '../../components';
import { formatClosingTime } from '../../utils/deadlines';

const NEW_PROGRAMME_VALUES = {
  kind: 'scholarship',
  title: '',
  award: '',
  eligibility: '',
  description: '',
  deadline: null,
  requiredDocuments: [],
  organisationName: '',
  logoUrl: null,
};

function DeadlineField() {
  const { t } = useTranslation();
  const deadline = useWatch({ name: 'deadline' });
  return (
    <DateField
      name="deadline"
      label={t('programmes.deadline.label')}
      minimumDate={getUtcDate(new Date())}
      hint={
        deadline &&
        t('programmes.editor.deadlineHint', {
          closingTime: formatClosingTime(deadline),
        })
      }
    />
  );
}

function renderLogoPreview(url) {
  return url ? (
    <CompanyLogo url={url} size={72} />
  ) : (
    <IconCircle name="image-plus-outline" size={72} />
  );
}

function ProgrammeFields() {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        name="kind"
        label={t('programmes.kind')}
        options={PROGRAMME_KINDS.map(value => ({
          value,
          label: t(`programmes.kinds.${value}`),
        }))}
      />
      <TextField
        name="title"
        label={t('programmes.editor.title')}
        placeholder={t('programmes.editor.titlePlaceholder')}
        autoCapitalize="words"
        nextField="award"
      />
      <TextField
        name="award"
        label={t('programmes.award')}
        placeholder={t('programmes.editor.awardPlaceholder')}
        isOptional
        nextField="eligibility"
      />
      <TextField
        name="eligibility"
        label={t('programmes.eligibility')}
        placeholder={t('programmes.editor.eligibilityPlaceholder')}
        length={ELIGIBILITY_LENGTH}
        multiline
      />
      <DeadlineField />
      <TextField
        name="description"
        label={t('programmes.about')}
        placeholder={t('programmes.editor.descriptionPlaceholder')}
        length={PROGRAMME_DESCRIPTION_LENGTH}
        isOptional
        multiline
      />
      <TagsField
        name="requiredDocuments"
        label={t('programmes.editor.documents')}
        placeholder={t('programmes.editor.documentsPlaceholder')}
        hint={t('programmes.editor.documentsHint', { max: MAX_DOCUMENT_COUNT })}
        isOptional
      />
      <TextField
        name="organisationName"
        label={t('programmes.editor.organisation')}
        hint={t('programmes.editor.organisationHint')}
        autoCapitalize="words"
        autoComplete="organization"
        isOptional
      />
      <PhotoField
        name="logoUrl"
        addLabel={t('hiring.company.addLogo')}
        changeLabel={t('hiring.company.changeLogo')}
        renderPreview={renderLogoPreview}
      />
    </>
  );
}

/** `programme` is undefined for a new programme. */
function ProgrammeForm({ programme, defaultValues }) {
  const { t } = useTranslation();
  const saveProgramme = useSaveProgramme(programme?.id);
  const form = useApiForm({
    schema: programmeSchema,
    defaultValues,
    onSubmit: saveProgramme.mutateAsync,
    onSuccess: useCloseWithToast(
      programme ? t('common.changesSaved') : t('programmes.editor.published'),
    ),
  });
  return (
    <FormScreen
      form={form}
      title={
        programme
          ? t('programmes.editor.editTitle')
          : t('programmes.provider.post')
      }
      submitLabel={
        programme ? t('common.save') : t('programmes.editor.publish')
      }
    >
      {programme?.verified ? (
        <Notice
          icon="check-decagram-outline"
          message={t('programmes.editor.verificationNotice')}
        />
      ) : null}
      <ProgrammeFields />
    </FormScreen>
  );
}

function ExistingProgrammeEditor({ programmeId }) {
  const { t } = useTranslation();
  const query = useProgramme(programmeId);
  return (
    <EditorLoader
      query={query}
      title={t('programmes.editor.editTitle')}
      renderEditor={programme => (
        <ProgrammeForm
          programme={programme}
          defaultValues={{
            ...programme,
            logoUrl: programme.organisation.logoUrl,
          }}
        />
      )}
    />
  );
}

export function ProgrammeEditorScreen({ route }) {
  const { programmeId, defaultValues } = route.params ?? {};
  return programmeId ? (
    <ExistingProgrammeEditor programmeId={programmeId} />
  ) : (
    <ProgrammeForm
      defaultValues={{ ...NEW_PROGRAMME_VALUES, ...defaultValues }}
    />
  );
}
