import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LightStatusBar } from '../../components/layout/LightStatusBar';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { colors, spacing } from '../../styles/tokens';
import { BAND_OVERLAP } from './GreetingBand';

/** Scrolls `band` with the cards that overlap it. The status bar keeps an orange ground at every offset. */
export function HomeFrame({ band, onRefresh, children }) {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const refreshControl = usePullToRefresh(onRefresh, { tintColor: colors.inverseText, topInset: insets.top });
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={[styles.backdrop, styles.overscrollBackdrop]} />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.md)}
        scrollEventThrottle={32}
        contentContainerStyle={styles.scrollContent}
      >
        {band}
        <View style={styles.cards}>{children}</View>
      </ScrollView>
      {isScrolled && <View style={[styles.backdrop, { height: insets.top }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.primary },
  overscrollBackdrop: { height: '50%' },
  scrollContent: { flexGrow: 1, backgroundColor: colors.background },
  cards: { flexGrow: 1, gap: spacing.md, marginTop: -BAND_OVERLAP, padding: spacing.lg, paddingTop: 0 },
});
