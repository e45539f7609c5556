import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** A tab's root has a large title and no back button. `children`, such as search and filters, sit below the title. */
export function ScreenHeader({ title, action, isTabRoot = false, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.titleRow}>
        {!isTabRoot && (
          <IconButton
            icon="chevron-left"
            iconSize={28}
            label="Back"
            onPress={navigation.goBack}
            style={styles.backButton}
          />
        )}
        <AppText
          role="heading"
          variant={isTabRoot ? 'display' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {action}
      </View>
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  backButton: { marginLeft: -spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.sm, paddingBottom: spacing.sm },
});
