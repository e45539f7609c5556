import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, spacing } from '../../styles/tokens';

/** Spans the full width of the Panel around it. */
export function DashedDivider() {
  return (
    <View style={styles.divider}>
      <Svg aria-hidden width="100%" height={2}>
        <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.border} strokeWidth={2} strokeDasharray="6 4" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: -spacing.lg },
});
