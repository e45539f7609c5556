import { getDayRange } from '@fanlight/contracts/buildingTime';
import { getDateRange } from '@fanlight/contracts/calendarDates';
import { mapPage } from '../../db/pagination.js';
import * as bookingListQueries from './bookingListQueries.js';
import { serializeBooking } from './bookingService.js';

export async function listOwnBookings(context, user, { filter, includeCounts, ...page }) {
  const { pool, clock } = context;
  const criteria = { userId: user.id, filter, now: clock.now(), page };
  const bookingPage =
    filter === 'upcoming'
      ? await bookingListQueries.listUpcomingBookings(pool, criteria)
      : await bookingListQueries.listBookingHistory(pool, criteria);
  const counts = includeCounts ? await bookingListQueries.countUpcomingBookings(pool, criteria) : undefined;
  return { ...mapPage(bookingPage, (booking) => serializeBooking(context, booking)), counts };
}

export async function listDayBookings(context, user, { date, ...page }) {
  const now = context.clock.now();
  const period = date ? getDateRange(date, user.timeZone) : getDayRange(now, user.timeZone);
  const bookingPage = await bookingListQueries.listBuildingBookings(context.pool, { period, now, page });
  return mapPage(bookingPage, (booking) => serializeBooking(context, booking));
}

/** Returns an array of the user's own bookings that are in progress or start later today. */
export async function listTodaysBookings(context, user) {
  const now = context.clock.now();
  const bookings = await bookingListQueries.listUpcomingBookingsBefore(context.pool, {
    userId: user.id,
    cutoff: getDayRange(now, user.timeZone).end,
    now,
  });
  return bookings.map((booking) => serializeBooking(context, booking));
}

/** Counts the whole building's bookings that overlap today. */
export function countTodaysBookings({ pool, clock }, user) {
  const now = clock.now();
  return bookingListQueries.countBuildingBookings(pool, { period: getDayRange(now, user.timeZone), now });
}
