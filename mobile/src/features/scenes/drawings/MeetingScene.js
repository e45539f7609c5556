import { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../../styles/tokens';
import { PottedPlant } from './PottedPlant';

export function MeetingScene() {
  return (
    <>
      <Rect width={390} height={220} fill={artworkColors.backdrop} />
      <Rect width={390} height={168} fill={artworkColors.lightGreen} opacity={0.45} />
      <Rect y={168} width={390} height={52} fill={artworkColors.darkGreen} />
      <Rect
        x={134}
        y={48}
        width={122}
        height={66}
        rx={6}
        fill={artworkColors.white}
        stroke={artworkColors.navy}
        strokeWidth={4}
      />
      <Path d="M154 102V86M170 102V76M186 102V62" stroke={artworkColors.orange} strokeWidth={10} />
      <Circle cx={224} cy={82} r={18} fill={artworkColors.amber} />
      <Path d="M224 82V64a18 18 0 0 1 18 18z" fill={artworkColors.blue} />
      <Circle cx={78} cy={78} r={16} fill={artworkColors.white} />
      <Path
        d="M78 68v10l7 5"
        stroke={artworkColors.navy}
        strokeWidth={2.5}
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M84 158v24M70 184h28M292 158v24M278 184h28"
        stroke={artworkColors.navy}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="m62 120 6 36h32M314 120l-6 36h-32"
        stroke={artworkColors.orange}
        strokeWidth={11}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Path
        d="m130 146-8 39M246 146l8 39"
        stroke={artworkColors.brown}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect x={140} y={120} width={36} height={22} rx={3} fill={artworkColors.navy} />
      <Circle cx={158} cy={130} r={3} fill={artworkColors.white} />
      <Rect x={222} y={128} width={12} height={14} rx={3} fill={artworkColors.white} />
      <Circle cx={236} cy={134} r={3} stroke={artworkColors.white} strokeWidth={2} fill="none" />
      <Rect x={104} y={140} width={168} height={10} rx={5} fill={artworkColors.amber} />
      <PottedPlant x={356} y={184} />
    </>
  );
}
