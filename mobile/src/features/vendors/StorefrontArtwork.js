import { G } from 'react-native-svg';
import { ArtworkFrame } from '../../components/artwork/ArtworkFrame';
import { StorefrontDrawing } from './vendorDrawings';

export function StorefrontArtwork() {
  return (
    <ArtworkFrame>
      <G transform="scale(1.125)">
        <StorefrontDrawing />
      </G>
    </ArtworkFrame>
  );
}
