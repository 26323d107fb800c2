import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { PAGE_MARGIN, RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';

function ToastCard({ icon, color, message }) {
  const { colors } = useTheme();
  if (!message) {
    return null;
  }
  return (
    <Row
      gap={10}
      style={[
        styles.toast,
        {
          backgroundColor: colors[`${color}Container`],
          borderColor: colors[color],
          boxShadow: `0 4px 16px ${colors.shadow}`,
        },
      ]}
    >
      <Icon name={icon} color={color} />
      <Text variant="bodyStrong">{message}</Text>
    </Row>
  );
}

const TOAST_CONFIG = {
  success: ({ text1 }) => (
    <ToastCard icon="check-circle" color="success" message={text1} />
  ),
  error: ({ text1 }) => (
    <ToastCard icon="alert-circle" color="error" message={text1} />
  ),
};

/** Renders toasts in a native layer above any open sheet. */
export function ToastHost() {
  return (
    <TrueSheetOverlay>
      <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 56} />
    </TrueSheetOverlay>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: PAGE_MARGIN,
    paddingVertical: 14,
    paddingHorizontal: 18,
    borderWidth: 1,
    borderRadius: RADIUS.hero,
  },
});
