import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useAppContext';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function OfflineBanner({ hint = 'Showing what was last saved', style }) {
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-off-outline" size={16} color={colors.inverseText} />
      <AppText variant="captionStrong" color={colors.inverseText}>
        Offline
      </AppText>
      <AppText variant="caption" color={colors.inverseText} style={styles.hint}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.offlineBanner,
  },
  hint: { flexShrink: 1 },
});
