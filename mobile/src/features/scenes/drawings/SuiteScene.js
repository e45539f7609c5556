import { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../../styles/tokens';
import { PottedPlant } from './PottedPlant';

export function SuiteScene() {
  return (
    <>
      <Rect width={390} height={220} fill={artworkColors.lightAmber} />
      <Rect y={168} width={390} height={52} fill={artworkColors.brown} />
      <Rect
        x={284}
        y={52}
        width={66}
        height={72}
        rx={6}
        fill={artworkColors.navy}
        stroke={artworkColors.backdrop}
        strokeWidth={5}
      />
      <Path d="M322 66a15 15 0 1 0 14 21 13 13 0 0 1-14-21z" fill={artworkColors.cream} />
      <Circle cx={297} cy={68} r={1.5} fill={artworkColors.white} />
      <Circle cx={300} cy={104} r={2} fill={artworkColors.white} />
      <Circle cx={326} cy={111} r={1.5} fill={artworkColors.white} />
      <Path d="M163 84a27 27 0 0 1 54 0z" fill={artworkColors.orange} />
      <Path d="M190 85V56M190 85l-21-21M190 85l21-21" stroke={artworkColors.lightAmber} strokeWidth={3} />
      <Rect x={122} y={96} width={136} height={62} rx={14} fill={artworkColors.darkGreen} />
      <Rect x={134} y={114} width={52} height={26} rx={9} fill={artworkColors.backdrop} />
      <Rect x={194} y={114} width={52} height={26} rx={9} fill={artworkColors.backdrop} />
      <Path d="M124 176v11M256 176v11" stroke={artworkColors.navy} strokeWidth={6} strokeLinecap="round" />
      <Rect x={112} y={134} width={156} height={42} rx={12} fill={artworkColors.white} />
      <Rect x={176} y={124} width={28} height={18} rx={6} fill={artworkColors.amber} />
      <Path d="M110 150h160v22a8 8 0 0 1-8 8H118a8 8 0 0 1-8-8z" fill={artworkColors.orange} />
      <Path d="M110 170h160" stroke={artworkColors.cream} strokeWidth={3} />
      <Circle cx={72} cy={114} r={30} fill={artworkColors.cream} />
      <Path d="M72 120v24" stroke={artworkColors.navy} strokeWidth={4} />
      <Path d="M62 100h20l7 24H55z" fill={artworkColors.white} />
      <Rect x={50} y={142} width={44} height={38} rx={5} fill={artworkColors.backdrop} />
      <Path
        d="M66 153h12M66 168h12"
        stroke={artworkColors.mediumOrange}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <PottedPlant x={356} y={186} />
    </>
  );
}
