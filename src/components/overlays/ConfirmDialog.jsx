import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Column } from '../layout/Flex';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose(false);
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View
      aria-modal
      role="alertdialog"
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <Pressable
        accessible={false}
        onPress={() => onClose(false)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <Column
        gap={10}
        style={[
          styles.dialog,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <Text variant="header" role="heading">
          {title}
        </Text>
        <ScrollView style={styles.message}>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <Column gap={4}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onClose(false)}
          />
        </Column>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    padding: 22,
    paddingBottom: 12,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  message: { flexGrow: 0, marginBottom: 10 },
});
