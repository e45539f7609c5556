import { StyleSheet } from 'react-native';
import { radii, shadows, sizes, spacing } from '../styles/tokens';
import { Button } from './Button';

/** The space that a list leaves below its last row. */
export const FLOATING_BUTTON_CLEARANCE = sizes.button + spacing.xxl;

/** The create button of a list inside a tab. A stack screen puts its button in the `footer` of `Screen`. */
export function FloatingButton({ icon = 'plus', ...buttonProps }) {
  return <Button icon={icon} style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingRight: 20,
    borderRadius: radii.pill,
  },
});
