import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/photos/Photo';
import { PressArea } from '../../components/PressArea';
import { StatusPill } from '../../components/StatusPill';
import { colors, radii, sizes, spacing } from '../../styles/tokens';

const LAYOUTS_BY_COLUMN_COUNT = {
  1: { width: '100%', aspectRatio: 16 / 9 },
  2: { width: '50%', aspectRatio: 1 },
  3: { width: '33.33%', aspectRatio: 1 },
};

/** Photos with remove buttons. `trailing` takes the rest of the last row, and `hasCover` marks the first photo. */
export function PhotoTiles({ photos, columnCount, hasCover = false, trailing, onRemove }) {
  const { width, aspectRatio } = LAYOUTS_BY_COLUMN_COUNT[columnCount];
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.uri} style={[styles.cell, { width }]}>
          <View style={[styles.tile, { aspectRatio }]}>
            <Photo url={photo.uri} label={`Photo ${index + 1}`} style={StyleSheet.absoluteFill} />
            <PressArea
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo)}
              style={styles.removeButton}
            >
              <View style={styles.removeCircle}>
                <Icon name="close" size={16} color={colors.inverseText} />
              </View>
            </PressArea>
            {hasCover && index === 0 && <StatusPill label="Cover" tone="primary" style={styles.coverPill} />}
          </View>
        </View>
      ))}
      {trailing && <View style={[styles.cell, styles.trailingCell]}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  trailingCell: { flexGrow: 1, flexBasis: '30%' },
  tile: { borderRadius: radii.control, backgroundColor: colors.primaryTint, overflow: 'hidden' },
  removeButton: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 6,
  },
  removeCircle: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.darkSurface },
  coverPill: { position: 'absolute', bottom: 6, left: 6 },
});
