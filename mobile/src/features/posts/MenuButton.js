import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { colors, spacing } from '../../styles/tokens';
import { useContentMenu } from '../moderation/contentMenu';

/** The three dots at the end of a byline. */
export function MenuButton({ label, title, items }) {
  const openMenu = useContentMenu(title, items);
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
  button: { marginHorizontal: -spacing.sm },
});
