import {
  PITCH_UPDATE_LENGTH,
  pitchUpdateSchema,
} from '@dandali/common/pitches.js';
import { useTranslation } from 'react-i18next';
import { useCreatePitchUpdate } from '../../api/pitches';
import {
  FormScreen,
  FormSection,
  TextField,
  useApiForm,
  useCloseWithToast,
} from '../../components';

export function PitchUpdateEditorScreen({ route }) {
  const { t } = useTranslation();
  const createUpdate = useCreatePitchUpdate(route.params.pitchId);
  const form = useApiForm({
    schema: pitchUpdateSchema,
    defaultValues: { body: '' },
    onSubmit: createUpdate.mutateAsync,
    onSuccess: useCloseWithToast(t('pitches.updates.posted')),
  });
  return (
    <FormScreen
      form={form}
      title={t('pitches.updates.newTitle')}
      submitLabel={t('pitches.updates.post')}
    >
      <FormSection
        icon="bullhorn-outline"
        title={t('pitches.updates.heading')}
        description={t('pitches.updates.bodyHint')}
      >
        <TextField
          name="body"
          label={t('pitches.updates.body')}
          placeholder={t('pitches.updates.bodyPlaceholder')}
          length={PITCH_UPDATE_LENGTH}
          multiline
          autoFocus
        />
      </FormSection>
    </FormScreen>
  );
}
