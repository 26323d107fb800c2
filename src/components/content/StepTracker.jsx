import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../providers/ThemeProvider';
import { formatShortDay } from '../../utils/dates';
import { Column, Row } from '../layout/Flex';
import { Icon } from './Icon';
import { Text } from './Text';

function Connector({ isVisible, isReached }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.connector,
        isVisible && {
          backgroundColor: isReached ? colors.primary : colors.border,
        },
      ]}
    />
  );
}

/** A horizontal timeline of `steps` (`{ label, time }`). A step with a time has been reached. */
export function StepTracker({ steps }) {
  const currentIndex = steps.findLastIndex(step => step.time);
  return (
    <Row gap={0} align="flex-start">
      {steps.map(({ label, time }, index) => (
        <Column key={label} flex={1} gap={2}>
          <Row gap={0}>
            <Connector
              isVisible={index > 0}
              isReached={index <= currentIndex}
            />
            <Icon
              name={time ? 'check-circle' : 'circle-outline'}
              size={20}
              color={time ? 'primary' : 'outline'}
            />
            <Connector
              isVisible={index < steps.length - 1}
              isReached={index < currentIndex}
            />
          </Row>
          <Text
            variant="tag"
            color={time ? 'text' : 'textSecondary'}
            isCentered
            maxFontSizeMultiplier={1.2}
            style={index === currentIndex && styles.currentLabel}
          >
            {label}
          </Text>
          {time ? (
            <Text
              variant="caption"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={1.2}
              style={styles.date}
            >
              {formatShortDay(time)}
            </Text>
          ) : null}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, height: 2 },
  date: { paddingHorizontal: 6 },
  currentLabel: { fontWeight: '700' },
});
