import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../controls/SwitchRow';

export function SwitchField({ name, label, hint }) {
  const { field } = useController({ name });
  return (
    <View style={styles.field}>
      <SwitchRow
        title={label}
        subtitle={hint}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's padding, so that its label lines up with the other fields.
  field: { marginVertical: -10, marginHorizontal: -14 },
});
