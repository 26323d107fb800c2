import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components';
import { useTheme } from '../../providers/ThemeProvider';
import { TRACK_ICONS } from './tracks';

/** The badge of `track`: gold once it is earned, and tinted until then. */
export function TrackEmblem({ track, isEarned, size = 52 }) {
  const { colors } = useTheme();
  const background = isEarned ? colors.coin : colors.primaryContainer;
  const foreground = isEarned ? 'heroEnd' : 'primary';
  return (
    <View style={[styles.emblem, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 48 48">
          <Path
            d="M24 4 41.3 14v20L24 44 6.7 34V14z"
            fill={background}
            stroke={background}
            strokeWidth={8}
            strokeLinejoin="round"
          />
          <Path
            d="M24 4.5 40.9 14.25v19.5L24 43.5 7.1 33.75v-19.5z"
            fill="none"
            stroke={isEarned ? colors.onHero : colors.surface}
            strokeOpacity={0.7}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Icon
        name={TRACK_ICONS[track]}
        size={Math.round(size * 0.44)}
        color={foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
});
