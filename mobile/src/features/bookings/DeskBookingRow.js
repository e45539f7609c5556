import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '../../components/ItemRow';
import { useBuilding } from '../../hooks/useAppContext';
import { joinDetails } from '../../utils/textFormat';
import { formatClockTime } from '../../utils/timeFormat';
import { SCENE_LABELS } from '../scenes/sceneLabels';
import { getBookingPhase, getBookingPill } from './bookingLabels';

/** Anyone's booking in the staff's day list, under a heading that names the start. */
export function DeskBookingRow({ booking }) {
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  const phase = getBookingPhase(booking);
  return (
    <ItemRow
      icon={SCENE_LABELS[booking.amenityScene].icon}
      tone={phase === 'ended' ? 'neutral' : 'primary'}
      title={joinDetails(booking.user.name, booking.unitLabel)}
      subtitle={joinDetails(
        booking.amenityName,
        `${phase === 'ended' ? 'ended' : 'until'} ${formatClockTime(booking.end, timeZone)}`,
      )}
      status={phase === 'unpaid' ? getBookingPill(booking) : undefined}
      onPress={() => navigation.navigate('Booking', { id: booking.id })}
    />
  );
}
