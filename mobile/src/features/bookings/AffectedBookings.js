import { Caption } from '../../components/AppText';
import { ItemRow } from '../../components/ItemRow';
import { Notice } from '../../components/Notice';
import { PersonAvatar } from '../../components/PersonAvatar';
import { RowGroup } from '../../components/RowGroup';
import { useBuilding } from '../../hooks/useAppContext';
import { joinDetails } from '../../utils/textFormat';
import { describeAffectedBookings } from '../amenities/amenityLabels';
import { formatBookedDayAndHours } from './bookingLabels';

function AffectedBookingRow({ booking }) {
  const { timeZone } = useBuilding();
  return (
    <ItemRow
      leading={<PersonAvatar person={booking.user} />}
      title={joinDetails(booking.user.name, booking.unitLabel)}
      subtitle={formatBookedDayAndHours(booking, timeZone)}
    />
  );
}

/** The bookings that a closure would cancel. `query` is the result of `useListAffectedBookingsQuery`. */
export function AffectedBookings({ query }) {
  const { currency } = useBuilding();
  if (query.error) {
    return (
      <Notice
        tone="danger"
        message="We could not check which bookings this would cancel."
        action={{ label: 'Check again', onPress: query.refetch }}
      />
    );
  }
  if (!query.currentData) {
    return <Notice tone="neutral" icon="calendar-search" message="Checking for bookings…" />;
  }
  const { items, totals } = query.currentData;
  const unlistedCount = totals.bookingCount - items.length;
  return (
    <>
      <Notice
        tone={items.length > 0 ? 'warning' : 'success'}
        message={describeAffectedBookings(totals, currency)}
      />
      {items.length > 0 && (
        <RowGroup>
          {items.map((booking) => (
            <AffectedBookingRow key={booking.id} booking={booking} />
          ))}
        </RowGroup>
      )}
      {unlistedCount > 0 && <Caption align="center">{`And ${unlistedCount} more`}</Caption>}
    </>
  );
}
