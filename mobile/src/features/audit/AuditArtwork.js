import { Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function AuditArtwork() {
  return (
    <ArtworkFrame>
      <Rect x={48} y={38} width={84} height={110} rx={10} fill={artworkColors.orange} />
      <Rect x={56} y={50} width={68} height={90} rx={5} fill={artworkColors.white} />
      <Rect x={72} y={31} width={36} height={24} rx={7} fill={artworkColors.amber} />
      <Path
        d="m65 74 4 4 7-8M65 96l4 4 7-8M65 118l4 4 7-8"
        fill="none"
        stroke={artworkColors.green}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M87 74h27M87 96h20M87 118h24"
        stroke={artworkColors.lightAmber}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </ArtworkFrame>
  );
}
