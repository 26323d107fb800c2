import { companySchema } from '@dandali/common/jobs.js';
import { useTranslation } from 'react-i18next';
import { useCompany, useUpdateCompany } from '../../api/hiring';
import {
  CompanyLogo,
  EditorLoader,
  FormScreen,
  PhotoField,
  TextField,
  useApiForm,
  useCloseWithToast,
} from '../../components';

function CompanyForm({ company }) {
  const { t } = useTranslation();
  const updateCompany = useUpdateCompany();
  const form = useApiForm({
    schema: companySchema,
    defaultValues: company,
    onSubmit: updateCompany.mutateAsync,
    onSuccess: useCloseWithToast(t('common.changesSaved')),
  });
  return (
    <FormScreen
      form={form}
      title={t('hiring.company.title')}
      submitLabel={t('common.save')}
    >
      <PhotoField
        name="logoUrl"
        addLabel={t('hiring.company.addLogo')}
        changeLabel={t('hiring.company.changeLogo')}
        renderPreview={url => (
          <CompanyLogo name={company.name} url={url} size={96} />
        )}
      />
      <TextField
        name="name"
        label={t('hiring.company.name')}
        hint={t('hiring.company.nameHint')}
        autoCapitalize="words"
        autoComplete="organization"
      />
    </FormScreen>
  );
}

export function CompanyEditorScreen() {
  const { t } = useTranslation();
  const query = useCompany();
  return (
    <EditorLoader
      query={query}
      title={t('hiring.company.title')}
      renderEditor={company => <CompanyForm company={company} />}
    />
  );
}
