import { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../styles/tokens';
import { ArtworkFrame } from './ArtworkFrame';

export function DoorArtwork() {
  return (
    <ArtworkFrame>
      <Path d="M58 63a32 32 0 0 1 64 0z" fill={artworkColors.amber} />
      <Path d="M90 64V30M90 64 66 39M90 64l24-25" stroke={artworkColors.backdrop} strokeWidth={3.5} />
      <Rect x={58} y={68} width={64} height={86} rx={4} fill={artworkColors.orange} />
      <Circle cx={111} cy={114} r={4} fill={artworkColors.white} />
      <Rect x={42} y={151} width={96} height={8} rx={4} fill={artworkColors.lightAmber} />
      <Circle cx={146} cy={121} r={15} fill={artworkColors.green} />
      <Path d="M136 133h20l-3 20h-14z" fill={artworkColors.brown} />
    </ArtworkFrame>
  );
}
