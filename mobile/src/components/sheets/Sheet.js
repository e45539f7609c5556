import { useEffect } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';

const ENTRY_OFFSET = 120;
const ANIMATION = { duration: 220 };
const DISMISS_DRAG_DISTANCE = 80;

function SheetBody({ title, isTall, onClose, children }) {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, ANIMATION)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) =>
      event.translationY > DISMISS_DRAG_DISTANCE ? onClose() : offset.set(withTiming(0, ANIMATION)),
    );

  return (
    <GestureHandlerRootView style={styles.scrim}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={styles.container}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View
          style={[styles.sheet, isTall && styles.tallSheet, { paddingBottom: insets.bottom }, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {title && (
                <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
                  {title}
                </AppText>
              )}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

/**
 * A bottom sheet. The backdrop, a drag, Android's back button and VoiceOver's escape gesture call `onClose`.
 * Put short content in `SheetContent`; `isTall` makes room for a list.
 * iOS shows one modal at a time, so open no other sheet or system picker while this one is visible.
 */
export function Sheet({ isVisible, onClose, onDismiss, ...bodyProps }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={bodyProps.title}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <SheetBody onClose={onClose} {...bodyProps} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1 },
  backdrop: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tallSheet: { flex: 7, backgroundColor: colors.background },
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
});
