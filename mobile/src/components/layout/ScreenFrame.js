import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../styles/tokens';

const BottomInsetContext = createContext(0);

/** The space that scrolling content must leave for the home bar: zero above a footer or the tab bar. */
export function useContentBottomInset() {
  return useContext(BottomInsetContext);
}

export function ScreenFooter(viewProps) {
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]} {...viewProps} />;
}

/** The body of a stack screen: it shrinks above the keyboard and keeps `footer` in reach. It draws no header. */
export function ScreenFrame({ footer, backgroundColor = colors.background, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so its inset is not needed while the keyboard is open.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { backgroundColor }]}
    >
      <BottomInsetContext value={footer ? 0 : insets.bottom}>
        <View style={styles.frame}>{children}</View>
      </BottomInsetContext>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
