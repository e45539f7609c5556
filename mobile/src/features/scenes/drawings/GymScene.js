import { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../../styles/tokens';

export function GymScene() {
  return (
    <>
      <Rect width={390} height={220} fill={artworkColors.paleOrange} />
      <Rect x={78} y={48} width={234} height={84} rx={8} fill={artworkColors.lightBlue} />
      <Circle cx={272} cy={76} r={14} fill={artworkColors.amber} />
      <Path
        d="M80 130v-22h28V90h26v26h30v-16h24v18h26V88h30v26h30v-10h36v26z"
        fill={artworkColors.blue}
        opacity={0.45}
      />
      <Rect
        x={78}
        y={48}
        width={234}
        height={84}
        rx={8}
        stroke={artworkColors.white}
        strokeWidth={5}
        fill="none"
      />
      <Path d="M156 48v84M234 48v84" stroke={artworkColors.white} strokeWidth={4} />
      <Rect y={168} width={390} height={52} fill={artworkColors.lightAmber} />
      <Path d="m46 172 14-58M57 130h38" stroke={artworkColors.navy} strokeWidth={7} strokeLinecap="round" />
      <Path d="m46 102 26 14" stroke={artworkColors.orange} strokeWidth={11} strokeLinecap="round" />
      <Rect x={32} y={168} width={132} height={16} rx={8} fill={artworkColors.navy} />
      <Circle cx={42} cy={176} r={4} fill={artworkColors.orange} />
      <Circle cx={154} cy={176} r={4} fill={artworkColors.orange} />
      <Circle cx={208} cy={162} r={24} fill={artworkColors.green} />
      <Path
        d="M193 158a16 16 0 0 1 13-12"
        stroke={artworkColors.backdrop}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="m262 184 4-34h90l4 34M263 177h96"
        stroke={artworkColors.brown}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Path
        d="M272 139h34M316 139h34M270 165h38M314 165h38"
        stroke={artworkColors.navy}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M279 134v10M299 134v10M323 134v10M343 134v10"
        stroke={artworkColors.orange}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path
        d="M278 160v10M300 160v10M322 160v10M344 160v10"
        stroke={artworkColors.navy}
        strokeWidth={9}
        strokeLinecap="round"
      />
    </>
  );
}
