import { StyleSheet } from 'react-native';
import { RADIUS, TONES } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Column, Row } from '../layout/Flex';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline message on a tinted background. `action` is an optional trailing control. */
export function Notice({
  message,
  tone = 'primary',
  icon = 'information-outline',
  action,
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row
      gap={10}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Column flex={1}>
        <Text variant="secondary" color={foreground} aria-live="polite">
          {message}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: RADIUS.card },
});
