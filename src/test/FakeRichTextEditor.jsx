import { useImperativeHandle, useState } from 'react';
import { TextInput } from 'react-native';

/** A text input whose text is the HTML. It exposes the latest command as `appliedFormat` or `insertedUrl`. */
export function FakeRichTextEditor({ ref, label, initialHtml, onChange }) {
  const [commandProps, setCommandProps] = useState({});
  useImperativeHandle(ref, () => ({
    applyFormat: appliedFormat => setCommandProps({ appliedFormat }),
    insertLink: insertedUrl => setCommandProps({ insertedUrl }),
    dismissKeyboard: jest.fn(),
  }));
  return (
    <TextInput
      aria-label={label}
      defaultValue={initialHtml}
      onChangeText={onChange}
      {...commandProps}
    />
  );
}
