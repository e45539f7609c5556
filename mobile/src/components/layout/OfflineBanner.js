import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useAppContext';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** `isInset` is for a banner inside the screen margin, among cards. */
export function OfflineBanner({ hint = 'Showing what was last saved', isInset = false }) {
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View aria-live="polite" style={[styles.banner, isInset && styles.insetBanner]}>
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
  insetBanner: { borderRadius: radii.control },
  hint: { flexShrink: 1 },
});
