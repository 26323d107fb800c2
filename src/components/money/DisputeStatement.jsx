import { StyleSheet } from 'react-native';
import { useTheme } from '../../providers/ThemeProvider';
import { Text } from '../content/Text';
import { Column } from '../layout/Flex';

/** What one party wrote about a dispute. */
export function DisputeStatement({ label, text }) {
  const { colors } = useTheme();
  return (
    <Column gap={2} style={[styles.statement, { borderColor: colors.border }]}>
      <Text variant="secondary">{label}</Text>
      <Text>{text}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  statement: { paddingLeft: 12, borderLeftWidth: 3 },
});
