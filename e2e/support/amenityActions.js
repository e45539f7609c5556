import { getText, pressButton, pressTab } from './actions.js';

export async function openAmenities(page) {
  await pressTab(page, 'Services');
  await pressTab(page, 'Amenities');
}

export async function openAmenity(page, amenityName) {
  await openAmenities(page);
  await page.getByRole('button', { name: new RegExp(`^${amenityName}.*slots`) }).click();
  await getText(page, 'House rules').waitFor();
}

/** Selects 4:00 PM two days after START_TIME, which the demo data leaves free. */
export async function selectSundaySlot(page, amenityName) {
  await openAmenity(page, amenityName);
  await pressButton(page, 'Sunday, January 10');
  await pressButton(page, '4:00 PM, Available');
}
