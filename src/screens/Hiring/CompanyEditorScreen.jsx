import { companySchema } from '@dandali/common/jobs.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCompany, useUpdateCompany } from '../../api/hiring';
import {
  Card,
  CompanyLogo,
  EditorLoader,
  FormScreen,
  PhotoField,
  TextField,
  useApiForm,
  useCloseWithToast,
} from '../../components';
import { JobPreview } from './JobPreview';

function CompanyFields() {
  const { t } = useTranslation();
  const company = useWatch();
  return (
    <>
      <Card gap={16}>
        <PhotoField
          name="logoUrl"
          addLabel={t('hiring.company.addLogo')}
          changeLabel={t('hiring.company.changeLogo')}
          hint={t('hiring.company.logoHint')}
          renderPreview={url => (
            <CompanyLogo name={company.name} url={url} size={72} />
          )}
        />
        <TextField
          name="name"
          label={t('hiring.company.name')}
          hint={t('hiring.company.nameHint')}
          autoCapitalize="words"
          autoComplete="organization"
        />
      </Card>
      <JobPreview job={{ company, type: 'full', remote: true }} />
    </>
  );
}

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
      <CompanyFields />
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
