import { JOB_DESCRIPTION_LENGTH } from '@dandali/common/jobs.js';
import { useTranslation } from 'react-i18next';
import {
  CountryField,
  FormSection,
  SwitchField,
  TagsField,
  TextField,
  TileChoiceField,
} from '../../components';
import { listJobTypeOptions } from '../Jobs/jobTypes';

export function JobFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormSection
        icon="briefcase-outline"
        title={t('hiring.editor.roleSection')}
        description={t('hiring.editor.roleSectionHint')}
      >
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
        <TileChoiceField
          name="type"
          label={t('jobs.jobType')}
          options={listJobTypeOptions(t)}
        />
      </FormSection>
      <FormSection
        icon="map-marker-outline"
        title={t('hiring.editor.locationSection')}
      >
        <CountryField />
        <SwitchField
          name="remote"
          label={t('jobs.remote')}
          hint={t('hiring.editor.remoteHint')}
        />
      </FormSection>
      <FormSection icon="cash-multiple" title={t('hiring.editor.paySection')}>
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
      </FormSection>
    </>
  );
}
