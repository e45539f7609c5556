import { ItemRow } from '../../components/ItemRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { useBuilding } from '../../hooks/useAppContext';
import { joinDetails } from '../../utils/textFormat';
import { formatBookedDayAndHours } from './bookingLabels';

/** A booking that a manager is about to cancel. */
export function ResidentBookingRow({ booking }) {
  const { timeZone } = useBuilding();
  return (
    <ItemRow
      leading={<PersonAvatar person={booking.user} />}
      title={joinDetails(booking.user.name, booking.unitLabel)}
      subtitle={formatBookedDayAndHours(booking, timeZone)}
    />
  );
}
