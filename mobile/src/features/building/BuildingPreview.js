import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/artwork/Logo';
import { BrandBand } from '../../components/layout/BrandBand';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { colors, radii, spacing } from '../../styles/tokens';
import { formatInZone } from '../../utils/timeFormat';

const CLOCK_INTERVAL_MS = 10_000;

/** Shows the current time in `timeZone`, so that a manager can check the choice against the lobby clock. */
export function BuildingPreview({ name, timeZone }) {
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  return (
    <BrandBand style={styles.band}>
      <Logo width={34} color={colors.inverseText} />
      <AppText variant="display" color={colors.inverseText} numberOfLines={2} style={styles.name}>
        {name.trim() || 'Your building'}
      </AppText>
      <AppText color={colors.inverseText}>{formatInZone(now, timeZone, 'EEEE, h:mm a')} local time</AppText>
    </BrandBand>
  );
}

const styles = StyleSheet.create({
  band: { padding: 20, borderRadius: radii.card },
  name: { marginTop: spacing.xl },
});
