import { Circle, Path } from 'react-native-svg';
import { artworkColors } from '../../styles/tokens';
import { ArtworkFrame } from './ArtworkFrame';

export function CloudArtwork() {
  return (
    <ArtworkFrame>
      <Circle cx={120} cy={62} r={22} fill={artworkColors.amber} />
      <Path d="M54 114a21 21 0 0 1-2-42 32 32 0 0 1 62-2 22 22 0 1 1 8 44z" fill={artworkColors.white} />
      <Path d="m94 94-20 30h15l-5 26 24-35H92l8-21z" fill={artworkColors.orange} />
      <Path
        d="m58 126-4 11M124 126l-4 11"
        stroke={artworkColors.lightOrange}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </ArtworkFrame>
  );
}
