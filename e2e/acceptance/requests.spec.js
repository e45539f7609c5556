import { fillField, getButton, getText, pressButton, pressTab, setOffline } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { addPhotos } from '../support/photos.js';

const DESCRIPTION = 'Water is dripping from the bathroom ceiling.';

async function fillRequestForm(page) {
  await pressTab(page, 'Services');
  await pressButton(page, 'New request');
  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await fillField(page, 'Description', DESCRIPTION);
  await page.getByRole('radio', { name: 'Urgent' }).click();
}

function openRequest(page) {
  return page.getByRole('button', { name: DESCRIPTION }).click();
}

test('check 6: the resident sees each status change in the timeline', async ({ openApp }) => {
  const residentPage = await openApp('amara');
  await fillRequestForm(residentPage);
  await pressButton(residentPage, 'Send request');
  await openRequest(residentPage);

  const staffPage = await openApp('luis');
  await pressTab(staffPage, 'Services');
  await openRequest(staffPage);
  await pressButton(staffPage, 'Start work');
  await pressButton(staffPage, 'Complete');
  await pressButton(staffPage, 'Yes, complete it');

  await expect(residentPage.getByRole('listitem')).toHaveText([
    /Submitted.*You/,
    /In progress.*Luis Ortega/,
    /Completed.*Luis Ortega/,
  ]);
});

test('a request made offline is sent with its photo after reconnection', async ({ openApp, backend }) => {
  const page = await openApp('amara');
  await fillRequestForm(page);
  await setOffline(page, true);
  await addPhotos(page);
  await pressButton(page, 'Send request');
  await getText(page, 'Pending').waitFor();

  await setOffline(page, false);

  await openRequest(page);
  await expect(getButton(page, 'Open photo 1 of 1')).toBeVisible();
  const { items } = await backend.requestAs('amara', 'GET /requests');
  expect(items).toMatchObject([{ description: DESCRIPTION, photoIds: [expect.any(String)] }]);
});

test('a request whose response was lost exists once after a restart', async ({ openApp, backend }) => {
  const page = await openApp('amara');
  await fillRequestForm(page);
  await addPhotos(page);
  await page.route('**/requests', async (route) => {
    await route.fetch();
    await route.abort();
  });
  const lostResponse = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await pressButton(page, 'Send request');
  await lostResponse;

  const replay = page.waitForResponse(
    (response) => response.url().endsWith('/requests') && response.status() === 201,
  );
  await page.reload();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await replay;

  const { items } = await backend.requestAs('amara', 'GET /requests');
  expect(items).toMatchObject([{ description: DESCRIPTION, photoIds: [expect.any(String)] }]);
});
