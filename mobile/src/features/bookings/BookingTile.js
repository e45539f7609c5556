import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { StatusPill } from '../../components/StatusPill';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, radii, spacing } from '../../styles/tokens';
import { formatCost } from '../../utils/moneyFormat';
import { formatDayLabel } from '../../utils/timeFormat';
import { ScenePicture } from '../scenes/ScenePicture';
import { formatBookedHours, getBookingPill, isBookingActive } from './bookingLabels';

/** A card with the picture of the amenity and the time, status and fee of `booking`. */
export function BookingTile({ booking, onPress }) {
  const { currency, timeZone } = useBuilding();
  return (
    <Panel onPress={onPress} style={styles.tile}>
      <ScenePicture
        scene={booking.amenityScene}
        imageUrl={booking.amenityThumbnailUrl}
        style={styles.picture}
      />
      <View style={styles.details}>
        <AppText
          variant="captionStrong"
          color={isBookingActive(booking) ? colors.primary : colors.secondaryText}
        >
          {formatDayLabel(booking.start, timeZone)}
        </AppText>
        <AppText variant="heading" numberOfLines={2}>
          {booking.amenityName}
        </AppText>
        <Caption>{formatBookedHours(booking, timeZone)}</Caption>
        <View style={styles.statusRow}>
          <StatusPill {...getBookingPill(booking)} />
          {booking.feeCents > 0 && (
            <AppText variant="control">{formatCost(booking.feeCents, currency)}</AppText>
          )}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', gap: 0, padding: 0 },
  picture: { width: '42%', borderTopLeftRadius: radii.card, borderBottomLeftRadius: radii.card },
  details: { flex: 1, gap: 2, padding: spacing.md },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 6,
  },
});
