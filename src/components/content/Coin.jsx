import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { formatNumber } from '../../utils/format';
import { Row } from '../layout/Flex';
import { Text } from './Text';

export function CoinIcon({ size = 18 }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={12} fill={colors.coin} />
      <Path
        d="M12 6.5 17.5 12 12 17.5 6.5 12z"
        fill="none"
        stroke={colors.onCoin}
        strokeWidth={1.6}
      />
    </Svg>
  );
}

/** The gold pill that shows a number of coins. */
export function CoinAmount({ coins }) {
  const { colors } = useTheme();
  return (
    <Row
      gap={6}
      style={[styles.pill, { backgroundColor: colors.warningContainer }]}
    >
      <CoinIcon />
      <Text
        variant="bodyStrong"
        color="warning"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {formatNumber(coins)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingVertical: 5,
    paddingLeft: 8,
    paddingRight: 10,
    borderRadius: RADIUS.pill,
  },
});
