import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ApiContext } from '../../api/context';
import { useDraft } from './useDraft';

const STORAGE_KEY = 'dandali:v1:account:user-1:draft:pitch';
const api = {
  sessionStore: {
    subscribe: () => () => {},
    getSession: () => ({ userId: 'user-1' }),
  },
};

function useDraftedForm() {
  const methods = useForm({ defaultValues: { title: '', summary: '' } });
  return useDraft({ methods, isSavedRef: { current: false } }, 'pitch');
}

/** Sets `title` while the stored draft is still being read, and resolves once it has loaded. */
async function setTitleDuringLoad(title) {
  const hook = renderHook(useDraftedForm, {
    wrapper: ({ children }) => <ApiContext value={api}>{children}</ApiContext>,
  });
  hook.result.current.methods.setValue('title', title);
  await waitFor(() => expect(hook.result.current.isDraftLoaded).toBe(true));
  return hook;
}

beforeEach(() => AsyncStorage.clear());

test('stores a value that was entered before the draft loaded', async () => {
  const { unmount } = await setTitleDuringLoad('Print school');

  unmount();

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(
    '{"title":"Print school","summary":""}',
  );
});

test('merges a value that was entered before the draft loaded', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '{"title":"","summary":"Ink."}');

  const { result } = await setTitleDuringLoad('Print school');

  expect(result.current.methods.getValues()).toEqual({
    title: 'Print school',
    summary: 'Ink.',
  });
});
