import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Photo } from '../../components/photos/Photo';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { PressArea } from '../../components/PressArea';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, radii, spacing } from '../../styles/tokens';
import { formatCost } from '../../utils/moneyFormat';
import { joinDetails } from '../../utils/textFormat';

function ThumbnailStrip({ thumbnailUrls, urls }) {
  const [viewerIndex, setViewerIndex] = useState(null);
  return (
    <View style={styles.strip}>
      {thumbnailUrls.map((url, index) => (
        <PressArea
          key={url}
          aria-label={`Open photo ${index + 1} of ${urls.length}`}
          onPress={() => setViewerIndex(index)}
        >
          <Photo url={url} style={styles.thumbnail} />
        </PressArea>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

/** The whole text and every photo, so that a manager can decide without leaving the queue. */
export function ReportedContent({ target }) {
  const { currency } = useBuilding();
  return (
    <View style={styles.content}>
      {target.targetType === 'listing' && (
        <AppText variant="bodyStrong">
          {joinDetails(target.title, formatCost(target.priceCents, currency))}
        </AppText>
      )}
      {target.text !== '' && <AppText>{target.text}</AppText>}
      {target.photoUrls.length > 0 && (
        <ThumbnailStrip thumbnailUrls={target.thumbnailUrls} urls={target.photoUrls} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  thumbnail: { width: 72, height: 72, borderRadius: radii.control, backgroundColor: colors.primaryTint },
});
