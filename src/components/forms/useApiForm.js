import { serializeIssue } from '@dandali/common/fieldErrors.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateError, translateFieldError } from '../../api/errors';

const PARSE_OPTIONS = {
  error: issue => translateFieldError(serializeIssue(issue)),
};

/**
 * A react-hook-form form that validates with the server's `schema` and then calls `onSubmit(values)`.
 * A failure keeps the values and shows at its field or as `errorMessage`; a success calls `onSuccess(result, values)`.
 */
export function useApiForm({ schema, defaultValues, onSubmit, onSuccess }) {
  const { t } = useTranslation();
  const methods = useForm({
    resolver: zodResolver(schema, PARSE_OPTIONS),
    defaultValues,
  });
  const [submitError, setSubmitError] = useState(null);
  const [pendingUploadCount, setPendingUploadCount] = useState(0);
  // Refs, because a second tap or a navigation event can arrive before the next render.
  const isSubmittingRef = useRef(false);
  const isSavedRef = useRef(false);
  const { errors, isDirty, isSubmitting } = methods.formState;

  function showSubmitError(error) {
    const fieldErrors = (error.details?.fields ?? []).filter(
      ({ path }) => path && methods.getValues(path) !== undefined,
    );
    for (const fieldError of fieldErrors) {
      methods.setError(fieldError.path, {
        message: translateFieldError(fieldError),
      });
    }
    setSubmitError(fieldErrors.length > 0 ? null : error);
  }

  async function sendValues(values) {
    let result;
    try {
      result = await onSubmit(values);
    } catch (error) {
      showSubmitError(error);
      return;
    }
    isSavedRef.current = true;
    await onSuccess?.(result, values);
  }

  async function submitForm() {
    if (isSubmittingRef.current || pendingUploadCount > 0) {
      return;
    }
    isSubmittingRef.current = true;
    setSubmitError(null);
    try {
      await methods.handleSubmit(sendValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return {
    methods,
    submitForm,
    isDirty,
    isSubmitting,
    isSavedRef,
    errorMessage: submitError && translateError(submitError),
    validationSummary:
      Object.keys(errors).length > 0 ? t('forms.checkFields') : null,
    isRetryable: ['TIMEOUT', 'NETWORK_ERROR'].includes(submitError?.code),
    pendingUploadCount,
    setPendingUploadCount,
  };
}
