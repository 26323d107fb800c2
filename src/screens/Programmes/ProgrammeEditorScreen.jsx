import { programmeSchema } from '@dandali/common/programmes.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { useProgramme, useSaveProgramme } from '../../api/programmes';
import {
  Card,
  EditorLoader,
  FormPreview,
  FormScreen,
  Notice,
  useApiForm,
  useCloseWithToast,
} from '../../components';
import { ProgrammeFields } from './ProgrammeFields';
import { ProgrammeSummary } from './ProgrammeSummary';
import { ProviderGate } from './ProviderGate';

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

function ProgrammePreview() {
  const { t } = useTranslation();
  const memberName = useAccount().data?.name ?? '';
  const { kind, title, award, deadline, organisationName, logoUrl } =
    useWatch();
  const programme = {
    kind,
    title: title || t('programmes.editor.untitled'),
    award,
    deadline,
    isOpen: true,
    organisation: { name: organisationName || memberName, logoUrl },
  };
  return (
    <FormPreview>
      <Card>
        <ProgrammeSummary programme={programme} />
      </Card>
    </FormPreview>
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
      <ProgrammePreview />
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
  return (
    <ProviderGate>
      {programmeId ? (
        <ExistingProgrammeEditor programmeId={programmeId} />
      ) : (
        <ProgrammeForm
          defaultValues={{ ...NEW_PROGRAMME_VALUES, ...defaultValues }}
        />
      )}
    </ProviderGate>
  );
}
