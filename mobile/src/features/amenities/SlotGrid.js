import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, radii, spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/textFormat';
import { formatClockTime } from '../../utils/timeFormat';
import { OptionTile } from './OptionTile';

const SKELETON_TILE_COUNT = 6;
// Measured in unscaled text points.
const MIN_THREE_COLUMN_WIDTH = 300;

const TILES_BY_UNAVAILABLE_REASON = {
  already_booked: { variant: 'success', caption: 'Your booking' },
  amenity_closed: { variant: 'disabled', caption: 'Closed' },
  too_far_ahead: { variant: 'disabled', caption: 'Not open yet' },
  slot_full: { variant: 'disabled', caption: 'Unavailable' },
};

// A slot that has room, for a user under a restriction. The footer states the restriction.
const RESTRICTED_TILE = { variant: 'muted', caption: 'Open to others', disabled: true };

function describeSlot(slot, { isSelected, capacity }) {
  if (!slot.available) {
    return TILES_BY_UNAVAILABLE_REASON[slot.unavailableReason] ?? RESTRICTED_TILE;
  }
  if (isSelected) {
    return { variant: 'selected', caption: 'Selected' };
  }
  const caption = capacity === 1 ? 'Available' : `${formatCount(slot.remainingCount, 'spot')} left`;
  return { variant: 'plain', caption };
}

const SlotTile = memo(function SlotTile({ slot, capacity, isSelected, onSelect }) {
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  return (
    <OptionTile
      title={formatClockTime(slot.start, timeZone)}
      {...describeSlot(slot, { isSelected, capacity })}
      onPress={() =>
        slot.ownBookingId ? navigation.navigate('Booking', { id: slot.ownBookingId }) : onSelect(slot.start)
      }
    />
  );
});

/** The slots of one day that have not started. `query` is the `listSlots` query of that day. */
export function SlotGrid({ query, capacity, selectedStart, onSelect }) {
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, width / fontScale < MIN_THREE_COLUMN_WIDTH && styles.wideCell];
  const slots = query.data?.items.filter((slot) => slot.unavailableReason !== 'slot_started');

  if (!slots && query.error) {
    return (
      <Notice
        tone="danger"
        message={query.error.message}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  if (!slots) {
    return (
      <View accessible role="progressbar" aria-label="Loading times" style={styles.grid}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_value, index) => (
          <View key={index} style={cellStyle}>
            <View style={styles.skeletonTile} />
          </View>
        ))}
      </View>
    );
  }
  if (slots.length === 0) {
    return <Notice tone="neutral" message="No times are left on this day. Please pick another." />;
  }
  return (
    <View style={styles.grid}>
      {slots.map((slot) => (
        <View key={slot.start} style={cellStyle}>
          <SlotTile
            slot={slot}
            capacity={capacity}
            isSelected={slot.start === selectedStart}
            onSelect={onSelect}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  wideCell: { width: '50%' },
  skeletonTile: { height: 59, borderRadius: radii.control, backgroundColor: colors.primaryTint },
});
