import { Circle, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function MessagesArtwork() {
  return (
    <ArtworkFrame>
      <Path
        d="M46 40h58a18 18 0 0 1 18 18v20a18 18 0 0 1-18 18H50l-22 14V58a18 18 0 0 1 18-18z"
        fill={artworkColors.orange}
      />
      <Rect x={46} y={57} width={58} height={7} rx={3.5} fill={artworkColors.white} />
      <Rect x={46} y={72} width={36} height={7} rx={3.5} fill={artworkColors.lightAmber} />
      <Path
        d="M92 86h44a16 16 0 0 1 16 16v44l-19-13H92a16 16 0 0 1-16-16v-15a16 16 0 0 1 16-16z"
        fill={artworkColors.amber}
      />
      <Circle cx={98} cy={110} r={5} fill={artworkColors.brown} />
      <Circle cx={114} cy={110} r={5} fill={artworkColors.brown} />
      <Circle cx={130} cy={110} r={5} fill={artworkColors.brown} />
    </ArtworkFrame>
  );
}
