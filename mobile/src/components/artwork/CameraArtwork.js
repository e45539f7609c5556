import { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../styles/tokens';
import { ArtworkFrame } from './ArtworkFrame';

export function CameraArtwork() {
  return (
    <ArtworkFrame>
      <Path d="m66 62 8-16h32l8 16z" fill={artworkColors.darkOrange} />
      <Rect x={36} y={58} width={108} height={74} rx={12} fill={artworkColors.orange} />
      <Circle cx={90} cy={95} r={22} fill={artworkColors.navy} stroke={artworkColors.cream} strokeWidth={8} />
      <Circle cx={84} cy={89} r={4.5} fill={artworkColors.white} />
      <Circle cx={128} cy={73} r={5} fill={artworkColors.amber} />
    </ArtworkFrame>
  );
}
