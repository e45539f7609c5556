import { getButton, getText, pressButton, pressTab, setOffline } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

async function chooseSecondGrill(page) {
  await pressTab(page, 'Community');
  await pressTab(page, 'Polls');
  await page.getByRole('radio', { name: 'A second grill' }).click();
}

async function voteForSecondGrill(backend, personKey) {
  const {
    items: [poll],
  } = await backend.requestAs(personKey, 'GET /polls');
  const option = poll.options.find(({ text }) => text === 'A second grill');
  return backend.requestAs(personKey, `POST /polls/${poll.id}/votes`, { optionId: option.id });
}

test('check 9: voting shows the results and rules out a second vote', async ({ openApp, backend }) => {
  const page = await openApp('maya');
  await chooseSecondGrill(page);

  await pressButton(page, 'Vote');

  await expect(page.getByLabel('A second grill · 38% · 3 votes · Your vote')).toBeVisible();
  await expect(getButton(page, 'Vote')).toHaveCount(0);
  await expect(voteForSecondGrill(backend, 'maya')).rejects.toThrow('already_voted');
});

test('the results follow the votes of other people', async ({ openApp, backend }) => {
  const page = await openApp('maya');
  await chooseSecondGrill(page);
  await pressButton(page, 'Vote');
  await expect(getText(page, '38%')).toBeVisible();

  await voteForSecondGrill(backend, 'sam');

  await expect(page.getByLabel('A second grill · 44% · 4 votes')).toBeVisible();
});

test('voting offline fails with a message', async ({ openApp }) => {
  const page = await openApp('maya');
  await chooseSecondGrill(page);
  await setOffline(page, true);

  await pressButton(page, 'Vote');

  await expect(getText(page, 'No connection. Check your network and try again.')).toBeVisible();
});
