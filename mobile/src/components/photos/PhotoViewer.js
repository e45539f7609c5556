import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Photo } from './Photo';
import { PhotoPager } from './PhotoPager';

const MAX_ZOOM_SCALE = 5;

/** Zooms around the fingers during a pinch, and returns when they lift. */
function PinchablePhoto({ url, label }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });
  const pinchGesture = Gesture.Pinch()
    .onStart((event) => focalOffset.set({ x: event.focalX - width / 2, y: event.focalY - height / 2 }))
    .onUpdate((event) => scale.set(Math.min(Math.max(event.scale, 1), MAX_ZOOM_SCALE)))
    .onEnd(() => scale.set(withTiming(1)));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-x">
      <Animated.View style={[styles.page, zoomStyle]}>
        <Photo url={url} label={label} contentFit="contain" style={styles.page} />
      </Animated.View>
    </GestureDetector>
  );
}

/** A full-screen viewer. Mount it to open it. */
export function PhotoViewer({ urls, initialIndex, onClose }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.viewer}>
        <PhotoPager
          urls={urls}
          height={height}
          initialIndex={initialIndex}
          onIndexChange={setIndex}
          renderPage={(url, pageIndex) => <PinchablePhoto url={url} label={`Photo ${pageIndex + 1}`} />}
        />
        <View style={[styles.toolbar, { top: insets.top + spacing.xs }]}>
          <IconButton
            icon="close"
            label="Close"
            color={colors.inverseText}
            fill={colors.scrim}
            onPress={onClose}
          />
          {urls.length > 1 && (
            <AppText variant="control" color={colors.inverseText}>
              {index + 1} of {urls.length}
            </AppText>
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.darkSurface },
  page: { flex: 1 },
  toolbar: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
