import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { artworkColors } from '../../styles/tokens';

function PhotoPrint({ transform, skyColor, hillColor }) {
  return (
    <G transform={transform}>
      <Rect width={44} height={50} rx={5} fill={artworkColors.white} stroke={artworkColors.paleOrange} />
      <Rect x={4} y={4} width={36} height={34} rx={2} fill={skyColor} />
      <Circle cx={31} cy={13} r={4.5} fill={artworkColors.amber} />
      <Path d="M4 38v-5l12-15 10 13 5-5 9 9v3z" fill={hillColor} />
    </G>
  );
}

export function PhotoPrintsArtwork() {
  return (
    <Svg aria-hidden width={76} height={62}>
      <PhotoPrint
        transform="translate(1 10) rotate(-11)"
        skyColor={artworkColors.lightBlue}
        hillColor={artworkColors.green}
      />
      <PhotoPrint
        transform="translate(31 4) rotate(8)"
        skyColor={artworkColors.cream}
        hillColor={artworkColors.orange}
      />
    </Svg>
  );
}
