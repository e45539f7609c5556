import { Circle, G, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

/** Shown in place of a photo for a listing that has none. */
export function PriceTagArtwork({ size }) {
  return (
    <ArtworkFrame size={size}>
      <Circle cx={90} cy={90} r={82} fill={artworkColors.backdrop} />
      <Path
        d="M90 44l27 25v66a7 7 0 0 1-7 7H70a7 7 0 0 1-7-7V69z"
        fill={artworkColors.amber}
        transform="rotate(-14 96 20)"
      />
      <G transform="rotate(24 92 80)">
        <Path d="M90 42l30 27v72a7 7 0 0 1-7 7H67a7 7 0 0 1-7-7V69z" fill={artworkColors.orange} />
        <Circle cx={90} cy={64} r={6} fill={artworkColors.backdrop} />
        <Path d="M72 112a18 18 0 0 1 36 0z" fill={artworkColors.cream} />
        <Path d="M90 113V92M90 113 76 98M90 113l14-15" stroke={artworkColors.orange} strokeWidth={2.5} />
        <Rect x={72} y={119} width={36} height={6} rx={3} fill={artworkColors.white} />
      </G>
      <Path
        d="M97 64c-6-22 4-40 20-37s8 24-13 26"
        fill="none"
        stroke={artworkColors.brown}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </ArtworkFrame>
  );
}
