import { readFile } from 'node:fs/promises';
import { getButton, getText, openScreen, pressButton } from '../support/actions.js';
import { openAmenities, openAmenity, selectSundaySlot } from '../support/amenityActions.js';
import { expect, test } from '../support/fixtures.js';

// In the demo data, Maya has the Roof terrace (capacity 1, cancelHours 24) today at 6:00 PM.

test('check 7: a slot at capacity is unavailable to a second user', async ({ openApp }) => {
  const page = await openApp('sam');

  await openAmenity(page, 'Roof terrace');

  await expect(getButton(page, '6:00 PM, Unavailable')).toBeDisabled();
});

test('check 8: cancelling 2 hours before the start is refused', async ({ openApp, backend }) => {
  await backend.clock.advanceBy(40 * 60_000);
  const page = await openApp('maya');
  await openAmenities(page);
  await getText(page, 'My bookings').click();
  await getText(page, '6:00–8:00 PM').click();

  await pressButton(page, 'Cancel booking');

  await expect(getText(page, 'It is too late to cancel')).toBeVisible();
});

test('a free amenity is booked in 4 taps from Home', async ({ openApp }) => {
  const page = await openApp('sam');

  await pressButton(page, 'Book');
  await page.getByRole('button', { name: /^Fitness studio.*Free/ }).click();
  await pressButton(page, '5:00 PM, 4 spots left');
  await pressButton(page, 'Book now');

  await expect(getText(page, 'You’re booked!')).toBeVisible();
});

test.describe('a paid booking', () => {
  async function bookAndPay(page) {
    await selectSundaySlot(page, 'Roof terrace');
    await pressButton(page, 'Book and pay');
    await pressButton(page, 'Pay $40');
    await getText(page, 'You’re booked!').waitFor();
  }

  test('appears in the manager’s export', async ({ openApp }) => {
    await bookAndPay(await openApp('zoe'));
    const managerPage = await openApp('dana');
    await openScreen(managerPage, 'BuildingCharges');

    const [download] = await Promise.all([
      managerPage.waitForEvent('download'),
      pressButton(managerPage, 'Export CSV'),
    ]);

    expect(await readFile(await download.path(), 'utf8')).toContain(
      'Charge,Unit 6D,Zoë Martínez,Roof terrace,2027-01-10 16:00,40.00,USD',
    );
  });

  test('is refunded after a free cancellation', async ({ openApp }) => {
    const page = await openApp('sam');
    await bookAndPay(page);

    await pressButton(page, 'Cancel booking');
    await pressButton(page, 'Yes, cancel it');

    await expect(getText(page, 'Returned to Unit 7A’s account')).toBeVisible();
  });

  test('can be made again after its hold expires', async ({ openApp, backend }) => {
    const page = await openApp('sam');
    await selectSundaySlot(page, 'Roof terrace');
    await pressButton(page, 'Book and pay');
    await getText(page, 'Time left to pay').waitFor();

    await backend.clock.advanceBy(10 * 60_000);
    await pressButton(page, 'Book again');

    await expect(getButton(page, 'Book and pay')).toBeEnabled();
  });
});
