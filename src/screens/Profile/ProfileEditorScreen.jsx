import {
  BIO_LENGTH,
  HEADLINE_LENGTH,
  publicProfileSchema,
} from '@dandali/common/profile.js';
import { useTranslation } from 'react-i18next';
import { useAccount, useUpdateProfile } from '../../api/account';
import {
  Avatar,
  CountryField,
  EditorLoader,
  FormScreen,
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
      <PhotoField
        name="avatarUrl"
        addLabel={t('profile.addPhoto')}
        changeLabel={t('profile.changePhoto')}
        renderPreview={url => (
          <Avatar name={account.name} url={url} size={96} />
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
