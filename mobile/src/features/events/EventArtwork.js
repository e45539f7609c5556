import { Circle, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';
import { Balloon } from '../scenes/drawings/Balloon';

const { amber, blue, brown, green, orange, white } = artworkColors;

export function EventArtwork() {
  return (
    <ArtworkFrame>
      <Balloon x={138} y={54} fill={amber} />
      <Rect x={36} y={54} width={92} height={88} rx={10} fill={white} />
      <Path d="M36 80V64a10 10 0 0 1 10-10h72a10 10 0 0 1 10 10v16z" fill={orange} />
      <Path d="M60 46v16M104 46v16" stroke={brown} strokeWidth={6} strokeLinecap="round" />
      <Path d="m82 90 6 13 14 2-10 10 2 14-12-7-12 7 2-14-10-10 14-2z" fill={amber} />
      <Circle cx={28} cy={104} r={4} fill={green} />
      <Circle cx={84} cy={32} r={4} fill={blue} />
    </ArtworkFrame>
  );
}
