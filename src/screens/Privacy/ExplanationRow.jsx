import { StyleSheet } from 'react-native';
import { Explanation } from '../../components/content/Explanation';

/** Looks like a ListRow, but never truncates its text. */
export function ExplanationRow(props) {
  return <Explanation style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, paddingHorizontal: 14 },
});
