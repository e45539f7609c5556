import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** `artwork` is an element, `hint` is one line, and `action` is Button props. */
export function EmptyState({ artwork, title, hint, action }) {
  return (
    <View style={styles.container}>
      {artwork}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.secondaryText} align="center">
        {hint}
      </AppText>
      {action && <Button icon="plus" style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.lg,
    paddingBottom: 72,
  },
  title: { marginTop: spacing.md },
  button: { minWidth: 230, marginTop: spacing.lg },
});
