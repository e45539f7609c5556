import { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../../styles/tokens';
import { Balloon } from './Balloon';

const {
  amber,
  backdrop,
  blue,
  brown,
  cream,
  darkOrange,
  green,
  lightAmber,
  lightOrange,
  navy,
  orange,
  white,
} = artworkColors;

// Positions along the curve of the bunting's string.
const PENNANTS = [
  { x: 39, y: 42, angle: 11, fill: orange },
  { x: 78, y: 48, angle: 8, fill: blue },
  { x: 117, y: 53, angle: 6, fill: green },
  { x: 156, y: 56, angle: 3, fill: amber },
  { x: 195, y: 57, angle: 0, fill: orange },
  { x: 234, y: 56, angle: -3, fill: blue },
  { x: 273, y: 53, angle: -6, fill: white },
  { x: 312, y: 48, angle: -8, fill: amber },
  { x: 351, y: 42, angle: -11, fill: green },
];

export function PartyScene() {
  return (
    <>
      <Rect width={390} height={220} fill={cream} />
      <Path d="M105 184a90 90 0 0 1 180 0z" fill={lightAmber} />
      <Path d="M0 33q195 48 390 0" fill="none" stroke={brown} strokeWidth={2} />
      {PENNANTS.map(({ x, y, angle, fill }) => (
        <Path key={x} d="M-13 0h26L0 26z" transform={`translate(${x} ${y}) rotate(${angle})`} fill={fill} />
      ))}
      <Balloon x={44} y={126} fill={amber} />
      <Balloon x={72} y={108} fill={orange} />
      <Balloon x={346} y={128} fill={lightOrange} />
      <Balloon x={318} y={110} fill={green} />
      <Path d="m112 100 6-5M268 98l6 4M18 96l4 5" stroke={orange} strokeWidth={4} strokeLinecap="round" />
      <Path d="m140 90 5 3M286 124l3-6M372 100l-4 5" stroke={blue} strokeWidth={4} strokeLinecap="round" />
      <Path d="M195 130v-26M193 130l-13-17M197 130l13-17" stroke={green} strokeWidth={3} />
      <Circle cx={178} cy={112} r={5} fill={white} stroke={orange} strokeWidth={5} />
      <Circle cx={195} cy={102} r={5} fill={amber} stroke={darkOrange} strokeWidth={5} />
      <Circle cx={212} cy={112} r={5} fill={amber} stroke={white} strokeWidth={5} />
      <Path d="M188 126h14l5 16q1 10-7 10h-10q-8 0-7-10z" fill={blue} />
      <Path d="M138 132h16l-2 20h-12zM236 132h16l-2 20h-12z" fill={backdrop} />
      <Path d="M142 158v28M248 158v28" stroke={navy} strokeWidth={5} />
      <Rect x={124} y={151} width={142} height={9} rx={4.5} fill={navy} />
      <Rect y={182} width={390} height={38} fill={brown} />
    </>
  );
}
