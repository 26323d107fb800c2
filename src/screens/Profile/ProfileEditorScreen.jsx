import {
  BIO_LENGTH,
  HEADLINE_LENGTH,
  publicProfileSchema,
} from '@dandali/common/profile.js';
import { useTranslation } from 'react-i18next';
import { useAccount, useUpdateProfile } from '../../api/account';
import {
  Avatar,
  Card,
  CountryField,
  EditorLoader,
  FormScreen,
  FormSection,
  PhotoField,
  TagsField,
  TextField,
  useApiForm,
  useCloseWithToast,
} from '../../components';

function ProfileForm({ account }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = useApiForm({
    schema: publicProfileSchema,
    defaultValues: account,
    onSubmit: updateProfile.mutateAsync,
    onSuccess: useCloseWithToast(t('common.changesSaved')),
  });
  return (
    <FormScreen
      form={form}
      title={t('profile.edit')}
      submitLabel={t('common.save')}
    >
      <Card gap={16}>
        <PhotoField
          name="avatarUrl"
          addLabel={t('profile.addPhoto')}
          changeLabel={t('profile.changePhoto')}
          hint={t('profile.photoHint')}
          renderPreview={url => (
            <Avatar name={account.name} url={url} size={72} />
          )}
        />
        <TextField
          name="name"
          label={t('profile.name')}
          autoComplete="name"
          autoCapitalize="words"
          nextField="headline"
        />
        <TextField
          name="headline"
          label={t('profile.headline')}
          placeholder={t('profile.headlinePlaceholder')}
          length={HEADLINE_LENGTH}
          isOptional
          nextField="bio"
        />
        <CountryField />
      </Card>
      <FormSection
        icon="briefcase-outline"
        title={t('profile.workSection')}
        description={t('profile.workSectionHint')}
      >
        <TextField
          name="bio"
          label={t('profile.bio')}
          placeholder={t('profile.ownBioEmpty')}
          length={BIO_LENGTH}
          isOptional
          multiline
        />
        <TagsField
          name="skills"
          label={t('profile.skills')}
          placeholder={t('profile.skillsPlaceholder')}
          hint={t('profile.skillsHint')}
          isOptional
        />
      </FormSection>
    </FormScreen>
  );
}

export function ProfileEditorScreen() {
  const { t } = useTranslation();
  const query = useAccount();
  return (
    <EditorLoader
      query={query}
      title={t('profile.edit')}
      renderEditor={account => <ProfileForm account={account} />}
    />
  );
}
