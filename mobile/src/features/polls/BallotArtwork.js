import { Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function BallotArtwork() {
  return (
    <ArtworkFrame>
      <Rect x={66} y={32} width={48} height={60} rx={5} fill={artworkColors.white} />
      <Path
        d="M78 58l9 9 16-18"
        stroke={artworkColors.green}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Rect x={46} y={90} width={88} height={58} rx={5} fill={artworkColors.orange} />
      <Rect x={39} y={81} width={102} height={15} rx={5} fill={artworkColors.darkOrange} />
      <Rect x={68} y={119} width={11} height={16} rx={2} fill={artworkColors.cream} />
      <Rect x={84.5} y={107} width={11} height={28} rx={2} fill={artworkColors.amber} />
      <Rect x={101} y={125} width={11} height={10} rx={2} fill={artworkColors.cream} />
      <Rect x={36} y={145} width={108} height={8} rx={4} fill={artworkColors.lightAmber} />
    </ArtworkFrame>
  );
}
