import { Ellipse, G, Path } from 'react-native-svg';
import { artworkColors } from '../../../styles/tokens';

export function Balloon({ x, y, fill }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0 20q-7 16 0 32t0 32" fill="none" stroke={artworkColors.brown} strokeWidth={1.5} />
      <Path d="m0 16-4 8h8z" fill={fill} />
      <Ellipse rx={16} ry={19} fill={fill} />
      <Ellipse cx={-6} cy={-7} rx={3} ry={5} fill={artworkColors.white} opacity={0.55} />
    </G>
  );
}
