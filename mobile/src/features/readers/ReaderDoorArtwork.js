import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../styles/tokens';

const {
  amber,
  backdrop,
  cream,
  green,
  lightAmber,
  lightGreen,
  lightOrange,
  navy,
  orange,
  paleOrange,
  white,
} = artworkColors;

const CONNECTED_COLORS = {
  wall: cream,
  floor: lightAmber,
  door: orange,
  glass: amber,
  indicator: lightGreen,
};
const UNCONNECTED_COLORS = {
  wall: backdrop,
  floor: paleOrange,
  door: lightOrange,
  glass: paleOrange,
  indicator: white,
};

/** A door with its reader. It fills its parent, and is pale until the reader has connected. */
export function ReaderDoorArtwork({ isConnected }) {
  const { wall, floor, door, glass, indicator } = isConnected ? CONNECTED_COLORS : UNCONNECTED_COLORS;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 200 116" preserveAspectRatio="xMidYMax slice">
      <Rect width={200} height={116} fill={wall} />
      <Path d="M68 38a24 24 0 0 1 48 0z" fill={glass} />
      <Path d="M92 38V14M92 38L75 21M92 38l17-17" stroke={wall} strokeWidth={2} />
      <Rect x={68} y={41} width={48} height={70} rx={2} fill={door} />
      <Circle cx={108} cy={78} r={2.5} fill={white} />
      <Rect x={124} y={58} width={15} height={25} rx={4} fill={navy} />
      <Circle cx={131.5} cy={64} r={2} fill={indicator} />
      <Rect x={127.5} y={70} width={8} height={8} rx={1.5} fill={cream} />
      {isConnected && (
        <Path
          d="M145 64a10 10 0 0 1 0 13M151 59a18 18 0 0 1 0 23"
          fill="none"
          stroke={green}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      )}
      <Circle cx={49} cy={82} r={12} fill={isConnected ? green : lightGreen} />
      <Path d="M40 92h18l-3 17H43z" fill={white} />
      <Rect y={108} width={200} height={8} fill={floor} />
    </Svg>
  );
}
