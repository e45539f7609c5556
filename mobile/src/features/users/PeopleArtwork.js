import { Circle, Path } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function PeopleArtwork({ size }) {
  return (
    <ArtworkFrame size={size}>
      <Circle cx={50} cy={80} r={14} fill={artworkColors.brown} />
      <Path d="M26 128v-6a24 24 0 0 1 48 0v6z" fill={artworkColors.green} />
      <Circle cx={130} cy={80} r={14} fill={artworkColors.mediumOrange} />
      <Path d="M106 128v-6a24 24 0 0 1 48 0v6z" fill={artworkColors.amber} />
      <Circle cx={90} cy={68} r={20} fill={artworkColors.lightAmber} />
      <Path d="M69 68a21 21 0 1 1 42 0c-10 0-22-4-27-10-3 6-9 9-15 10z" fill={artworkColors.navy} />
      <Path d="M56 136v-8a34 34 0 0 1 68 0v8z" fill={artworkColors.orange} />
    </ArtworkFrame>
  );
}
