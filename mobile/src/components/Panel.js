import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../styles/tokens';
import { PressArea } from './PressArea';

/** A white card. With `onPress` it is one control, so it must hold no other. */
export function Panel({ style, ...props }) {
  const Container = props.onPress ? PressArea : View;
  return <Container style={[styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    ...shadows.card,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
