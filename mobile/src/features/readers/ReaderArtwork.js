import { Circle, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function ReaderArtwork({ size }) {
  return (
    <ArtworkFrame size={size}>
      <Rect x={60} y={38} width={60} height={104} rx={14} fill={artworkColors.navy} />
      <Circle cx={90} cy={54} r={5} fill={artworkColors.lightGreen} />
      <Rect x={70} y={68} width={40} height={40} rx={7} fill={artworkColors.cream} />
      <Path d="M77 75h11v11H77zM92 75h11v11H92zM77 90h11v11H77zM96 94h7v7h-7z" fill={artworkColors.orange} />
      <Path d="M79 130a11 11 0 0 1 22 0z" fill={artworkColors.amber} />
      <Path
        d="M132 76a24 24 0 0 1 0 28M144 66a40 40 0 0 1 0 48M48 76a24 24 0 0 0 0 28M36 66a40 40 0 0 0 0 48"
        fill="none"
        stroke={artworkColors.lightOrange}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </ArtworkFrame>
  );
}
