import { StyleSheet, View } from 'react-native';
import { useId } from 'react';
import Svg, {
  Defs,
  LinearGradient,
  Path,
  Pattern,
  Rect,
  Stop,
} from 'react-native-svg';
import { RADIUS } from '../../assets/theme';
import { useTheme } from '../../providers/ThemeProvider';

/** The brand surface: a blue gradient under a diamond pattern. Its content uses the `onHero` colour. */
export function Hero({ style, children }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const patternId = useId();
  return (
    <View style={[styles.hero, { backgroundColor: colors.heroStart }, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.heroStart} />
              <Stop offset="1" stopColor={colors.heroEnd} />
            </LinearGradient>
            <Pattern
              id={patternId}
              width={48}
              height={48}
              patternUnits="userSpaceOnUse"
            >
              <Path
                d="M24 3 45 24 24 45 3 24zM24 16l8 8-8 8-8-8z"
                fill="none"
                stroke={colors.onHero}
                strokeOpacity={0.07}
                strokeWidth={1.5}
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 18, gap: 12, borderRadius: RADIUS.hero, overflow: 'hidden' },
});
