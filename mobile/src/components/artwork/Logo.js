import Svg, { Path } from 'react-native-svg';
import { colors } from '../../styles/tokens';

const FANLIGHT_PATH =
  'M2 24a22 22 0 0 1 44 0zM15.5 24a8.5 8.5 0 0 1 17 0M24 2v13.5M8.4 8.4 18 18M39.6 8.4 30 18';

export function Logo({ width = 42, color = colors.primary }) {
  return (
    <Svg aria-hidden width={width} height={(width * 26) / 48} viewBox="0 0 48 26">
      <Path d={FANLIGHT_PATH} fill="none" stroke={color} strokeWidth={2.8} strokeLinejoin="round" />
    </Svg>
  );
}
