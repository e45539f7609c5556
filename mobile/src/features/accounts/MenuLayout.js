import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { BrandBand } from '../../components/layout/BrandBand';
import { OfflineBanner } from '../../components/layout/OfflineBanner';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, radii, spacing } from '../../styles/tokens';
import { BAND_OVERLAP } from '../home/GreetingBand';
import { HomeFrame } from '../home/HomeFrame';

function TitleBand({ title, hasBackButton }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const building = useBuilding();

  return (
    <BrandBand style={[styles.band, { paddingTop: insets.top + spacing.lg }]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-left"
          iconSize={28}
          label="Back"
          fill={colors.surface}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        <AppText variant="captionStrong" color={colors.inverseText} numberOfLines={2}>
          {building.name}
        </AppText>
        <AppText role="heading" variant="display" color={colors.inverseText} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
      </View>
    </BrandBand>
  );
}

/** The orange band, `card` overlapping it, and menu sections below. */
export function MenuLayout({ title, card, isTabRoot = false, onRefresh, children }) {
  const insets = useSafeAreaInsets();
  return (
    <HomeFrame band={<TitleBand title={title} hasBackButton={!isTabRoot} />} onRefresh={onRefresh}>
      {card}
      <OfflineBanner style={styles.offlineBanner} />
      <View style={[styles.sections, !isTabRoot && { paddingBottom: insets.bottom }]}>{children}</View>
    </HomeFrame>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingBottom: BAND_OVERLAP + 18,
  },
  titles: { flex: 1 },
  sections: { gap: spacing.md },
  offlineBanner: { borderRadius: radii.control },
});
