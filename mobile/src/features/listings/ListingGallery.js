import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../components/photos/Photo';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { PressArea } from '../../components/PressArea';
import { colors, radii, spacing } from '../../styles/tokens';
import { PriceTagArtwork } from './PriceTagArtwork';

function PageIndicator({ urls, pageIndex }) {
  return (
    <View style={styles.indicator}>
      {urls.map((url, index) => (
        <View key={url} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

/** The hero of a listing: photos that swipe sideways and open in the viewer. */
export function ListingGallery({ urls, height }) {
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(null);

  if (urls.length === 0) {
    return (
      <View style={styles.artwork}>
        <PriceTagArtwork size={200} />
      </View>
    );
  }

  const renderPage = (url, index) => (
    <PressArea
      aria-label={`Open photo ${index + 1} of ${urls.length}`}
      onPress={() => setViewerIndex(index)}
      style={styles.page}
    >
      <Photo url={url} style={styles.page} />
    </PressArea>
  );

  return (
    <>
      <PhotoPager urls={urls} height={height} onIndexChange={setPageIndex} renderPage={renderPage} />
      {urls.length > 1 && <PageIndicator urls={urls} pageIndex={pageIndex} />}
      {viewerIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: { flex: 1 },
  indicator: {
    position: 'absolute',
    // HeroScreen's body overlaps the hero by its corner radius.
    bottom: radii.sheet + spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 5,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.surface, opacity: 0.6 },
  currentDot: { width: 16, opacity: 1 },
});
