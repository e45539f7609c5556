import { fillField, getText, openScreen, pressButton, pressTab } from '../support/actions.js';
import { selectSundaySlot } from '../support/amenityActions.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';

const LISTS = [
  {
    routeName: 'Bookings',
    name: 'bookings/list',
    personKey: 'maya',
    pathname: '/bookings',
    emptyText: 'Nothing booked yet',
    emptyFields: { counts: { upcoming: 0 } },
  },
  {
    routeName: 'DayBookings',
    name: 'bookings/day',
    personKey: 'luis',
    pathname: '/bookings/day',
    emptyText: 'No bookings on this day',
  },
  {
    routeName: 'Charges',
    name: 'payments/own',
    personKey: 'maya',
    pathname: '/charges',
    emptyText: 'No charges',
  },
  {
    routeName: 'BuildingCharges',
    name: 'payments/building',
    personKey: 'dana',
    pathname: '/charges/building',
    emptyText: 'Nothing to bill',
  },
];

for (const { routeName, ...listOptions } of LISTS) {
  testListStates({ ...listOptions, openList: (page) => openScreen(page, routeName) });
}

test('paid booking', async ({ openApp }) => {
  const page = await openApp('maya');
  await selectSundaySlot(page, 'Roof terrace');
  await pressButton(page, 'Book and pay');
  await captureScreen(page, 'bookings/state-unpaid', { readyText: 'Pay $40', includeNarrow: true });
  await pressButton(page, 'Pay $40');
  await captureScreen(page, 'bookings/state-confirmed', { readyText: 'You’re booked!' });
  await pressButton(page, 'Cancel booking');
  await captureScreen(page, 'bookings/state-cancel-prompt', { readyText: 'Yes, cancel it' });
  await pressButton(page, 'Yes, cancel it');
  await captureScreen(page, 'bookings/state-cancelled', { readyText: 'Book again' });
});

test('declined and expired payment', async ({ openApp, backend }) => {
  const { items } = await backend.requestAs('maya', 'GET /amenities');
  const meetingRoom = items.find((amenity) => amenity.name === 'Meeting room');
  const booking = await backend.requestAs('maya', 'POST /bookings', {
    amenityId: meetingRoom.id,
    start: '2027-01-10T16:00-05:00',
  });
  const page = await openApp('maya');
  await backend.clock.advanceBy(4 * 60_000);
  await openScreen(page, 'Booking', { id: booking.id });
  await pressButton(page, 'Pay $10.13');
  await captureScreen(page, 'bookings/state-declined', { readyText: 'Try again' });
  await backend.clock.advanceBy(7 * 60_000);
  await captureScreen(page, 'bookings/state-expired', { readyText: 'The time to pay ran out' });
});

test('my bookings and charges', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'Bookings');
  await captureScreen(page, 'bookings/list-upcoming', { readyText: 'Guest suite', includeNarrow: true });
  await getText(page, 'Roof terrace').click();
  await pressButton(page, 'Cancel booking');
  await captureScreen(page, 'bookings/state-too-late', { readyText: 'It is too late to cancel' });
  await pressButton(page, 'Keep booking');
  await pressButton(page, 'Back');
  await pressTab(page, 'Past');
  await captureScreen(page, 'bookings/list-past', { readyText: 'Ended' });
  await pressTab(page, 'Cancelled');
  await captureScreen(page, 'bookings/list-cancelled', { readyText: 'Refunded' });
  await pressButton(page, 'Charges');
  await captureScreen(page, 'payments/own', { readyText: '-$40' });
});

test('manager bookings and charges', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'BuildingCharges');
  await captureScreen(page, 'payments/building', { readyText: 'To bill', includeNarrow: true });
  await openScreen(page, 'DayBookings');
  await captureScreen(page, 'bookings/day', { readyText: '6:00 PM', includeNarrow: true });
  await getText(page, 'Amara Diallo · 5B').click();
  await captureScreen(page, 'bookings/state-manager', { readyText: 'Booking confirmed' });
  await pressButton(page, 'Cancel booking');
  await fillField(page, 'Reason', 'The suite’s radiator is leaking. We are sorry.');
  await captureScreen(page, 'bookings/state-manager-cancel', { readyText: 'Cancel and notify' });
  await pressButton(page, 'Cancel and notify');
  await captureScreen(page, 'bookings/state-manager-cancelled', { readyText: 'Cancelled by management' });
});
