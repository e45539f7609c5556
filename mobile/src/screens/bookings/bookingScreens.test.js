import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours, addMinutes, subHours } from 'date-fns';
import { buildBooking } from '../../../test/bookingFixtures';
import { buildErrorResponse, buildPage } from '../../../test/fakeBackend';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { BUILDING, MANAGER, RESIDENT, STAFF } from '../../../test/userFixtures';

const BOOKING_ROUTE = 'GET /bookings/booking-1';
const PAY_ROUTE = 'POST /bookings/booking-1/pay';
const CANCEL_ROUTE = 'POST /bookings/booking-1/cancel';
const PAID_BOOKING = buildBooking({ feeCents: 4000, paymentId: 'payment-1' });

function buildHold(holdExpiresAt = addMinutes(new Date(), 10)) {
  return buildBooking({ status: 'pending_payment', feeCents: 4000, holdExpiresAt });
}

function renderBooking(booking, { user, routes } = {}) {
  return renderApp({
    user,
    screenName: 'Booking',
    params: { id: 'booking-1' },
    routes: { [BOOKING_ROUTE]: booking, ...routes },
  });
}

describe('paying', () => {
  it('says that the fee goes on the unit’s account', async () => {
    await renderBooking(buildHold());

    expect(await screen.findByText('The fee goes on Unit 12B’s account')).toBeVisible();
  });

  it('shows at most 10:00 when the phone’s clock is behind', async () => {
    await renderBooking(buildHold(addHours(new Date(), 1)));

    expect(await screen.findByText('10:00')).toBeVisible();
  });

  it('shows the confirmation after paying', async () => {
    const { backend } = await renderBooking(buildHold(), { routes: { [PAY_ROUTE]: PAID_BOOKING } });
    await screen.findByText('Waiting for payment');
    backend.setRoute(BOOKING_ROUTE, PAID_BOOKING);

    await pressButton('Pay $40');

    expect(await screen.findByText('You’re booked!')).toBeVisible();
  });

  it('shows the confirmation when the refetch after paying fails', async () => {
    const { backend } = await renderBooking(buildHold(), { routes: { [PAY_ROUTE]: PAID_BOOKING } });
    await screen.findByText('Waiting for payment');
    backend.setRoute(BOOKING_ROUTE, buildErrorResponse(503, { code: 'unavailable', message: 'Try later.' }));

    await pressButton('Pay $40');

    expect(await screen.findByText('You’re booked!')).toBeVisible();
  });

  it('offers a retry after a decline', async () => {
    const decline = buildErrorResponse(402, {
      code: 'payment_declined',
      message: 'The payment was declined.',
    });
    await renderBooking(buildHold(), { routes: { [PAY_ROUTE]: decline } });

    await pressButton('Pay $40');

    await screen.findByText('The payment was declined.');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('reloads the booking when the countdown reaches zero', async () => {
    const expiredHold = buildBooking({ status: 'cancelled', cancelCause: 'expired' });
    await renderBooking(jest.fn().mockReturnValueOnce(buildHold(new Date())).mockReturnValue(expiredHold));

    expect(await screen.findByText('The time to pay ran out')).toBeVisible();
  });
});

describe('cancelling', () => {
  it('shows the refund status after cancelling', async () => {
    const cancelledBooking = { ...PAID_BOOKING, status: 'cancelled', refundStatus: 'pending' };
    const { backend } = await renderBooking(PAID_BOOKING, { routes: { [CANCEL_ROUTE]: cancelledBooking } });
    await pressButton('Cancel booking');
    backend.setRoute(BOOKING_ROUTE, cancelledBooking);

    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Refunding')).toBeVisible();
  });

  it.each([BUILDING.deskPhone, null])(
    'refuses after the deadline when deskPhone is %s',
    async (deskPhone) => {
      const user = { ...RESIDENT, building: { ...BUILDING, deskPhone } };
      await renderBooking(buildBooking({ cancelDeadline: subHours(new Date(), 1) }), { user });

      await pressButton('Cancel booking');

      expect(await screen.findByText(/^It is too late to cancel/)).toBeOnTheScreen();
    },
  );

  it('sends a manager’s reason', async () => {
    const { backend } = await renderBooking(PAID_BOOKING, {
      user: MANAGER,
      routes: { [CANCEL_ROUTE]: PAID_BOOKING },
    });
    await pressButton('Cancel booking');
    await fillField('Reason', 'High wind');

    await pressButton('Cancel and notify');

    expect(await waitForRequest(backend, CANCEL_ROUTE)).toMatchObject({ body: { reason: 'High wind' } });
  });

  it('offers staff no cancel button', async () => {
    await renderBooking(PAID_BOOKING, { user: STAFF });

    await screen.findByText('Maya Chen');
    expect(screen.queryByText('Cancel booking')).toBeNull();
  });
});

describe('BookingsScreen', () => {
  it('lists the bookings of the selected filter', async () => {
    const refundedBooking = buildBooking({ status: 'cancelled', refundStatus: 'refunded' });
    const listBookings = ({ query }) =>
      buildPage(query.filter === 'cancelled' ? [refundedBooking] : [], { counts: { upcoming: 0 } });
    await renderApp({ screenName: 'Bookings', routes: { 'GET /bookings': listBookings } });

    fireEvent.press(await screen.findByRole('tab', { name: 'Cancelled' }));

    expect(await screen.findByText('Refunded')).toBeVisible();
  });
});

describe('DayBookingsScreen', () => {
  it('names the resident of each booking', async () => {
    await renderApp({
      user: STAFF,
      screenName: 'DayBookings',
      routes: { 'GET /bookings/day': buildPage([PAID_BOOKING]) },
    });

    expect(await screen.findByText('Maya Chen · 12B')).toBeVisible();
  });
});

describe('charges', () => {
  const REFUND = {
    id: 'entry-1',
    bookingId: 'booking-1',
    payerName: 'Maya Chen',
    unitLabel: '12B',
    description: 'Roof terrace',
    amountCents: -4000,
    currency: 'USD',
    createdAt: new Date(),
  };

  it('shows a refund as a negative amount', async () => {
    await renderApp({ screenName: 'Charges', routes: { 'GET /charges': buildPage([REFUND]) } });

    expect(await screen.findByText('-$40')).toBeVisible();
  });

  it('shares the exported file', async () => {
    const file = { fileName: 'charges.csv', mimeType: 'text/csv', text: '\uFEFFDate,Type' };
    const totals = { chargedCents: 0, refundedCents: 4000, netCents: -4000 };
    const routes = { 'GET /charges/building': buildPage([REFUND], { totals }), 'GET /charges/export': file };
    const { deviceAdapters } = await renderApp({ user: MANAGER, screenName: 'BuildingCharges', routes });

    await pressButton('Export CSV');

    await waitFor(() => expect(deviceAdapters.sharing.shareTextFile).toHaveBeenCalledWith(file));
  });
});
