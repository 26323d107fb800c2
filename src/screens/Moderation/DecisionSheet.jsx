import { STAFF_NOTE_LENGTH, staffNoteSchema } from '@dandali/common/staff.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  FormSheet,
  Notice,
  showToast,
  TextField,
  useApiForm,
} from '../../components';

/**
 * Asks for the reason of `decision`, a key under `moderation.decisions`, and passes it to `onSubmit(note)`.
 * The preset reasons of the decision fill the field with one tap.
 */
export function DecisionSheet({
  sheet,
  decision,
  isDestructive,
  subtitle,
  consequence,
  onSubmit,
  onDecided,
}) {
  const { t } = useTranslation();
  const texts = t(`moderation.decisions.${decision}`, { returnObjects: true });
  const form = useApiForm({
    schema: staffNoteSchema,
    defaultValues: { note: '' },
    onSubmit: ({ note }) => onSubmit(note),
    async onSuccess() {
      await sheet.close();
      form.methods.reset();
      onDecided?.();
      showToast(texts.done);
    },
  });
  const currentNote = form.methods.watch('note');

  function applyPreset({ note }) {
    form.methods.setValue('note', note, { shouldValidate: true });
  }

  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={texts.title}
      subtitle={subtitle}
      submitLabel={texts.submit}
      submitVariant={isDestructive ? 'danger' : 'primary'}
    >
      <Notice
        tone={isDestructive ? 'warning' : 'primary'}
        message={consequence ?? texts.consequence}
      />
      <TextField
        name="note"
        label={t('moderation.reason')}
        placeholder={t('moderation.reasonPlaceholder')}
        length={STAFF_NOTE_LENGTH}
        multiline
        style={styles.note}
      />
      <View style={styles.presets}>
        {Object.values(texts.presets).map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.note === currentNote}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1, minHeight: 84 },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginTop: -8,
  },
});
