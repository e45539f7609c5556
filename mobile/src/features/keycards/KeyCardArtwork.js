import { Circle, G, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function KeyCardArtwork() {
  return (
    <ArtworkFrame>
      <G transform="rotate(-12 90 90)">
        <Rect x={34} y={46} width={108} height={70} rx={10} fill={artworkColors.lightAmber} />
      </G>
      <Rect x={34} y={62} width={112} height={72} rx={10} fill={artworkColors.orange} />
      <Path d="M46 94a19 19 0 0 1 38 0z" fill={artworkColors.cream} />
      <Path d="M65 95V73M65 95 50 79M65 95l15-16" stroke={artworkColors.orange} strokeWidth={2.5} />
      <Path d="M49 109h42M49 121h24" stroke={artworkColors.white} strokeWidth={6} strokeLinecap="round" />
      <Circle cx={134} cy={126} r={19} fill={artworkColors.green} />
      <Path
        d="m125 126 7 7 11-13"
        fill="none"
        stroke={artworkColors.white}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </ArtworkFrame>
  );
}
