import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { BackButton } from '../BackButton';
import { BrandBand } from './BrandBand';
import { LightStatusBar } from './LightStatusBar';
import { OfflineBanner } from './OfflineBanner';

// How far the first card reaches into the band.
const BAND_OVERLAP = 40;

function TitleBand({ overline, title, action, hasBackButton }) {
  const insets = useSafeAreaInsets();
  const paddingTop = insets.top + (hasBackButton ? spacing.xs : spacing.lg);
  return (
    <BrandBand style={[styles.band, hasBackButton && styles.indentedBand, { paddingTop }]}>
      <View style={styles.titles}>
        <AppText variant="captionStrong" color={colors.inverseText} numberOfLines={2}>
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant="display"
          color={colors.inverseText}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
      </View>
      {action}
    </BrandBand>
  );
}

/** Keeps Back in reach. Once the band scrolls, it turns opaque, so the light status bar stays legible. */
function PinnedHeader({ title, hasBackButton, isScrolled }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.pinnedHeader, isScrolled && styles.opaqueHeader, { paddingTop: insets.top }]}>
      {hasBackButton && <BackButton style={styles.backButton} />}
      {hasBackButton && isScrolled && (
        <AppText
          variant="heading"
          color={colors.inverseText}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.titles}
        >
          {title}
        </AppText>
      )}
    </View>
  );
}

/**
 * A screen that opens with the orange band, which shows `overline`, `title` and the control `action`.
 * `topCards` overlap the band, and `children` follow the Offline banner.
 */
export function BandScreen({ overline, title, action, topCards, isTabRoot = false, onRefresh, children }) {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const refreshControl = usePullToRefresh(onRefresh, { tintColor: colors.inverseText, topInset: insets.top });
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={styles.overscrollBackdrop} />
      <PinnedHeader title={title} hasBackButton={!isTabRoot} isScrolled={isScrolled} />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.md)}
        scrollEventThrottle={32}
        contentContainerStyle={[styles.scrollContent, !isTabRoot && { paddingBottom: insets.bottom }]}
      >
        <TitleBand overline={overline} title={title} action={action} hasBackButton={!isTabRoot} />
        <View style={styles.cards}>
          {topCards}
          <OfflineBanner isInset />
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overscrollBackdrop: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: '50%',
    backgroundColor: colors.primary,
  },
  pinnedHeader: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  opaqueHeader: { backgroundColor: colors.primary, pointerEvents: 'auto' },
  backButton: { marginVertical: spacing.sm },
  scrollContent: { flexGrow: 1, backgroundColor: colors.background },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingBottom: BAND_OVERLAP + 18,
  },
  indentedBand: { paddingLeft: spacing.lg + sizes.touchTarget + spacing.md },
  titles: { flex: 1 },
  cards: { flexGrow: 1, gap: spacing.md, marginTop: -BAND_OVERLAP, padding: spacing.lg, paddingTop: 0 },
});
