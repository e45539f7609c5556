import { Circle, Path } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function ReceiptArtwork() {
  return (
    <ArtworkFrame>
      <Path
        d="M50 42a8 8 0 0 1 8-8h62a8 8 0 0 1 8 8v104l-13-8-13 8-13-8-13 8-13-8-13 8z"
        fill={artworkColors.white}
      />
      <Path d="M73 66a16 16 0 0 1 32 0z" fill={artworkColors.orange} />
      <Path
        d="M65 84h48M65 99h36M65 114h26"
        stroke={artworkColors.lightAmber}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Circle cx={128} cy={120} r={21} fill={artworkColors.green} />
      <Path
        d="m119 120 6 7 12-14"
        stroke={artworkColors.white}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </ArtworkFrame>
  );
}
