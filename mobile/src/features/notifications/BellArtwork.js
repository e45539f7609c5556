import { Circle, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function BellArtwork() {
  return (
    <ArtworkFrame>
      <Circle cx={88} cy={38} r={7} fill={artworkColors.brown} />
      <Circle cx={88} cy={132} r={13} fill={artworkColors.brown} />
      <Path
        d="M88 41c-22 0-35 17-35 38 0 22-5 30-11 40h92c-6-10-11-18-11-40 0-21-13-38-35-38z"
        fill={artworkColors.amber}
      />
      <Path
        d="M66 80c0-11 4-20 13-24"
        fill="none"
        stroke={artworkColors.cream}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Rect x={36} y={116} width={104} height={13} rx={6.5} fill={artworkColors.orange} />
      <Circle cx={126} cy={56} r={19} fill={artworkColors.green} />
      <Path
        d="m117 56 7 7 12-13"
        fill="none"
        stroke={artworkColors.white}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </ArtworkFrame>
  );
}
