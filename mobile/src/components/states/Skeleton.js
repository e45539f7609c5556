import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { Panel } from '../Panel';
import { RowGroup } from '../RowGroup';

const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS = ['62%', '48%', '70%', '55%'];

function SkeletonRow({ titleWidth, style }) {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.circle} />
      <View style={styles.lines}>
        <View style={[styles.line, { width: titleWidth }]} />
        <View style={[styles.line, styles.shortLine]} />
      </View>
    </View>
  );
}

function SkeletonRows() {
  return (
    <RowGroup>
      {TITLE_WIDTHS.map((width) => (
        <SkeletonRow key={width} titleWidth={width} style={styles.groupedRow} />
      ))}
    </RowGroup>
  );
}

function SkeletonCards() {
  return TITLE_WIDTHS.map((width) => (
    <Panel key={width}>
      <SkeletonRow titleWidth={width} />
      <View style={styles.line} />
      <View style={[styles.line, { width }]} />
    </Panel>
  ));
}

function SkeletonGrid() {
  return (
    <View style={styles.grid}>
      {TITLE_WIDTHS.map((width) => (
        <Panel key={width} style={styles.tile}>
          <View style={styles.tileImage} />
          <View style={[styles.line, styles.shortLine]} />
          <View style={[styles.line, { width }]} />
        </Panel>
      ))}
    </View>
  );
}

const SHAPES_BY_LAYOUT = { rows: SkeletonRows, cards: SkeletonCards, grid: SkeletonGrid };

/** The loading state. Reanimated skips the pulse when the system asks for reduced motion. */
export function Skeleton({ layout = 'cards' }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const Shapes = SHAPES_BY_LAYOUT[layout];

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.container, pulseStyle]}>
      <Shapes />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  groupedRow: { paddingVertical: spacing.md },
  circle: {
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 11, borderRadius: radii.pill, backgroundColor: colors.border },
  shortLine: { width: '34%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%', padding: spacing.md },
  tileImage: { aspectRatio: 1.15, borderRadius: radii.control, backgroundColor: colors.primaryTint },
});
