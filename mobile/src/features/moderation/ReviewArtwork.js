import { Circle, Path } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function ReviewArtwork() {
  return (
    <ArtworkFrame>
      <Path d="M90 34l46 16v40c0 30-20 50-46 60-26-10-46-30-46-60V50z" fill={artworkColors.green} />
      <Path d="M90 34l46 16v40c0 30-20 50-46 60z" fill={artworkColors.darkGreen} />
      <Path
        d="M69 91l15 15 28-31"
        fill="none"
        stroke={artworkColors.white}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M146 24l4 10 10 4-10 4-4 10-4-10-10-4 10-4z" fill={artworkColors.amber} />
      <Circle cx={34} cy={122} r={6} fill={artworkColors.orange} />
    </ArtworkFrame>
  );
}
