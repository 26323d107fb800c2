import { createContext, useContext } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../content/Notice';
import { Button } from '../controls/Button';

const ApiFormContext = createContext(null);

export function useParentForm() {
  return useContext(ApiFormContext);
}

/** Connects the fields below it to `form`, the result of `useApiForm`. */
export function Form({ form, children }) {
  return (
    <ApiFormContext value={form}>
      <FormProvider {...form.methods}>{children}</FormProvider>
    </ApiFormContext>
  );
}

export function FormError({ message }) {
  return message ? (
    <Notice tone="error" icon="alert-circle-outline" message={message} />
  ) : null;
}

/** Submits the parent form. It is disabled offline, and while an upload is unfinished or has failed. */
export function SubmitButton({ label, isDisabled, ...props }) {
  const { t } = useTranslation();
  const form = useParentForm();
  return (
    <Button
      label={form.isRetryable ? t('common.retry') : label}
      requiresNetwork
      isLoading={form.isSubmitting}
      isDisabled={isDisabled || form.pendingUploadCount > 0}
      onPress={form.submitForm}
      {...props}
    />
  );
}
