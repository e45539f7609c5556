import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

/** `action` is TextButton props. */
export function SectionHeading({ title, action, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  title: { flex: 1 },
  // Keeps the touch target without making the heading taller.
  action: { marginVertical: -11 },
});
