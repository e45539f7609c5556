import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, shadows, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

const SUCCESS_DURATION_MS = 2500;
const FAILURE_DURATION_MS = 5000;

function presentToast({ type, message, durationMs, feedbackType }) {
  Toast.show({ type, text1: message, visibilityTime: durationMs });
  AccessibilityInfo.announceForAccessibility(message);
  notificationAsync(feedbackType);
}

export function announceSuccess(message) {
  presentToast({
    type: 'success',
    message,
    durationMs: SUCCESS_DURATION_MS,
    feedbackType: NotificationFeedbackType.Success,
  });
}

export function announceFailure(message) {
  presentToast({
    type: 'error',
    message,
    durationMs: FAILURE_DURATION_MS,
    feedbackType: NotificationFeedbackType.Error,
  });
}

function ToastBody({ icon, tone, message }) {
  return (
    <View style={styles.toast}>
      <IconCircle icon={icon} tone={tone} size={28} />
      <AppText variant="control" color={colors.inverseText} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_RENDERERS = {
  success: ({ text1 }) => <ToastBody icon="check-bold" tone="success" message={text1} />,
  error: ({ text1 }) => <ToastBody icon="exclamation-thick" tone="danger" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top} swipeable={false} />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.overlay,
    // A toast covers the header, whose buttons must keep working.
    pointerEvents: 'none',
    alignSelf: 'stretch',
    marginHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.darkRaisedSurface,
  },
  message: { flexShrink: 1 },
});
