import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

/** Padded content that is as tall as it needs to be, and scrolls when the sheet cannot fit it. */
export function SheetContent({ children }) {
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
