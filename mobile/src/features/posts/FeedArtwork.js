import { Circle, G, Path, Rect } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

/** A lobby notice board. */
export function FeedArtwork() {
  return (
    <ArtworkFrame>
      <Path
        d="M62 48l28-22 28 22"
        fill="none"
        stroke={artworkColors.brown}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Rect
        x={28}
        y={48}
        width={124}
        height={90}
        rx={8}
        fill={artworkColors.lightAmber}
        stroke={artworkColors.brown}
        strokeWidth={5}
      />
      <G transform="rotate(-6 65 92)">
        <Rect x={42} y={64} width={46} height={56} rx={3} fill={artworkColors.white} />
        <Path
          d="M51 84h28M51 94h28M51 104h16"
          stroke={artworkColors.lightOrange}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle cx={65} cy={66} r={4.5} fill={artworkColors.green} />
      </G>
      <G transform="rotate(7 118 96)">
        <Rect x={97} y={74} width={42} height={44} rx={3} fill={artworkColors.orange} />
        <Path d="M118 108c-18-11-10-24 0-15 10-9 18 4 0 15z" fill={artworkColors.white} />
        <Circle cx={118} cy={76} r={4.5} fill={artworkColors.navy} />
      </G>
    </ArtworkFrame>
  );
}
