import { StyleSheet } from 'react-native';
import { RADIUS, TONES } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { Row } from '../layout/Flex';
import { Icon } from './Icon';
import { Text } from './Text';

/** A read-only label, such as a status or a skill. `tone` is a key of TONES. */
export function Tag({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon ? <Icon name={icon} size={14} color={foreground} /> : null}
      <Text variant="tag" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

export function TagList({ children }) {
  return (
    <Row gap={6} canWrap>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingVertical: 4,
    paddingHorizontal: 9,
    borderRadius: RADIUS.card,
  },
});
