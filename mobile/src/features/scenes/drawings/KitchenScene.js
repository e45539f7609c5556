import { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../../styles/tokens';

const {
  amber,
  backdrop,
  blue,
  brown,
  darkGreen,
  darkOrange,
  green,
  lightAmber,
  lightBlue,
  mediumOrange,
  navy,
  orange,
  white,
} = artworkColors;

const CABINET_OFFSETS = [12, 106, 200, 294];

export function KitchenScene() {
  return (
    <>
      <Rect width={390} height={220} fill={lightBlue} />
      <Rect y={112} width={390} height={50} fill={white} opacity={0.6} />
      <Rect x={66} y={64} width={18} height={26} rx={4} fill={amber} />
      <Rect x={90} y={72} width={18} height={18} rx={4} fill={white} />
      <Circle cx={126} cy={68} r={11} fill={green} />
      <Path d="M117 76h18l-3 14h-12z" fill={orange} />
      <Rect x={56} y={90} width={90} height={5} rx={2.5} fill={brown} />
      <Path d="M252 56h84" stroke={brown} strokeWidth={4} strokeLinecap="round" />
      <Path d="M272 56v22M302 56v26M322 56v24" stroke={navy} strokeWidth={3} />
      <Circle cx={272} cy={89} r={15} fill={navy} />
      <Path d="M294 82h16a8 8 0 0 1-16 0z" fill={orange} />
      <Rect x={316} y={78} width={12} height={17} rx={3} fill={amber} />
      <Path
        d="M178 94q-7-8 0-15t0-15M195 88q-7-8 0-15t0-15M212 94q-7-8 0-15t0-15"
        fill="none"
        stroke={white}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="M152 127h86" stroke={darkOrange} strokeWidth={7} strokeLinecap="round" />
      <Path d="M161 118h68v26a12 12 0 0 1-12 12h-44a12 12 0 0 1-12-12z" fill={orange} />
      <Circle cx={195} cy={103} r={5} fill={navy} />
      <Path d="M157 119q38-27 76 0z" fill={darkOrange} />
      <Circle cx={84} cy={133} r={10} fill={orange} />
      <Circle cx={112} cy={134} r={9} fill={green} />
      <Circle cx={99} cy={129} r={10} fill={amber} />
      <Path d="M68 136h60q-3 22-30 22t-30-22z" fill={blue} />
      <Path d="M260 158q0-26 32-26t32 26z" fill={mediumOrange} />
      <Path
        d="m277 147 5-7M290 146l5-7M303 148l5-7"
        stroke={backdrop}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect y={164} width={390} height={56} fill={darkGreen} />
      <Rect y={156} width={390} height={10} fill={lightAmber} />
      {CABINET_OFFSETS.map((x) => (
        <Rect key={x} x={x} y={175} width={84} height={60} rx={5} fill={green} />
      ))}
    </>
  );
}
