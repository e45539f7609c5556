import { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../styles/tokens';
import { ArtworkFrame } from './ArtworkFrame';

export function SearchArtwork() {
  return (
    <ArtworkFrame>
      <Rect x={44} y={36} width={76} height={100} rx={8} fill={artworkColors.white} />
      <Path
        d="M58 56h48M58 72h34M58 88h20"
        stroke={artworkColors.lightAmber}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="m126 124 20 20" stroke={artworkColors.brown} strokeWidth={12} strokeLinecap="round" />
      <Circle
        cx={108}
        cy={106}
        r={26}
        fill={artworkColors.cream}
        stroke={artworkColors.orange}
        strokeWidth={8}
      />
      <Path
        d="M95 103a14 14 0 0 1 11-11"
        fill="none"
        stroke={artworkColors.white}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </ArtworkFrame>
  );
}
