import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

const {
  amber,
  backdrop,
  blue,
  brown,
  cream,
  green,
  lightAmber,
  lightGreen,
  lightOrange,
  mediumOrange,
  orange,
  white,
} = artworkColors;

/** `x` and `y` locate the bottom left corner. */
function ParcelShape({ x, y, width, height, fill }) {
  return (
    <G transform={`translate(${x} ${y - height})`}>
      <Rect width={width} height={height} rx={4} fill={fill} />
      <Rect x={width / 2 - 6} width={12} height={height * 0.4} fill={backdrop} />
      <Rect x={7} y={height - 15} width={width * 0.32} height={8} rx={2} fill={white} />
    </G>
  );
}

export function PackageArtwork() {
  return (
    <ArtworkFrame>
      <ParcelShape x={38} y={142} width={72} height={56} fill={orange} />
      <ParcelShape x={52} y={84} width={48} height={40} fill={amber} />
      <ParcelShape x={113} y={142} width={36} height={36} fill={green} />
      <Rect x={28} y={141} width={128} height={8} rx={4} fill={lightAmber} />
    </ArtworkFrame>
  );
}

/** The mail room. It fills its parent. */
export function MailRoomArtwork() {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 390 220" preserveAspectRatio="xMidYMid slice">
      <Rect width={390} height={220} fill={cream} />
      <Rect x={226} y={56} width={142} height={76} rx={8} fill={lightAmber} />
      <Path d="M236 78h122M236 110h122" stroke={backdrop} strokeWidth={24} strokeDasharray="26 6" />
      <Path d="M242 74h110M242 106h110" stroke={mediumOrange} strokeWidth={3} strokeDasharray="14 18" />
      <ParcelShape x={96} y={178} width={96} height={66} fill={orange} />
      <ParcelShape x={114} y={110} width={58} height={44} fill={amber} />
      <ParcelShape x={196} y={178} width={64} height={42} fill={blue} />
      <ParcelShape x={40} y={178} width={52} height={46} fill={lightOrange} />
      <Circle cx={332} cy={134} r={21} fill={green} />
      <Circle cx={349} cy={144} r={12} fill={lightGreen} />
      <Path d="M319 150h30l-4 28h-22z" fill={white} />
      <Rect y={178} width={390} height={42} fill={brown} />
    </Svg>
  );
}
