import { StyleSheet } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Column } from '../layout/Flex';

/** A recessed area inside a Card. Props go to Column. */
export function Panel(props) {
  const { colors } = useTheme();
  return (
    <Column
      style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
  },
});
