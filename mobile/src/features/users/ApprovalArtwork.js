import { Circle, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function ApprovalArtwork() {
  return (
    <ArtworkFrame>
      <Rect x={46} y={38} width={84} height={108} rx={10} fill={artworkColors.orange} />
      <Rect x={54} y={48} width={68} height={90} rx={5} fill={artworkColors.white} />
      <Rect x={72} y={31} width={32} height={20} rx={6} fill={artworkColors.amber} />
      <Circle cx={88} cy={73} r={10} fill={artworkColors.lightOrange} />
      <Path d="M70 103a18 17 0 0 1 36 0z" fill={artworkColors.lightOrange} />
      <Path d="M68 114h34M68 126h22" stroke={artworkColors.cream} strokeWidth={5} strokeLinecap="round" />
      <Circle cx={128} cy={126} r={23} fill={artworkColors.green} />
      <Path
        d="m118 126 7 8 14-16"
        fill="none"
        stroke={artworkColors.white}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </ArtworkFrame>
  );
}
