// Each drawing is centered in a 160 × 160 space and stands on y = 128.
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../styles/tokens';

const { amber, blue, brown, darkGreen, darkOrange, green, lightAmber, lightBlue, navy, orange, white } =
  artworkColors;

export function CoffeeDrawing() {
  return (
    <G>
      <Path
        d="M62 58q-7-7 0-12t0-11M78 58q-7-7 0-12t0-11M94 58q-7-7 0-12t0-11"
        fill="none"
        stroke={white}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={116} cy={89} r={12} fill="none" stroke={darkOrange} strokeWidth={7} />
      <Path d="M40 70h76v18a36 36 0 0 1-36 36h-4a36 36 0 0 1-36-36z" fill={orange} />
      <Ellipse cx={78} cy={70} rx={38} ry={7} fill={white} />
      <Ellipse cx={78} cy={70.5} rx={32} ry={4.5} fill={brown} />
      <Path d="M78 111c-20-12-9-25 0-16 9-9 20 4 0 16z" fill={white} />
      <Path d="M30 120h96q-3 8-14 8H44q-11 0-14-8z" fill={white} />
    </G>
  );
}

export function WasherDrawing() {
  return (
    <G>
      <Rect x={42} y={38} width={76} height={90} rx={9} fill={white} />
      <Rect x={51} y={47} width={22} height={7} rx={3.5} fill={lightBlue} />
      <Circle cx={94} cy={50.5} r={4} fill={amber} />
      <Circle cx={106} cy={50.5} r={4} fill={orange} />
      <Circle cx={80} cy={91} r={27} fill={navy} />
      <Circle cx={80} cy={91} r={21} fill={lightBlue} />
      <Path d="M59 91q10-8 21 0t21 0a21 21 0 0 1-42 0z" fill={blue} />
      <Circle cx={74} cy={101} r={3} fill={white} />
      <Circle cx={132} cy={62} r={7} fill={white} />
      <Circle cx={138} cy={44} r={4} fill={white} />
      <Circle cx={28} cy={88} r={5} fill={white} />
    </G>
  );
}

export function WeightsDrawing() {
  return (
    <G>
      <Rect x={45} y={42} width={38} height={44} rx={15} fill="none" stroke={darkGreen} strokeWidth={9} />
      <Path d="M48 128a33 33 0 1 1 32 0z" fill={darkGreen} />
      <Circle cx={64} cy={96} r={13} fill={green} />
      <Rect x={70} y={108} width={66} height={8} rx={4} fill={navy} />
      <Rect x={76} y={96} width={14} height={32} rx={5} fill={orange} />
      <Rect x={116} y={96} width={14} height={32} rx={5} fill={orange} />
      <Path d="m118 42-14 22h10l-3 18 17-25h-11l6-15z" fill={amber} />
    </G>
  );
}

export function DogDrawing() {
  return (
    <G>
      <Path d="M50 128q2-32 30-32t30 32z" fill={amber} />
      <Path d="M56 103h48l-24 22z" fill={orange} />
      <Rect x={48} y={38} width={64} height={70} rx={31} fill={amber} />
      <Path
        d="M60 41C36 38 26 74 38 84c12 8 20-20 22-43zM100 41c24-3 34 33 22 43-12 8-20-20-22-43z"
        fill={brown}
      />
      <Ellipse cx={80} cy={89} rx={18} ry={15} fill={white} />
      <Path d="M75 93h10v5a5 5 0 0 1-10 0z" fill={orange} />
      <Path d="M70 91q7 5 10-4 3 9 10 4" fill="none" stroke={navy} strokeWidth={2} strokeLinecap="round" />
      <Ellipse cx={80} cy={82} rx={7} ry={5} fill={navy} />
      <Circle cx={68} cy={67} r={3.5} fill={navy} />
      <Circle cx={92} cy={67} r={3.5} fill={navy} />
    </G>
  );
}

export function TruckDrawing() {
  return (
    <G>
      <Rect x={22} y={52} width={78} height={62} rx={6} fill={white} />
      <Rect x={45} y={68} width={32} height={28} rx={3} fill={amber} />
      <Rect x={57} y={68} width={8} height={12} fill={brown} />
      <Path d="M103 70h16q4 0 6 4l13 20v20h-35z" fill={orange} />
      <Path d="M109 77h10l11 17h-21z" fill={lightBlue} />
      <Rect x={20} y={108} width={121} height={8} rx={4} fill={darkOrange} />
      <Circle cx={46} cy={117} r={7.5} fill={white} stroke={navy} strokeWidth={7} />
      <Circle cx={117} cy={117} r={7.5} fill={white} stroke={navy} strokeWidth={7} />
    </G>
  );
}

export function PaintDrawing() {
  return (
    <G>
      <Path d="M84 51h10v22H59v20" fill="none" stroke={navy} strokeWidth={4.5} strokeLinejoin="round" />
      <Rect x={28} y={39} width={60} height={24} rx={7} fill={orange} />
      <Rect x={52} y={88} width={14} height={40} rx={6} fill={brown} />
      <Rect x={86} y={88} width={44} height={40} rx={5} fill={white} />
      <Path d="M86 88h44v10h-16v11a5 5 0 0 1-10 0v-7H86z" fill={orange} />
      <Rect x={83} y={84} width={50} height={7} rx={3.5} fill={navy} />
    </G>
  );
}

export function StorefrontDrawing() {
  return (
    <G>
      <Rect x={36} y={60} width={88} height={68} fill={white} />
      <Rect x={45} y={88} width={38} height={28} rx={3} fill={blue} />
      <Rect x={92} y={88} width={23} height={40} rx={2} fill={brown} />
      <Path
        d="M38 42h84l8 26a10 10 0 0 1-20 0 10 10 0 0 1-20 0 10 10 0 0 1-20 0 10 10 0 0 1-20 0 10 10 0 0 1-20 0z"
        fill={orange}
      />
      <Path d="M55 42h17l-2 26a10 10 0 0 1-20 0zM88 42h17l5 26a10 10 0 0 1-20 0z" fill={lightAmber} />
      <Rect x={34} y={37} width={92} height={7} rx={3.5} fill={darkOrange} />
      <Circle cx={34} cy={118} r={11} fill={green} />
    </G>
  );
}
