import { Circle, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

const DOT_POSITIONS = [69, 83, 97, 111];

export function PadlockArtwork() {
  return (
    <ArtworkFrame size={132}>
      <Path d="M66 80V62a24 24 0 0 1 48 0v18" fill="none" stroke={artworkColors.amber} strokeWidth={11} />
      <Rect x={44} y={76} width={92} height={66} rx={12} fill={artworkColors.orange} />
      <Rect x={56} y={96} width={68} height={26} rx={13} fill={artworkColors.white} />
      {DOT_POSITIONS.map((x) => (
        <Circle key={x} cx={x} cy={109} r={4} fill={artworkColors.navy} />
      ))}
    </ArtworkFrame>
  );
}
