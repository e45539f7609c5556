import { expect, test } from '../support/fixtures.js';

test.use({ viewport: { width: 1280, height: 900 } });

test('a desktop window shows the preview in a phone-sized frame', async ({ openApp }) => {
  const page = await openApp();

  await expect(page.getByTitle('Fanlight').contentFrame().getByText('Welcome home')).toBeVisible();
});
