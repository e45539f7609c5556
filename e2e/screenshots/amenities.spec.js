import { fillField, getButton, getText, pressButton, setOffline } from '../support/actions.js';
import { openAmenities, openAmenity, selectSundaySlot } from '../support/amenityActions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';
import { failRequests, stallRequests } from '../support/responses.js';

async function getTerrace(backend) {
  const { items } = await backend.requestAs('dana', 'GET /amenities');
  return items.find((amenity) => amenity.name === 'Roof terrace');
}

testListStates({
  name: 'amenities/list',
  personKey: 'dana',
  pathname: '/amenities',
  emptyText: 'No amenities yet',
  openList: openAmenities,
});

test('amenity list and detail', async ({ openApp }) => {
  const page = await openApp('maya');
  await openAmenities(page);
  await captureScreen(page, 'amenities/list', { readyText: 'Fitness studio' });
  await selectSundaySlot(page, 'Roof terrace');
  await captureScreen(page, 'amenities/detail', { readyText: 'Selected', includeNarrow: true });
  await getText(page, 'House rules').click();
  await captureScreen(page, 'amenities/rules', { readyText: 'Got it' });
  await pressButton(page, 'Got it');
  await pressButton(page, 'Monday, January 11, closed');
  await getButton(page, '4:00 PM, Closed').waitFor();
  await setOffline(page, true);
  await captureScreen(page, 'amenities/closed-day-offline', { readyText: 'Offline' });
});

test('shared slots on a picked date', async ({ openApp }) => {
  const page = await openApp('sam');
  await openAmenity(page, 'Fitness studio');
  await pressButton(page, '4:00 PM, 4 spots left');
  await captureScreen(page, 'amenities/shared-slots', { readyText: 'Your booking' });
  await pressButton(page, 'Pick a date');
  await fillField(page, 'New date', '2027-01-18');
  await pressButton(page, 'Done');
  await captureScreen(page, 'amenities/picked-date', { readyText: '6:00 AM' });
});

test('slot failures', async ({ openApp, backend }) => {
  const terrace = await getTerrace(backend);
  const page = await openApp('sam');
  await selectSundaySlot(page, 'Roof terrace');
  await backend.requestAs('ruth', 'POST /bookings', {
    amenityId: terrace.id,
    start: '2027-01-10T16:00-05:00',
  });
  await pressButton(page, 'Book and pay');
  await captureScreen(page, 'amenities/slot-taken', { readyText: 'Choose a start time' });
  await failRequests(page, `/amenities/${terrace.id}/slots`);
  await pressButton(page, 'Tuesday, January 12');
  await captureScreen(page, 'amenities/slots-error', { readyText: 'Try again' });
  await stallRequests(page, `/amenities/${terrace.id}/slots`);
  await pressButton(page, 'Saturday, January 9');
  await captureScreen(page, 'amenities/slots-loading', { readyText: 'Loading times' });
});

test('booking limit with a long name', async ({ openApp, backend }) => {
  const terrace = await getTerrace(backend);
  await backend.requestAs('dana', `PATCH /amenities/${terrace.id}`, { name: LONG_NAME, maxActivePerUser: 1 });
  const page = await openApp('maya');
  await openAmenity(page, LONG_NAME);
  await captureScreen(page, 'amenities/limit', { readyText: 'Your booking', includeNarrow: true });
});

test('amenity form', async ({ openApp }) => {
  const page = await openApp('dana');
  await openAmenities(page);
  await captureScreen(page, 'amenities/manager-list', { readyText: 'Fitness studio' });
  await pressButton(page, 'Add amenity');
  await captureScreen(page, 'amenities/manager-form', { readyText: 'New amenity' });
  await fillField(page, 'Name', 'Sauna');
  await fillField(page, 'Capacity', '0');
  await fillField(page, 'Book ahead', '');
  await pressButton(page, 'Save amenity');
  await captureScreen(page, 'amenities/manager-form-errors', {
    readyText: 'Enter a number of days.',
    includeNarrow: true,
  });
});

test('closing and archiving', async ({ openApp }) => {
  const page = await openApp('dana');
  await openAmenity(page, 'Roof terrace');
  await pressButton(page, 'Manage amenity');
  await captureScreen(page, 'amenities/manager-menu', { readyText: 'Edit details' });
  await pressButton(page, 'Edit details');
  await captureScreen(page, 'amenities/manager-edit', { readyText: 'Edit amenity' });
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Manage amenity');
  await pressButton(page, 'Close for a period');
  await fillField(page, 'Reason', 'High winds are forecast');
  await captureScreen(page, 'amenities/manager-closure', { readyText: 'Close and cancel 2 bookings' });
  await pressButton(page, 'Close and cancel 2 bookings');
  await captureScreen(page, 'amenities/manager-closed', { readyText: 'Reopen' });
  await pressButton(page, 'Manage amenity');
  await pressButton(page, 'Archive');
  await captureScreen(page, 'amenities/manager-archive', { readyText: 'Archive amenity' });
  await pressButton(page, 'Archive amenity');
  await captureScreen(page, 'amenities/manager-archived', { readyText: 'Restore amenity' });
});
