import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressArea } from './PressArea';

const ICONS_BY_TONE = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  info: 'information-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-outline',
};

/** A tinted message inside a screen. `action` is `{ label, onPress }`. */
export function Notice({ message, tone = 'info', icon = ICONS_BY_TONE[tone], action, style }) {
  const { text, fill } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: fill }, style]}
    >
      <Icon name={icon} size={18} color={text} />
      <AppText variant="captionStrong" color={text} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressArea onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong" color={text} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </PressArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: 13 },
  action: { minHeight: sizes.touchTarget, maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
