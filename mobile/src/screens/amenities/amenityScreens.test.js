import { fireEvent, screen } from '@testing-library/react-native';
import { AMENITY, buildBooking, buildSlot, getFutureDate } from '../../../test/bookingFixtures';
import { buildErrorResponse, buildPage } from '../../../test/fakeBackend';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { MANAGER } from '../../../test/userFixtures';

const SLOTS_ROUTE = 'GET /amenities/amenity-1/slots';
const AFFECTED_ROUTE = 'GET /amenities/amenity-1/bookings';
const SECTION = { screenName: 'Tabs', params: { screen: 'Services', params: { screen: 'Amenities' } } };
const SERVER_ERROR = buildErrorResponse(500, { code: 'internal_error', message: 'Something went wrong.' });

function renderAmenity({ user, amenity, routes } = {}) {
  return renderApp({
    user,
    screenName: 'Amenity',
    params: { id: AMENITY.id },
    routes: {
      'GET /amenities/amenity-1': { ...AMENITY, ...amenity },
      [SLOTS_ROUTE]: { items: [buildSlot()] },
      [AFFECTED_ROUTE]: buildPage([buildBooking()], { totals: { bookingCount: 1, refundCents: 4000 } }),
      'POST /bookings': buildBooking(),
      'GET /bookings/booking-1': buildBooking(),
      ...routes,
    },
  });
}

describe('AmenitiesScreen', () => {
  it('shows the hours of each amenity', async () => {
    await renderApp({ ...SECTION, routes: { 'GET /amenities': buildPage([AMENITY]) } });

    expect(await screen.findByText('10 AM–10 PM · 2-hour slots')).toBeVisible();
  });

  it('offers a resident no create button', async () => {
    await renderApp({ ...SECTION, routes: { 'GET /amenities': buildPage([]) } });

    await screen.findByText('No amenities yet');
    expect(screen.queryByText('Add amenity')).toBeNull();
  });
});

describe('AmenityScreen', () => {
  it('books the selected slot', async () => {
    const { backend } = await renderAmenity();

    await pressButton('4:00 PM, Available');
    await pressButton('Book now');

    await screen.findByText('You’re booked!');
    expect(backend.listRequests('POST /bookings')).toMatchObject([
      { body: { amenityId: AMENITY.id, start: buildSlot().start } },
    ]);
  });

  it('shows the remaining capacity of a shared amenity', async () => {
    await renderAmenity({ amenity: { capacity: 4 } });

    expect(await screen.findByText('1 spot left')).toBeVisible();
  });

  it.each([
    [24, /^Free to cancel until/],
    [120, /cannot be cancelled/],
  ])(
    'states the cancellation terms before booking when cancelHours is %i',
    async (cancelHours, expectedText) => {
      await renderAmenity({ amenity: { cancelHours } });

      await pressButton('4:00 PM, Available');

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  it('refreshes the slots after losing a race', async () => {
    const refusal = buildErrorResponse(409, { code: 'slot_full', message: 'This time was just taken.' });
    const { backend } = await renderAmenity({ routes: { 'POST /bookings': refusal } });
    await pressButton('4:00 PM, Available');
    backend.setRoute(SLOTS_ROUTE, {
      items: [buildSlot({ available: false, unavailableReason: 'slot_full' })],
    });

    await pressButton('Book now');

    await screen.findByText('This time was just taken.');
    expect(await screen.findByRole('button', { name: '4:00 PM, Unavailable' })).toBeDisabled();
  });

  it('fails fast when booking offline', async () => {
    const { backend } = await renderAmenity();
    await pressButton('4:00 PM, Available');
    setNetworkConnected(false);

    await pressButton('Book now');

    await screen.findByText(/^No connection/);
    expect(backend.listRequests('POST /bookings')).toEqual([]);
  });

  it('loads the slots of a picked date', async () => {
    const listSlots = ({ query }) => ({ items: query.date === getFutureDate(3) ? [buildSlot()] : [] });
    await renderAmenity({ routes: { [SLOTS_ROUTE]: listSlots } });

    await pressButton('Pick a date');
    fireEvent(await screen.findByTestId('date-time-picker'), 'pick', new Date(buildSlot().start));

    expect(await screen.findByText('4:00 PM')).toBeVisible();
  });

  it('retries slots that failed to load', async () => {
    const { backend } = await renderAmenity({ routes: { [SLOTS_ROUTE]: SERVER_ERROR } });
    await screen.findByText('Something went wrong.');
    backend.setRoute(SLOTS_ROUTE, { items: [buildSlot()] });

    await pressButton('Try again');

    expect(await screen.findByText('4:00 PM')).toBeVisible();
  });

  it('replaces the button with the reason that the user cannot book', async () => {
    const restriction = { code: 'booking_limit_reached', message: 'You can hold 2 bookings.' };
    await renderAmenity({ routes: { [SLOTS_ROUTE]: { items: [], restriction } } });

    await screen.findByText(restriction.message);
    expect(screen.queryByText('Book now')).toBeNull();
  });
});

describe('managing an amenity', () => {
  async function chooseMenuOption(label, options) {
    const app = await renderAmenity({ user: MANAGER, ...options });
    await pressButton('Manage amenity');
    await pressButton(label);
    return app;
  }

  it.each([
    ['12,50', 1250],
    ['', 0],
  ])('saves the fee "%s" as %i cents', async (feeText, feeCents) => {
    const { backend } = await renderApp({
      user: MANAGER,
      screenName: 'AmenityForm',
      routes: { 'POST /amenities': AMENITY },
    });
    await fillField('Name', 'Sauna');
    await fillField('Fee', feeText);

    await pressButton('Save amenity');

    expect(await waitForRequest(backend, 'POST /amenities')).toMatchObject({
      body: { name: 'Sauna', feeCents },
    });
  });

  it('keeps the photo of an edited amenity', async () => {
    const imageId = '00000000-0000-4000-8000-0000000000f1';
    const { backend } = await chooseMenuOption('Edit details', {
      amenity: { imageId, thumbnailUrl: '/uploads/photo' },
      routes: { 'PATCH /amenities/amenity-1': AMENITY },
    });

    await pressButton('Save changes');

    expect(await waitForRequest(backend, 'PATCH /amenities/amenity-1')).toMatchObject({ body: { imageId } });
  });

  it('lists the bookings that a closure would cancel', async () => {
    await chooseMenuOption('Close for a period');

    expect(await screen.findByText('Maya Chen · 12B')).toBeVisible();
  });

  it('does not close while the affected bookings are unknown', async () => {
    const { backend } = await chooseMenuOption('Close for a period', {
      routes: { [AFFECTED_ROUTE]: SERVER_ERROR },
    });

    await pressButton('Close for this period');

    await screen.findByText('Please review the affected bookings first.');
    expect(backend.listRequests('POST /amenities/amenity-1/closures')).toEqual([]);
  });

  it('states the cancellations before archiving', async () => {
    await chooseMenuOption('Archive');

    expect(await screen.findByText(/^1 booking will be cancelled and \$40 refunded/)).toBeVisible();
  });
});
