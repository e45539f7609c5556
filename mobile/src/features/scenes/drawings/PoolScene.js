import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../../styles/tokens';
import { PottedPlant } from './PottedPlant';

export function PoolScene() {
  return (
    <>
      <Rect width={390} height={220} fill={artworkColors.lightBlue} />
      <Path
        d="M88 116V76a29 29 0 0 1 58 0v40zM166 116V76a29 29 0 0 1 58 0v40zM244 116V76a29 29 0 0 1 58 0v40z"
        fill={artworkColors.cream}
      />
      <Circle cx={195} cy={92} r={16} fill={artworkColors.amber} />
      <Path
        d="M88 116V76a29 29 0 0 1 58 0v40zM166 116V76a29 29 0 0 1 58 0v40zM244 116V76a29 29 0 0 1 58 0v40z"
        stroke={artworkColors.white}
        strokeWidth={4}
        fill="none"
      />
      <Path
        d="M117 47v69M195 47v69M273 47v69M88 76h58M166 76h58M244 76h58"
        stroke={artworkColors.white}
        strokeWidth={3}
      />
      <Rect y={126} width={390} height={14} fill={artworkColors.white} />
      <Rect y={138} width={390} height={82} fill={artworkColors.blue} />
      <Path
        d="M20 160q8-6 16 0t16 0t16 0M182 154q8-6 16 0t16 0t16 0M196 182q8-6 16 0t16 0t16 0M44 186q8-6 16 0t16 0M330 174q8-6 16 0t16 0t16 0"
        stroke={artworkColors.lightBlue}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
      <Ellipse cx={128} cy={167} rx={27} ry={11} stroke={artworkColors.white} strokeWidth={11} fill="none" />
      <Ellipse
        cx={128}
        cy={167}
        rx={27}
        ry={11}
        stroke={artworkColors.orange}
        strokeWidth={11}
        strokeDasharray="17 14.2"
        fill="none"
      />
      <Path
        d="M284 176v-54a9 9 0 0 1 18 0v8M310 176v-54a9 9 0 0 1 18 0v8M284 148h26M284 163h26"
        stroke={artworkColors.navy}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
      <PottedPlant x={40} y={133} potColor={artworkColors.orange} />
    </>
  );
}
