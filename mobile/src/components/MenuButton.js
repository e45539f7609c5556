import { StyleSheet } from 'react-native';
import { colors, spacing } from '../styles/tokens';
import { IconButton } from './IconButton';
import { useActionMenu } from './sheets/useActionMenu';

/** The three dots at the end of a card's first line. `title` and `items` are those of `useActionMenu`. */
export function MenuButton({ label, title, items }) {
  const openMenu = useActionMenu(title, items);
  return (
    <IconButton
      icon="dots-horizontal"
      label={label}
      color={colors.secondaryText}
      onPress={openMenu}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the touch target without making the line taller.
  button: { marginHorizontal: -spacing.sm, marginVertical: -11 },
});
