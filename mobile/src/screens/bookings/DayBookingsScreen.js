import { MAX_ADVANCE_DAYS } from '@fanlight/contracts/amenities';
import { getCalendarDate } from '@fanlight/contracts/buildingTime';
import { addCalendarDays } from '@fanlight/contracts/calendarDates';
import { useCallback, useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { DayStrip } from '../../features/amenities/DayStrip';
import { DeckChairArtwork } from '../../features/amenities/DeckChairArtwork';
import { bookingApi } from '../../features/bookings/bookingApi';
import { DeskBookingRow } from '../../features/bookings/DeskBookingRow';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedList } from '../../hooks/useCachedQuery';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatClockTime } from '../../utils/timeFormat';

// The desk keeps this screen open while residents book.
const POLLING_INTERVAL_MS = 60_000;
const HISTORY_DAY_COUNT = 90;

function renderBooking(booking) {
  return <DeskBookingRow booking={booking} />;
}

export function DayBookingsScreen() {
  const { timeZone } = useBuilding();
  const today = getCalendarDate(useCurrentTime(POLLING_INTERVAL_MS), timeZone);
  const [date, setDate] = useState(today);
  const list = useCachedList(
    bookingApi.endpoints.listDayBookings,
    { date },
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  const getSectionTitle = useCallback(
    ({ start }) =>
      getCalendarDate(start, timeZone) === date ? formatClockTime(start, timeZone) : 'From the day before',
    [date, timeZone],
  );

  return (
    <Screen
      title="Bookings by day"
      headerContent={
        <DayStrip
          firstDate={addCalendarDays(today, -HISTORY_DAY_COUNT)}
          lastDate={addCalendarDays(today, MAX_ADVANCE_DAYS)}
          today={today}
          value={date}
          onChange={setDate}
        />
      }
    >
      <PagedList
        key={date}
        list={list}
        renderItem={renderBooking}
        getSectionTitle={getSectionTitle}
        empty={{
          artwork: <DeckChairArtwork />,
          title: 'No bookings on this day',
          hint: 'They appear here as residents book.',
        }}
      />
    </Screen>
  );
}
