import { useState } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '../layout/ActionBar';
import { Row } from '../layout/Flex';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { FieldScrollView } from './FieldScrollView';
import { Form, FormError, SubmitButton } from './Form';
import { useDiscardGuard } from './useDiscardGuard';

// Reserves space below the focused input for its error message.
const FOCUSED_INPUT_MARGIN = 36;

/**
 * A screen of fields with a submit button that stays above the keyboard.
 * `footer` goes above the button, and `summary` beside it.
 */
export function FormScreen({
  form,
  title,
  header = <Header title={title} />,
  submitLabel,
  footer,
  summary,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  useDiscardGuard(form);

  const actionBar = (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ActionBar
        onLayout={event => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        <FormError message={form.errorMessage ?? form.validationSummary} />
        {footer}
        <Row>
          {summary}
          <SubmitButton label={submitLabel} flex={summary ? undefined : 1} />
        </Row>
      </ActionBar>
    </KeyboardStickyView>
  );
  return (
    <Form form={form}>
      <Screen header={header} footer={actionBar}>
        <FieldScrollView
          bottomOffset={actionBarHeight - insets.bottom + FOCUSED_INPUT_MARGIN}
        >
          {children}
        </FieldScrollView>
      </Screen>
    </Form>
  );
}
