import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../../styles/tokens';
import { PottedPlant } from './PottedPlant';

export function LoungeScene() {
  return (
    <>
      <Rect width={390} height={220} fill={artworkColors.cream} />
      <Rect y={168} width={390} height={52} fill={artworkColors.mediumOrange} />
      <Ellipse cx={160} cy={185} rx={112} ry={9} fill={artworkColors.lightOrange} />
      <Rect x={112} y={54} width={44} height={50} rx={4} fill={artworkColors.white} />
      <Path d="M119 97V78a15 15 0 0 1 30 0v19z" fill={artworkColors.orange} />
      <Rect x={166} y={64} width={44} height={40} rx={4} fill={artworkColors.white} />
      <Circle cx={198} cy={76} r={5} fill={artworkColors.amber} />
      <Path d="m172 98 12-19 9 12 5-5 7 12z" fill={artworkColors.green} />
      <Path d="M98 172v12M222 172v12" stroke={artworkColors.brown} strokeWidth={5} strokeLinecap="round" />
      <Rect x={90} y={118} width={140} height={46} rx={14} fill={artworkColors.darkGreen} />
      <Rect x={104} y={129} width={26} height={24} rx={6} fill={artworkColors.amber} />
      <Rect x={190} y={129} width={26} height={24} rx={6} fill={artworkColors.backdrop} />
      <Rect x={88} y={150} width={144} height={24} rx={7} fill={artworkColors.lightGreen} />
      <Rect x={78} y={136} width={20} height={38} rx={9} fill={artworkColors.green} />
      <Rect x={222} y={136} width={20} height={38} rx={9} fill={artworkColors.green} />
      <Rect x={278} width={76} height={110} fill={artworkColors.lightAmber} />
      <Circle
        cx={316}
        cy={76}
        r={19}
        fill={artworkColors.backdrop}
        stroke={artworkColors.amber}
        strokeWidth={3}
      />
      <Rect x={272} y={110} width={88} height={62} fill={artworkColors.white} />
      <Rect x={265} y={105} width={102} height={9} rx={4} fill={artworkColors.brown} />
      <Path d="M290 172v-22a26 26 0 0 1 52 0v22z" fill={artworkColors.navy} />
      <Path
        d="M316 170c-18 0-18-16-9-24l4 5c0-7 3-12 8-16 1 10 12 14 12 23 0 8-7 12-15 12z"
        fill={artworkColors.orange}
      />
      <Path d="M316 170c-9 0-8-9 1-17 7 8 8 17-1 17z" fill={artworkColors.amber} />
      <PottedPlant x={40} y={182} />
    </>
  );
}
