import {
  EARLIEST_BIRTH_DATE,
  MINIMUM_AGE,
  profileSetupSchema,
} from '@dandali/common/profile.js';
import { useTranslation } from 'react-i18next';
import { useCompleteProfile } from '../../api/account';
import { useSignOut } from '../../api/auth';
import {
  Column,
  CountryField,
  DateField,
  FormScreen,
  Header,
  IconCircle,
  Text,
  TextField,
  useApiForm,
  useConfirm,
} from '../../components';
import { formatIsoDate } from '../../utils/dates';
import { useDeviceCountry } from './useDeviceCountry';

const INITIAL_BIRTH_DATE = '2000-01-01';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const signOut = useSignOut();
  const completeProfile = useCompleteProfile();
  const form = useApiForm({
    schema: profileSetupSchema,
    defaultValues: { name: '', country: useDeviceCountry(), dob: null },
    onSubmit: completeProfile.mutateAsync,
  });

  async function handleBack() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.setup.leave.title'),
      message: t('auth.setup.leave.message'),
      confirmLabel: t('auth.setup.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  return (
    <FormScreen
      form={form}
      header={<Header onBack={handleBack} />}
      submitLabel={t('auth.setup.submit')}
    >
      <IconCircle name="account-outline" size={56} />
      <Column gap={4}>
        <Text variant="title" role="heading">
          {t('auth.setup.title')}
        </Text>
        <Text color="textSecondary">{t('auth.setup.subtitle')}</Text>
      </Column>
      <TextField
        name="name"
        label={t('profile.name')}
        hint={t('auth.setup.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <CountryField />
      <DateField
        name="dob"
        label={t('auth.setup.birthDate')}
        hint={t('auth.setup.birthDateHint', { minimumAge: MINIMUM_AGE })}
        initialDate={INITIAL_BIRTH_DATE}
        minimumDate={EARLIEST_BIRTH_DATE}
        maximumDate={formatIsoDate()}
        startsOnYear
      />
    </FormScreen>
  );
}
