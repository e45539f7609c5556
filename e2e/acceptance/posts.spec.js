import { fillField, getText, pressButton, pressTab } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { addPhotos } from '../support/photos.js';

test('a post with a photo reaches a neighbor', async ({ openApp, backend }) => {
  const page = await openApp('maya');
  await pressTab(page, 'Community');
  await pressButton(page, 'Share with your neighbors');
  await fillField(page, 'Your post', 'Found this in the lobby');
  await addPhotos(page);

  await pressButton(page, 'Post');

  await getText(page, 'Shared with your neighbors').waitFor();
  const { items } = await backend.requestAs('sam', 'GET /posts');
  expect(items[0]).toMatchObject({ text: 'Found this in the lobby', imageUrls: [expect.any(String)] });
});

test('the third report takes a post out of the feed', async ({ openApp, backend }) => {
  const post = await backend.requestAs('kenji', 'POST /posts', { text: 'Cheap watches, today only' });
  for (const reporter of ['sam', 'ruth']) {
    await backend.requestAs(reporter, 'POST /reports', { targetType: 'post', targetId: post.id });
  }
  const page = await openApp('maya');
  await pressTab(page, 'Community');

  await pressButton(page, 'Options for the post by Kenji Watanabe');
  await pressButton(page, 'Report post');
  await pressButton(page, 'Spam or advertising');

  await getText(page, 'Reported anonymously. Thank you.').waitFor();
  await expect(getText(page, post.text)).toBeHidden();
});
