import { StyleSheet } from 'react-native';
import { Column, IconCircle, Row, Text } from '../../components';

/** Looks like a ListRow, but never truncates its text. */
export function ExplanationRow({ icon, tone, title, message }) {
  return (
    <Row gap={12} align="flex-start" style={styles.row}>
      <IconCircle name={icon} tone={tone} />
      <Column flex={1}>
        <Text variant="label">{title}</Text>
        <Text variant="secondary">{message}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, paddingHorizontal: 14 },
});
