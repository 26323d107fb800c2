import { codeRequestSchema } from '@dandali/common/auth.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRequestCode, useServerConfig } from '../../api/auth';
import {
  Button,
  Column,
  Form,
  FormError,
  Notice,
  OfflineBanner,
  PhoneField,
  SegmentedControl,
  SubmitButton,
  Text,
  TextField,
  useApiForm,
} from '../../components';
import { usePendingLink } from '../../providers/LinkProvider';
import { AUTH_ROUTES } from '../../utils/routes/auth';
import { useDeviceCountry } from './useDeviceCountry';

const FALLBACK_COUNTRY = 'NG';

// The form keeps both inputs; each schema reads only those of its sign-in method.
const SCHEMAS_BY_METHOD = {
  phone: z.preprocess(
    ({ phone, country, referralCode }) => ({ phone, country, referralCode }),
    codeRequestSchema,
  ),
  email: z.preprocess(
    ({ email, referralCode }) => ({ email, referralCode }),
    codeRequestSchema,
  ),
};

export function SignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCode = useRequestCode();
  const isPhoneAvailable =
    useServerConfig().data?.isPhoneSignInAvailable ?? true;
  const [selectedMethod, setSelectedMethod] = useState('phone');
  const [hasReferralCode, setHasReferralCode] = useState(false);
  const { pendingLink } = usePendingLink();
  const invitationCode =
    pendingLink?.type === 'invitation' ? pendingLink.id : null;
  const method = isPhoneAvailable ? selectedMethod : 'email';
  const form = useApiForm({
    schema: SCHEMAS_BY_METHOD[method],
    defaultValues: {
      phone: '',
      country: useDeviceCountry() ?? FALLBACK_COUNTRY,
      email: '',
      referralCode: '',
    },
    onSubmit: requestCode.mutateAsync,
    onSuccess: (response, destination) =>
      navigation.navigate(AUTH_ROUTES.codeEntry, { destination }),
  });
  const { setValue } = form.methods;

  useEffect(() => {
    if (invitationCode) {
      setValue('referralCode', invitationCode);
      setHasReferralCode(true);
    }
  }, [invitationCode, setValue]);

  const methodOptions = Object.keys(SCHEMAS_BY_METHOD).map(value => ({
    value,
    label: t(`auth.methods.${value}`),
  }));
  const inputLabel = t(`auth.inputLabels.${method}`);
  const inputProps = {
    'aria-label': inputLabel,
    placeholder: inputLabel,
    enterKeyHint: 'send',
    onSubmitEditing: form.submitForm,
  };

  return (
    <Form form={form}>
      <Column gap={16}>
        <Column gap={4}>
          <Text variant="title" role="heading">
            {t('auth.title')}
          </Text>
          <Text color="textSecondary">
            {isPhoneAvailable
              ? t('auth.subtitle')
              : t('auth.emailOnlySubtitle')}
          </Text>
        </Column>
        <OfflineBanner isInline />
        {pendingLink && !invitationCode ? (
          <Notice icon="link-variant" message={t('auth.linkNotice')} />
        ) : null}
        {isPhoneAvailable ? (
          <SegmentedControl
            options={methodOptions}
            value={method}
            onChange={setSelectedMethod}
          />
        ) : null}
        {method === 'phone' ? (
          <PhoneField name="phone" countryName="country" {...inputProps} />
        ) : (
          <TextField
            name="email"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...inputProps}
          />
        )}
        {hasReferralCode ? (
          <TextField
            name="referralCode"
            label={t('auth.referralCode')}
            isOptional
            hint={invitationCode && t('auth.invitationHint')}
            autoFocus={!invitationCode}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={form.submitForm}
          />
        ) : null}
        <FormError message={form.errorMessage} />
        <Column gap={4}>
          <SubmitButton label={t('auth.sendCode')} />
          {hasReferralCode ? null : (
            <Button
              variant="text"
              isCompact
              icon="gift-outline"
              label={t('auth.addReferralCode')}
              onPress={() => setHasReferralCode(true)}
            />
          )}
        </Column>
      </Column>
    </Form>
  );
}
