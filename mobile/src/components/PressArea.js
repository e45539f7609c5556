import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with a button role and press feedback. `onPress` receives no event. */
export function PressArea({ onPress, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
