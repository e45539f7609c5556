import { differenceInHours } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { FractionBar } from '../../components/FractionBar';
import { ItemRow } from '../../components/ItemRow';
import { RowGroup } from '../../components/RowGroup';
import { useBuilding } from '../../hooks/useAppContext';
import { spacing } from '../../styles/tokens';
import { formatDayAndTimeRange, formatLongDay, formatTimeRange } from '../../utils/timeFormat';
import { formatAvailability, formatRsvpCount, isEventClosed } from './eventLabels';

function AttendanceRow({ event, onPress }) {
  const showsCapacity = event.capacity !== null && !isEventClosed(event);
  return (
    <View style={showsCapacity && styles.rowWithBar}>
      <ItemRow
        icon="account-group-outline"
        tone="success"
        title={formatRsvpCount(event)}
        subtitle={showsCapacity && `Room for ${event.capacity} · ${formatAvailability(event)}`}
        onPress={onPress}
      />
      {showsCapacity && <FractionBar value={event.rsvpCount} total={event.capacity} />}
    </View>
  );
}

/** With `onOpenAttendees`, the attendance row is a button. */
export function EventDetails({ event, onOpenAttendees }) {
  const { timeZone } = useBuilding();
  const formatRange =
    differenceInHours(event.end, event.start) < 24 ? formatTimeRange : formatDayAndTimeRange;
  return (
    <RowGroup>
      <ItemRow
        isExpanded
        icon="clock-outline"
        title={formatLongDay(event.start, timeZone)}
        subtitle={formatRange(event.start, event.end, timeZone)}
      />
      <ItemRow isExpanded icon="map-marker-outline" tone="info" title={event.place} />
      <AttendanceRow event={event} onPress={onOpenAttendees} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  rowWithBar: { paddingBottom: spacing.lg },
});
