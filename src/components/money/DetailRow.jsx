import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';

/** One line of a receipt. Other props go to the Text of the value. */
export function DetailRow({ label, value, ...props }) {
  return (
    <Row gap={16} align="flex-start">
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" style={styles.value} {...props}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
