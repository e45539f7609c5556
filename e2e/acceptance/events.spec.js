import { getButton, getText, pressButton, pressTab } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

async function openNearlyFullEvent(page) {
  await pressTab(page, 'Community');
  await pressTab(page, 'Events');
  await getText(page, 'Morning yoga').click();
  await expect(getText(page, '1 spot left')).toBeVisible();
}

test('a resident sees "Event full" as soon as a neighbor takes the last spot', async ({ openApp }) => {
  const [residentPage, neighborPage] = [await openApp('sam'), await openApp('maya')];
  await openNearlyFullEvent(residentPage);
  await openNearlyFullEvent(neighborPage);

  await pressButton(neighborPage, 'RSVP to Morning yoga');

  await expect(getText(neighborPage, 'You’re going')).toBeVisible();
  await expect(getButton(residentPage, 'Event full')).toBeDisabled();
});
