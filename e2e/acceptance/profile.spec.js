import { getText, pressButton, pressTab } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { choosePhotos } from '../support/photos.js';

test('a chosen avatar is uploaded and shown on More', async ({ openApp }) => {
  const page = await openApp('maya');
  await pressTab(page, 'More');
  await getText(page, 'Maya Chen').click();
  await choosePhotos(page);
  await getText(page, 'Change photo').waitFor();

  await pressButton(page, 'Save changes');

  const profileRow = page.getByRole('button').filter({ hasText: 'maya@example.com' });
  await expect(profileRow.locator('img')).toHaveAttribute('src', /\/uploads\//);
});
