import {
  EARLIEST_BIRTH_DATE,
  MINIMUM_AGE,
  profileSetupSchema,
} from '@dandali/common/profile.js';
import { useTranslation } from 'react-i18next';
import { useCompleteProfile } from '../../api/account';
import { useSignOut } from '../../api/auth';
import {
  Card,
  CountryField,
  DateField,
  FormScreen,
  Header,
  Text,
  TextField,
  useApiForm,
  useConfirm,
} from '../../components';
import { formatIsoDate } from '../../utils/dates';
import { StepHeading } from './StepHeading';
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
      <StepHeading icon="hand-wave-outline" title={t('auth.setup.title')}>
        <Text color="onHero">{t('auth.setup.subtitle')}</Text>
      </StepHeading>
      <Card gap={16}>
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
      </Card>
    </FormScreen>
  );
}
