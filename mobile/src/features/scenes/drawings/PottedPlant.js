import { G, Path } from 'react-native-svg';
import { artworkColors } from '../../../styles/tokens';

/** `x` and `y` are the center of the pot's base. */
export function PottedPlant({ x, y, potColor = artworkColors.white }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0-24C-15-42-12-66 0-80 12-66 15-42 0-24z" fill={artworkColors.darkGreen} />
      <Path d="M0-22C-18-26-27-42-26-60-10-54 0-42 0-22z" fill={artworkColors.green} />
      <Path d="M0-22C18-26 27-40 26-56 10-52 0-40 0-22z" fill={artworkColors.lightGreen} />
      <Path d="M-15-27h30L11 0h-22z" fill={potColor} />
    </G>
  );
}
