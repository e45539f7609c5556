import { Caption } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { useBuilding } from '../../hooks/useAppContext';
import { describeAffectedBookings } from '../amenities/amenityLabels';
import { ResidentBookingRow } from './ResidentBookingRow';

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
            <ResidentBookingRow key={booking.id} booking={booking} />
          ))}
        </RowGroup>
      )}
      {unlistedCount > 0 && <Caption align="center">{`And ${unlistedCount} more`}</Caption>}
    </>
  );
}
