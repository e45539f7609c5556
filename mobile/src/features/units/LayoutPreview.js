import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { artworkColors, colors, radii, spacing, tones } from '../../styles/tokens';
import { formatCount } from '../../utils/textFormat';

const MAX_SHOWN_COUNT = 4;

/** Keeps the first two items and the last one. A null stands for those between. */
function elideMiddle(items) {
  return items.length > MAX_SHOWN_COUNT ? [items[0], items[1], null, items[items.length - 1]] : items;
}

function FloorRow({ units }) {
  return (
    <View style={styles.floor}>
      {elideMiddle(units).map((unit) =>
        unit ? (
          <View key={unit.label} style={styles.window}>
            <AppText
              variant="label"
              align="center"
              numberOfLines={1}
              ellipsizeMode="head"
              maxFontSizeMultiplier={1.3}
            >
              {unit.label}
            </AppText>
          </View>
        ) : (
          <Icon key="elided" name="dots-horizontal" size={16} color={colors.inverseText} />
        ),
      )}
    </View>
  );
}

/** Draws `units` as a facade, top floor first. `units` is empty while the layout is incomplete. */
export function LayoutPreview({ units }) {
  const floors = [...new Set(units.map((unit) => unit.floor))];
  if (units.length === 0) {
    return (
      <View style={[styles.backdrop, styles.emptyBackdrop]}>
        <Icon name="office-building-outline" size={48} color={colors.primary} />
        <AppText color={tones.neutral.text} align="center">
          Fill in the floors and units to see your building.
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.backdrop}>
      <AppText variant="heading" align="center" aria-live="polite">
        {formatCount(units.length, 'unit')} on {formatCount(floors.length, 'floor')}
      </AppText>
      <View style={[styles.shrub, styles.leftShrub]} />
      <View style={[styles.shrub, styles.rightShrub]} />
      <View style={styles.facade}>
        {elideMiddle(floors).map((floor) =>
          floor === null ? (
            <Icon key="elided" name="dots-vertical" size={14} color={colors.inverseText} />
          ) : (
            <FloorRow key={floor} units={units.filter((unit) => unit.floor === floor)} />
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the fields below from moving as the preview changes.
  backdrop: {
    minHeight: 188,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: artworkColors.cream,
    overflow: 'hidden',
  },
  emptyBackdrop: { justifyContent: 'center', paddingTop: 0 },
  facade: {
    width: '100%',
    maxWidth: 250,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: 6,
    padding: spacing.md,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: artworkColors.orange,
  },
  floor: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 6 },
  window: { flex: 1, padding: spacing.xs, borderRadius: 6, backgroundColor: artworkColors.backdrop },
  shrub: { position: 'absolute', width: 52, height: 52, borderRadius: radii.pill },
  leftShrub: { left: spacing.md, bottom: -10, backgroundColor: artworkColors.green },
  rightShrub: { right: spacing.md, bottom: -22, backgroundColor: artworkColors.lightGreen },
});
