import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../styles/tokens';

/** Draws `value` out of `total`. It is decorative, so the text beside it must give the numbers. */
export function FractionBar({ value, total }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${(100 * value) / total}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.primarySoft, overflow: 'hidden' },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colors.brand },
});
