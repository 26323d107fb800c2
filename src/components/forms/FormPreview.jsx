import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Flex';

/** Frames a read-only rendering of the form's values. Screen readers skip it, because it repeats the fields. */
export function FormPreview({ children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column
      aria-hidden
      gap={8}
      style={[styles.frame, { backgroundColor: colors.primaryContainer }]}
    >
      <Row gap={6} style={styles.caption}>
        <Icon name="eye-outline" size={16} color="primary" />
        <Text variant="secondaryStrong" color="primary">
          {t('forms.preview')}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 8, borderRadius: RADIUS.hero, pointerEvents: 'none' },
  caption: { paddingTop: 2, paddingHorizontal: 6 },
});
