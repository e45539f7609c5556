import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { BackButton } from '../BackButton';
import { IconButton } from '../IconButton';
import { OfflineBanner } from './OfflineBanner';
import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

/**
 * A detail screen that opens with a picture. `hero` fills an area of `heroHeight` plus the status bar.
 * Once it has scrolled away, a plain header shows `title`. `headerAction` is IconButton props.
 */
export function HeroScreen({
  title,
  hero,
  heroHeight = 176,
  headerAction,
  footer,
  offlineHint,
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = heroHeight - sizes.button - radii.sheet;

  return (
    <ScreenFrame footer={footer} backgroundColor={colors.surface}>
      <View
        style={[
          styles.header,
          { paddingTop: insets.top + spacing.xs },
          isCollapsed && styles.collapsedHeader,
        ]}
      >
        <BackButton />
        {isCollapsed && (
          <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </AppText>
        )}
        {headerAction && <IconButton fill={colors.surface} {...headerAction} />}
      </View>
      <ScrollContent
        onRefresh={onRefresh}
        refreshTopInset={insets.top}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
        scrollEventThrottle={32}
        contentStyle={styles.scrollContent}
      >
        <View style={[styles.hero, { height: heroHeight + insets.top }]}>{hero}</View>
        <View style={styles.body}>
          <OfflineBanner hint={offlineHint} isInset />
          {children}
        </View>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  collapsedHeader: { ...shadows.card, backgroundColor: colors.surface, pointerEvents: 'auto' },
  title: { flex: 1 },
  scrollContent: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  hero: { backgroundColor: colors.authHeaderBackground, overflow: 'hidden' },
  body: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingTop: 20,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
