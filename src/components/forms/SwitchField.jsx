import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../controls/SwitchRow';

/** `onChange` is optional and runs after the value is stored. */
export function SwitchField({ name, label, hint, onChange }) {
  const { field } = useController({ name });

  function handleChange(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <View style={styles.field}>
      <SwitchRow
        title={label}
        subtitle={hint}
        value={field.value}
        onChange={handleChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's padding, so that its label lines up with the other fields.
  field: { marginVertical: -10, marginHorizontal: -14 },
});
