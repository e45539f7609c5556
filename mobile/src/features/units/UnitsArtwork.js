import { Circle, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function UnitsArtwork() {
  return (
    <ArtworkFrame>
      <Circle cx={132} cy={52} r={17} fill={artworkColors.amber} />
      <Rect x={52} y={32} width={76} height={122} rx={6} fill={artworkColors.orange} />
      <Path
        d="M64 52h52M64 76h52M64 100h52"
        stroke={artworkColors.backdrop}
        strokeWidth={15}
        strokeDasharray="12 8"
      />
      <Path d="M77 129a13 13 0 0 1 26 0z" fill={artworkColors.cream} />
      <Rect x={77} y={132} width={26} height={22} fill={artworkColors.navy} />
      <Circle cx={44} cy={141} r={14} fill={artworkColors.green} />
      <Rect x={28} y={150} width={124} height={8} rx={4} fill={artworkColors.lightAmber} />
    </ArtworkFrame>
  );
}
