import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';

/** One line of a receipt. A long value moves below its label. Other props go to the Text of the value. */
export function DetailRow({ label, value, ...props }) {
  return (
    <Row gap={16} rowGap={0} align="flex-start" justify="space-between" canWrap>
      <Text color="textSecondary">{label}</Text>
      <Text variant="label" style={styles.value} {...props}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '100%' },
});
