import { StyleSheet, View } from 'react-native';
import { Photo } from '../../components/photos/Photo';
import { artworkColors } from '../../styles/tokens';
import { PriceTagArtwork } from './PriceTagArtwork';

/** A listing's cover photo, or an illustration when there is no `url`. `style` sets the size. */
export function ListingThumbnail({ url, style }) {
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.content}>
        {url ? <Photo url={url} style={StyleSheet.absoluteFill} /> : <PriceTagArtwork size="76%" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: artworkColors.cream, overflow: 'hidden' },
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
