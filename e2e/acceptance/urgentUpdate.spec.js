import { fillField, getButton, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const URGENT_UPDATE = { title: 'Elevator B is out of service', body: 'Please use elevator A.', urgent: true };
const ROUTINE_UPDATE = { title: 'Lobby plants replaced', body: 'Take a cutting.', urgent: false };
const PUSH_LABEL = `Push notification: ${URGENT_UPDATE.title}`;

/** Sorted by position, because a recycling list does not keep its elements in display order. */
async function sortTextsFromTop(page, texts) {
  const boxes = await Promise.all(texts.map((text) => getText(page, text).boundingBox()));
  return texts
    .map((text, index) => ({ text, top: boxes[index].y }))
    .sort((first, second) => first.top - second.top)
    .map(({ text }) => text);
}

test('check 5: an urgent update is pushed to a resident and pinned on Updates', async ({
  openApp,
  backend,
}) => {
  const residentPage = await openApp('maya');
  await pressButton(residentPage, 'See all updates');

  const managerPage = await openApp('dana');
  await pressButton(managerPage, 'Post update');
  await fillField(managerPage, 'Title', URGENT_UPDATE.title);
  await fillField(managerPage, 'Message', URGENT_UPDATE.body);
  await managerPage.getByRole('switch', { name: 'Urgent' }).click();
  await pressButton(managerPage, 'Post to everyone');

  await expect(getButton(residentPage, PUSH_LABEL)).toBeVisible();
  await backend.requestAs('dana', 'POST /updates', ROUTINE_UPDATE);
  const expectedOrder = ['Pinned', URGENT_UPDATE.title, 'Latest', ROUTINE_UPDATE.title];
  await expect(async () => {
    expect(await sortTextsFromTop(residentPage, expectedOrder)).toEqual(expectedOrder);
  }).toPass();
});

test('an update opened from its push counts as read', async ({ openApp, backend }) => {
  const page = await openApp('maya');
  await expect(getText(page, 'Jordan Lee')).toBeVisible();
  const { id } = await backend.requestAs('dana', 'POST /updates', URGENT_UPDATE);

  await pressButton(page, PUSH_LABEL);

  await expect(getText(page, URGENT_UPDATE.body)).toBeVisible();
  await expect.poll(() => backend.requestAs('dana', `GET /updates/${id}`)).toMatchObject({ readCount: 1 });
});
