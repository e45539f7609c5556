import { Circle, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function DeckChairArtwork() {
  return (
    <ArtworkFrame>
      <Circle cx={138} cy={50} r={13} fill={artworkColors.amber} />
      <Path d="M72 70v72" stroke={artworkColors.brown} strokeWidth={4} />
      <Path d="M26 76a46 42 0 0 1 92 0z" fill={artworkColors.orange} />
      <Path d="M56 76q0-30 16-42 16 12 16 42z" fill={artworkColors.white} />
      <Path d="m62 126-6 16M122 126l6 16" stroke={artworkColors.navy} strokeWidth={4} strokeLinecap="round" />
      <Path
        d="M48 124h74l24-28"
        stroke={artworkColors.green}
        strokeWidth={11}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Path d="m128 103 8-9" stroke={artworkColors.white} strokeWidth={9} strokeLinecap="round" />
      <Rect x={34} y={140} width={112} height={8} rx={4} fill={artworkColors.lightAmber} />
    </ArtworkFrame>
  );
}
