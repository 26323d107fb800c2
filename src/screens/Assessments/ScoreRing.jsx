import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';

const SIZE = 144;
const STROKE_WIDTH = 12;
const CENTER = SIZE / 2;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** A percentage inside a ring, for use on a Hero. `color` is a colour token. */
export function ScoreRing({ score, color }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.ring}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING_PROPS} stroke={colors.heroHighlight} />
          <Circle
            {...RING_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
      </View>
      <Text variant="display" color="onHero" maxFontSizeMultiplier={1.2}>
        {t('assessments.score', { score })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
