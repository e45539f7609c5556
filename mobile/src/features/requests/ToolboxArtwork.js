import { Circle, G, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function ToolboxArtwork() {
  return (
    <ArtworkFrame>
      <G transform="rotate(-14 66 96)">
        <Rect x={60} y={54} width={12} height={52} fill={artworkColors.blue} />
        <Path d="M60 30a17 17 0 1 0 12 0v16H60z" fill={artworkColors.blue} />
      </G>
      <G transform="rotate(14 112 96)">
        <Rect x={107} y={46} width={10} height={60} fill={artworkColors.brown} />
        <Path d="M95 36h22q14 2 17 18l-14-3H95z" fill={artworkColors.navy} />
      </G>
      <Path d="M84 96V72l5-12 5 12v24z" fill={artworkColors.amber} />
      <Rect x={42} y={94} width={96} height={52} rx={8} fill={artworkColors.orange} />
      <Rect x={37} y={90} width={106} height={18} rx={6} fill={artworkColors.darkOrange} />
      <Rect x={79} y={100} width={22} height={20} rx={5} fill={artworkColors.amber} />
      <Circle cx={90} cy={110} r={3} fill={artworkColors.white} />
      <Rect x={34} y={144} width={112} height={8} rx={4} fill={artworkColors.lightAmber} />
    </ArtworkFrame>
  );
}
