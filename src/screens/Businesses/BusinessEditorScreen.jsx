import {
  BUSINESS_DESCRIPTION_LENGTH,
  businessSchema,
} from '@dandali/common/businesses.js';
import { normalizeLine } from '@dandali/common/text.js';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOwnBusiness, useUpdateBusiness } from '../../api/businesses';
import {
  Card,
  CompanyLogo,
  CountryField,
  EditorLoader,
  FormPreview,
  FormScreen,
  FormSection,
  IconCircle,
  PhotoField,
  SelectField,
  showToast,
  SwitchField,
  TextField,
  useApiForm,
} from '../../components';
import { BusinessSummary } from './BusinessCard';
import { listCategoryOptions } from './businessLabels';
import { BusinessGate } from './BusinessGate';

const LOGO_SIZE = 72;

function getSaveLabels(t, { wasPublished, isPublished }) {
  if (!isPublished) {
    return {
      submitLabel: t('businesses.editor.saveDraft'),
      successMessage: t('businesses.editor.draftSaved'),
    };
  }
  if (wasPublished) {
    return {
      submitLabel: t('common.save'),
      successMessage: t('common.changesSaved'),
    };
  }
  return {
    submitLabel: t('businesses.editor.publish'),
    successMessage: t('businesses.editor.published'),
  };
}

function BusinessPreview() {
  const { t } = useTranslation();
  const values = useWatch();
  const business = {
    ...values,
    name: values.name.trim() || t('businesses.profile.unnamed'),
    excerpt: normalizeLine(values.description),
  };
  return (
    <FormPreview>
      <Card gap={10}>
        <BusinessSummary business={business} />
      </Card>
    </FormPreview>
  );
}

function BusinessForm({ business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateBusiness = useUpdateBusiness();
  const form = useApiForm({
    schema: businessSchema,
    defaultValues: business,
    onSubmit: updateBusiness.mutateAsync,
    onSuccess: handleSaved,
  });
  const { submitLabel, successMessage } = getSaveLabels(t, {
    wasPublished: business.published,
    isPublished: form.methods.watch('published'),
  });

  function handleSaved() {
    navigation.goBack();
    showToast(successMessage);
  }

  function renderLogo(url) {
    return url ? (
      <CompanyLogo name={business.name} url={url} size={LOGO_SIZE} />
    ) : (
      <IconCircle name="storefront-plus-outline" size={LOGO_SIZE} />
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('businesses.editor.title')}
      submitLabel={submitLabel}
    >
      <BusinessPreview />
      <FormSection
        icon="storefront-outline"
        title={t('businesses.editor.sections.identity')}
      >
        <PhotoField
          name="logoUrl"
          addLabel={t('businesses.editor.addLogo')}
          changeLabel={t('businesses.editor.changeLogo')}
          hint={t('businesses.editor.logoHint')}
          renderPreview={renderLogo}
        />
        <TextField
          name="name"
          label={t('businesses.editor.name')}
          autoCapitalize="words"
          autoComplete="organization"
          nextField="description"
        />
        <SelectField
          name="category"
          label={t('businesses.category')}
          placeholder={t('businesses.editor.chooseCategory')}
          options={listCategoryOptions(t)}
        />
        <TextField
          name="description"
          label={t('businesses.editor.description')}
          placeholder={t('businesses.editor.descriptionPlaceholder')}
          length={BUSINESS_DESCRIPTION_LENGTH}
          multiline
        />
      </FormSection>
      <FormSection
        icon="map-marker-outline"
        title={t('businesses.editor.sections.location')}
      >
        <CountryField />
        <TextField
          name="city"
          label={t('businesses.editor.city')}
          autoCapitalize="words"
          isOptional
          nextField="openingHours"
        />
        <TextField
          name="openingHours"
          label={t('businesses.openingHours')}
          placeholder={t('businesses.editor.openingHoursPlaceholder')}
          isOptional
        />
      </FormSection>
      <Card>
        <SwitchField
          name="published"
          label={t('businesses.editor.visibility')}
          hint={t('businesses.editor.visibilityHint')}
        />
      </Card>
    </FormScreen>
  );
}

function OwnBusinessEditor() {
  const { t } = useTranslation();
  return (
    <EditorLoader
      query={useOwnBusiness()}
      title={t('businesses.editor.title')}
      renderEditor={business => <BusinessForm business={business} />}
    />
  );
}

export function BusinessEditorScreen() {
  return (
    <BusinessGate>
      <OwnBusinessEditor />
    </BusinessGate>
  );
}
