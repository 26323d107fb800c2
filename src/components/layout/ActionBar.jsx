import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';

const VERTICAL_PADDING = 12;

/** The bar pinned to the bottom of a screen, for its main action. */
export function ActionBar(props) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + VERTICAL_PADDING;
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 8,
    paddingTop: VERTICAL_PADDING,
    paddingHorizontal: PAGE_MARGIN,
    borderTopWidth: 1,
  },
});
