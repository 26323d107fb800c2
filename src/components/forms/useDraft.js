import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { getAccountStorageKey } from '../../api/accountStorage';
import { useUserId } from '../../api/context';
import { pickChangedValues } from '../../utils/changes';

const SAVE_DELAY_MS = 500;
const MAX_SAVE_DELAY_MS = 3000;

/**
 * Keeps the values of `form` (from `useApiForm`) on the phone, per account and `draftName`, until the form is saved.
 * A null `draftName` keeps nothing. Use the result in place of `form`: leaving the screen then needs no
 * confirmation, and it adds `isDraftLoaded`, `isDraftRestored` and `discardDraft()`.
 * `hasContent(values)` returns false for changed values that must not be stored.
 */
export function useDraft(form, draftName, { hasContent = () => true } = {}) {
  const userId = useUserId();
  const storageKey =
    draftName && getAccountStorageKey(userId, `draft:${draftName}`);
  const [status, setStatus] = useState(storageKey ? 'loading' : 'empty');
  const { isSavedRef } = form;
  const { getValues, reset, subscribe } = form.methods;
  const [initialJson] = useState(() => JSON.stringify(getValues()));

  function writeDraft() {
    const values = getValues();
    const json = JSON.stringify(values);
    return json !== initialJson && hasContent(values) && !isSavedRef.current
      ? AsyncStorage.setItem(storageKey, json)
      : AsyncStorage.removeItem(storageKey);
  }
  const saveDraft = useDebouncedCallback(writeDraft, SAVE_DELAY_MS, {
    maxWait: MAX_SAVE_DELAY_MS,
  });

  useEffect(() => {
    if (!storageKey) {
      return;
    }
    AsyncStorage.getItem(storageKey).then(json => {
      if (json) {
        // The form accepts input during the read, so only the draft's changed fields replace its values.
        const draftValues = pickChangedValues(
          JSON.parse(json),
          JSON.parse(initialJson),
        );
        reset({ ...getValues(), ...draftValues }, { keepDefaultValues: true });
      }
      setStatus(json ? 'restored' : 'empty');
    });
  }, [storageKey, getValues, reset, initialJson]);

  const canSave = Boolean(storageKey) && status !== 'loading';
  useEffect(() => {
    if (!canSave) {
      return undefined;
    }
    // Input that arrived during the read precedes the subscription.
    if (JSON.stringify(getValues()) !== initialJson) {
      saveDraft();
    }
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => saveDraft(),
    });
    return () => {
      unsubscribe();
      saveDraft.flush();
    };
  }, [canSave, saveDraft, subscribe, getValues, initialJson]);

  async function submitForm() {
    await form.submitForm();
    if (storageKey && isSavedRef.current) {
      await AsyncStorage.removeItem(storageKey);
    }
  }

  return {
    ...form,
    submitForm,
    isDirty: form.isDirty && !storageKey,
    isDraftLoaded: status !== 'loading',
    isDraftRestored: status === 'restored',
    discardDraft() {
      reset();
      setStatus('empty');
    },
  };
}
