import Svg, { Circle } from 'react-native-svg';
import { artworkColors } from '../../styles/tokens';

/** The round backdrop of an empty-state drawing. Children draw in a 180 × 180 space. */
export function ArtworkFrame({ size = 180, children }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 180 180">
      <Circle cx={90} cy={90} r={82} fill={artworkColors.paleOrange} opacity={0.6} />
      {children}
    </Svg>
  );
}
