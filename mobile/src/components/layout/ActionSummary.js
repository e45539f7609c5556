import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AppText, Caption } from '../AppText';

/** A footer row: a price or a status, and beside it the screen's main action in `children`. */
export function ActionSummary({ title, titleColor, caption, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <AppText variant="title" color={titleColor} aria-live="polite">
          {title}
        </AppText>
        <Caption>{caption}</Caption>
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  action: { minWidth: '45%', maxWidth: '60%' },
});
