import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@dandali/common/auth.js';
import { formatPhoneNumber } from '@dandali/common/phone.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useRequestCode, useVerifyCode } from '../../api/auth';
import { translateError } from '../../api/errors';
import { PAGE_MARGIN } from '../../assets/theme';
import {
  Button,
  Column,
  FormError,
  Header,
  Screen,
  showErrorToast,
  showToast,
  Text,
} from '../../components';
import { useSecondsUntil } from '../../utils/useSecondsUntil';
import { SuspendedAccount } from '../Safety/SuspendedAccount';
import { CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';

const RESEND_DELAY_MS = 30 * 1000;
// Keeps the submit button, which is below the input, above the keyboard.
const KEYBOARD_OFFSET = 100;

function ResendButton({ destination, onResent }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const seconds = useSecondsUntil(sentAtMs + RESEND_DELAY_MS);

  function handleSuccess() {
    setSentAtMs(Date.now());
    showToast(t('auth.code.resent'));
    onResent();
  }

  if (seconds > 0) {
    return (
      <Text color="textSecondary" isCentered style={styles.countdown}>
        {t('auth.code.resendCountdown', { seconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="text"
      label={t('auth.code.resend')}
      requiresNetwork
      isLoading={requestCode.isPending}
      onPress={() =>
        requestCode.mutate(destination, {
          onSuccess: handleSuccess,
          onError: showErrorToast,
        })
      }
    />
  );
}

export function CodeEntryScreen({ route }) {
  const { destination } = route.params;
  const { t } = useTranslation();
  const verifyCode = useVerifyCode();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const isCodeRejected = verifyCode.error?.code === 'CODE_INVALID';

  function submitCode(completeCode) {
    if (!verifyCode.isPending) {
      verifyCode.mutate({ ...destination, code: completeCode });
    }
  }

  function handleChange(text) {
    setCode(text);
    if (verifyCode.isError) {
      verifyCode.reset();
    }
  }

  if (verifyCode.error?.code === 'ACCOUNT_SUSPENDED') {
    return <SuspendedAccount note={verifyCode.error.details.note} />;
  }
  return (
    <Screen header={<Header />}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <StepHeading
          icon={destination.email ? 'email-outline' : 'message-text-outline'}
          title={t('auth.code.title')}
        >
          <Text color="onHero">
            {t('auth.code.instructions', { minutes: SIGN_IN_CODE_TTL_MINUTES })}
          </Text>
          <Text variant="heading" color="onHero">
            {destination.email ?? formatPhoneNumber(destination.phone)}
          </Text>
        </StepHeading>
        <CodeInput
          ref={inputRef}
          hasError={isCodeRejected}
          onChange={handleChange}
          onFilled={submitCode}
        />
        <FormError
          message={verifyCode.error && translateError(verifyCode.error)}
        />
        <Column gap={4}>
          <Button
            label={
              verifyCode.isError && !isCodeRejected
                ? t('common.retry')
                : t('auth.code.submit')
            }
            requiresNetwork
            isLoading={verifyCode.isPending}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH || isCodeRejected}
            onPress={() => submitCode(code)}
          />
          <ResendButton
            destination={destination}
            onResent={() => inputRef.current.setValue('')}
          />
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 20,
    paddingTop: 4,
    paddingBottom: 48,
    paddingHorizontal: PAGE_MARGIN,
  },
  countdown: { paddingVertical: 13 },
});
