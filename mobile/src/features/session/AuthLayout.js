import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/artwork/Logo';
import { StreetArtwork } from '../../components/artwork/StreetArtwork';
import { BackButton } from '../../components/BackButton';
import { colors, sizes, spacing } from '../../styles/tokens';

const ARTWORK_HEIGHT = 184;
const COMPACT_ARTWORK_HEIGHT = 96;
const MIN_FULL_ARTWORK_WINDOW_HEIGHT = 740;
// Keeps the next control, or the button below the last field, above the keyboard.
const KEYBOARD_CLEARANCE = 144;

/** The cream header over a plain form, for the screens before Home. */
export function AuthLayout({ title, subtitle, hasBackButton = false, isCompact = false, children }) {
  const insets = useSafeAreaInsets();
  const hasFullArtwork = useWindowDimensions().height >= MIN_FULL_ARTWORK_WINDOW_HEIGHT && !isCompact;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          {hasBackButton && <BackButton style={styles.backButton} />}
          <Logo />
          <AppText variant="display" allowFontScaling={false}>
            Fanlight
          </AppText>
        </View>
        <StreetArtwork height={hasFullArtwork ? ARTWORK_HEIGHT : COMPACT_ARTWORK_HEIGHT} />
        <View style={[styles.form, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.heading}>
            <AppText role="heading" variant="display">
              {title}
            </AppText>
            <AppText color={colors.secondaryText}>{subtitle}</AppText>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.authHeaderBackground },
  content: { flexGrow: 1 },
  brand: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
  },
  backButton: { position: 'absolute', left: spacing.lg },
  form: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: 20,
    backgroundColor: colors.surface,
  },
  heading: { gap: spacing.xs, marginBottom: spacing.sm },
});
