import { Circle, Path } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { artworkColors } from '../../styles/tokens';

export function ShieldArtwork() {
  return (
    <ArtworkFrame>
      <Path d="M90 32l48 17v38c0 30-20 52-48 63-28-11-48-33-48-63V49z" fill={artworkColors.orange} />
      <Path d="M90 32l48 17v38c0 30-20 52-48 63z" fill={artworkColors.darkOrange} />
      <Circle cx={90} cy={74} r={14} fill={artworkColors.cream} />
      <Path d="M66 114a24 21 0 0 1 48 0z" fill={artworkColors.cream} />
      <Circle cx={130} cy={128} r={18} fill={artworkColors.green} />
      <Path
        d="M122 128l6 6 11-12"
        stroke={artworkColors.white}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </ArtworkFrame>
  );
}
