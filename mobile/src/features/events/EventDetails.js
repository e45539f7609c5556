import { differenceInHours } from 'date-fns';
import { View } from 'react-native';
import { FractionBar } from '../../components/FractionBar';
import { ItemRow } from '../../components/ItemRow';
import { useBuilding } from '../../hooks/useAppContext';
import { formatDayAndTimeRange, formatLongDay, formatTimeRange } from '../../utils/timeFormat';
import { formatAvailability, formatRsvpCount, isEventClosed } from './eventLabels';

/** With `onOpenAttendees`, the attendance row is a button. */
export function EventDetails({ event, onOpenAttendees }) {
  const { timeZone } = useBuilding();
  const formatRange =
    differenceInHours(event.end, event.start) < 24 ? formatTimeRange : formatDayAndTimeRange;
  const showsCapacity = event.capacity !== null && !isEventClosed(event);
  return (
    <View>
      <ItemRow
        isExpanded
        icon="clock-outline"
        title={formatLongDay(event.start, timeZone)}
        subtitle={formatRange(event.start, event.end, timeZone)}
      />
      <ItemRow isExpanded icon="map-marker-outline" title={event.place} />
      <ItemRow
        icon="account-group-outline"
        title={formatRsvpCount(event)}
        subtitle={showsCapacity && `Room for ${event.capacity} · ${formatAvailability(event)}`}
        onPress={onOpenAttendees}
      />
      {showsCapacity && <FractionBar value={event.rsvpCount} total={event.capacity} />}
    </View>
  );
}
