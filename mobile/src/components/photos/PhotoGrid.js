import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/tokens';
import { PressArea } from '../PressArea';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

// The photo indexes in each column, and the shape of the whole grid.
const LAYOUTS_BY_COUNT = {
  1: { columns: [[0]], aspectRatio: 3 / 2 },
  2: { columns: [[0], [1]], aspectRatio: 2 },
  3: { columns: [[0], [1, 2]], aspectRatio: 3 / 2 },
  4: {
    columns: [
      [0, 2],
      [1, 3],
    ],
    aspectRatio: 4 / 3,
  },
};

/** Up to four thumbnails that open the full-size `urls` in the viewer. */
export function PhotoGrid({ thumbnailUrls, urls }) {
  const [viewerIndex, setViewerIndex] = useState(null);
  if (urls.length === 0) {
    return null;
  }
  const { columns, aspectRatio } = LAYOUTS_BY_COUNT[urls.length];

  return (
    <View style={[styles.grid, { aspectRatio }]}>
      {columns.map((indexes) => (
        <View key={indexes[0]} style={styles.column}>
          {indexes.map((index) => (
            <PressArea
              key={index}
              aria-label={`Open photo ${index + 1} of ${urls.length}`}
              onPress={() => setViewerIndex(index)}
              style={styles.tile}
            >
              <Photo url={thumbnailUrls[index]} style={StyleSheet.absoluteFill} />
            </PressArea>
          ))}
        </View>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: 3, borderRadius: radii.control, overflow: 'hidden' },
  column: { flex: 1, gap: 3 },
  tile: { flex: 1, backgroundColor: colors.primaryTint },
});
