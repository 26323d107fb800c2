import { getUtcDate } from '@dandali/common/deadlines.js';
import {
  ELIGIBILITY_LENGTH,
  MAX_DOCUMENT_COUNT,
  PROGRAMME_DESCRIPTION_LENGTH,
  PROGRAMME_KINDS,
} from '@dandali/common/programmes.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CompanyLogo,
  DateField,
  FormSection,
  IconCircle,
  PhotoField,
  TagsField,
  TextField,
  TileChoiceField,
} from '../../components';
import { formatClosingTime } from '../../utils/deadlines';

const KIND_ICONS = {
  scholarship: 'school-outline',
  sponsorship: 'hand-heart-outline',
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

export function ProgrammeFields() {
  const { t } = useTranslation();
  const kindOptions = PROGRAMME_KINDS.map(value => ({
    value,
    label: t(`programmes.kinds.${value}`),
    icon: KIND_ICONS[value],
  }));
  return (
    <>
      <FormSection
        icon="gift-outline"
        title={t('programmes.editor.offerSection')}
      >
        <TileChoiceField
          name="kind"
          label={t('programmes.kind')}
          options={kindOptions}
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
          nextField="description"
        />
        <TextField
          name="description"
          label={t('programmes.about')}
          placeholder={t('programmes.editor.descriptionPlaceholder')}
          length={PROGRAMME_DESCRIPTION_LENGTH}
          isOptional
          multiline
        />
      </FormSection>
      <FormSection
        icon="clipboard-check-outline"
        title={t('programmes.editor.applicationSection')}
      >
        <TextField
          name="eligibility"
          label={t('programmes.eligibility')}
          placeholder={t('programmes.editor.eligibilityPlaceholder')}
          length={ELIGIBILITY_LENGTH}
          multiline
        />
        <DeadlineField />
        <TagsField
          name="requiredDocuments"
          label={t('programmes.editor.documents')}
          placeholder={t('programmes.editor.documentsPlaceholder')}
          hint={t('programmes.editor.documentsHint', {
            max: MAX_DOCUMENT_COUNT,
          })}
          isOptional
        />
      </FormSection>
      <FormSection icon="domain" title={t('programmes.editor.providerSection')}>
        <PhotoField
          name="logoUrl"
          addLabel={t('hiring.company.addLogo')}
          changeLabel={t('hiring.company.changeLogo')}
          hint={t('hiring.company.logoHint')}
          renderPreview={renderLogoPreview}
        />
        <TextField
          name="organisationName"
          label={t('programmes.editor.organisation')}
          hint={t('programmes.editor.organisationHint')}
          autoCapitalize="words"
          autoComplete="organization"
          isOptional
        />
      </FormSection>
    </>
  );
}
