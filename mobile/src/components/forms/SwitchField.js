import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../../styles/tokens';
import { ItemRow } from '../ItemRow';

const THUMB_TRAVEL = 20;
const ANIMATION = { duration: 150 };

/** An ItemRow that is one switch, so the whole row is its touch target. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, ANIMATION) }],
  }));
  return (
    <ItemRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.enabledTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

export function SwitchField({ form, name, label, hint, ...rowProps }) {
  const { field } = useController({ control: form.control, name });
  return (
    <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} {...rowProps} />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.icon },
  enabledTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.surface },
});
