import { Circle, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function MarketStallArtwork() {
  return (
    <ArtworkFrame>
      <Path d="M46 66v56M134 66v56" stroke={artworkColors.brown} strokeWidth={5} />
      <Path
        d="M50 36h80l15 28H35zM57 63a11 11 0 0 0 22 0zM101 63a11 11 0 0 0 22 0z"
        fill={artworkColors.white}
      />
      <Path
        d="M50 36h16l-9 28a11 11 0 0 1-22 0zM82 36h16l3 28a11 11 0 0 1-22 0zM114 36h16l15 28a11 11 0 0 1-22 0z"
        fill={artworkColors.orange}
      />
      <Circle cx={72} cy={96} r={11} fill={artworkColors.green} />
      <Path d="M63 103h18l-3 15H66z" fill={artworkColors.brown} />
      <Circle cx={107} cy={110} r={9} fill={artworkColors.darkOrange} />
      <Path d="M99 85h16l6 18H93z" fill={artworkColors.amber} />
      <Rect x={42} y={120} width={96} height={32} rx={4} fill={artworkColors.lightAmber} />
      <Rect x={35} y={117} width={110} height={9} rx={4.5} fill={artworkColors.orange} />
    </ArtworkFrame>
  );
}
