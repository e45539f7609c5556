import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { artworkColors } from '../../../styles/tokens';

const BULB_CENTERS = [
  [30, 63],
  [70, 72],
  [110, 74],
  [152, 69],
  [238, 69],
  [282, 74],
  [324, 71],
  [364, 61],
];

export function TerraceScene() {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={artworkColors.lightOrange} />
          <Stop offset={1} stopColor={artworkColors.cream} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={190} fill={`url(#${gradientId})`} />
      <Circle cx={266} cy={120} r={38} fill={artworkColors.backdrop} />
      <Path
        d="M0 116h40V96h36v42h30v-28h42v34h44v-20h34v24h70v-46h38v26h56v44H0z"
        fill={artworkColors.mediumOrange}
      />
      <Path d="M0 44q98 46 195 6 97 40 195-6" stroke={artworkColors.brown} strokeWidth={2} fill="none" />
      {BULB_CENTERS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={5} fill={artworkColors.white} />
      ))}
      <Rect y={168} width={390} height={52} fill={artworkColors.brown} />
      <Rect x={52} y={140} width={128} height={28} rx={8} fill={artworkColors.backdrop} />
      <Rect x={44} y={158} width={144} height={24} rx={8} fill={artworkColors.white} />
      <Rect x={64} y={144} width={24} height={18} rx={5} fill={artworkColors.orange} />
      <Rect x={218} y={160} width={66} height={8} rx={4} fill={artworkColors.navy} />
      <Path d="M228 166v20M274 166v20" stroke={artworkColors.navy} strokeWidth={4} />
      <Circle cx={338} cy={138} r={23} fill={artworkColors.green} />
      <Path d="M324 158h28l-4 28h-20z" fill={artworkColors.backdrop} />
    </>
  );
}
