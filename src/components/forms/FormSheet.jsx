import { Sheet } from '../overlays/Sheet';
import { OfflineBanner } from '../states/OfflineBanner';
import { ScrollToFieldContext } from './FieldScrollView';
import { Form, FormError, SubmitButton } from './Form';
import { useDiscardGuard } from './useDiscardGuard';

/** A sheet of fields. Closing it keeps the values, and leaving the screen asks before discarding them. */
export function FormSheet({
  form,
  submitLabel,
  submitVariant,
  children,
  ...sheetProps
}) {
  useDiscardGuard(form);
  const footer = (
    <>
      <OfflineBanner isInline />
      <FormError message={form.errorMessage} />
      <SubmitButton label={submitLabel} variant={submitVariant} />
    </>
  );
  return (
    <Form form={form}>
      <Sheet footer={footer} {...sheetProps}>
        {/* An error in the sheet must not scroll a FormScreen behind it. */}
        <ScrollToFieldContext value={null}>{children}</ScrollToFieldContext>
      </Sheet>
    </Form>
  );
}
