import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useBuilding, useIsOffline } from '../../hooks/useAppContext';
import { colors, radii, spacing } from '../../styles/tokens';
import { DateTile } from './DateTile';
import { formatCountdown, isEventClosed } from './eventLabels';

export function EventHeading({ event }) {
  const { timeZone } = useBuilding();
  const isOffline = useIsOffline();
  const isClosed = isEventClosed(event);
  return (
    <View style={!isOffline && styles.pictureOverlap}>
      <View style={styles.dateRow}>
        <View style={styles.dateFrame}>
          <DateTile date={event.start} tone={isClosed ? 'neutral' : 'primary'} />
        </View>
        {!isClosed && (
          <AppText variant="control" color={colors.primary} style={styles.countdown}>
            {formatCountdown(event, timeZone)}
          </AppText>
        )}
      </View>
      <AppText role="heading" variant="display">
        {event.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Offline, the banner is between the picture and the date.
  pictureOverlap: { marginTop: -44 },
  dateRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  dateFrame: {
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  countdown: { flex: 1, paddingBottom: spacing.sm },
});
