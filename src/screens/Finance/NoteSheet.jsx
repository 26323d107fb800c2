import { STAFF_NOTE_LENGTH, staffNoteSchema } from '@dandali/common/staff.js';
import {
  FormSheet,
  Notice,
  showToast,
  TextField,
  useApiForm,
} from '../../components';

/** States the `consequence` of a staff decision and asks for its reason or reference, which goes to `onSubmit(note)`. */
export function NoteSheet({
  sheet,
  consequence,
  label,
  isMultiline,
  successMessage,
  onSubmit,
  ...sheetProps
}) {
  const form = useApiForm({
    schema: staffNoteSchema,
    defaultValues: { note: '' },
    onSubmit: ({ note }) => onSubmit(note),
    async onSuccess() {
      await sheet.close();
      showToast(successMessage);
    },
  });
  return (
    <FormSheet sheet={sheet} form={form} {...sheetProps}>
      <Notice message={consequence} />
      <TextField
        name="note"
        label={label}
        length={STAFF_NOTE_LENGTH}
        multiline={isMultiline}
        autoCorrect={Boolean(isMultiline)}
      />
    </FormSheet>
  );
}
