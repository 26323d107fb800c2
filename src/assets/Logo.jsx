import Svg, { Path } from 'react-native-svg';
import { LIGHT_COLORS } from './theme';

export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Path
        fillRule="evenodd"
        fill={LIGHT_COLORS.brand}
        d="M28 18h21a30 30 0 0 1 0 60H28a6 6 0 0 1-6-6V24a6 6 0 0 1 6-6zM49 30 31 48l18 18 18-18z"
      />
      <Path fill={LIGHT_COLORS.coin} d="M49 38l10 10-10 10-10-10z" />
    </Svg>
  );
}
