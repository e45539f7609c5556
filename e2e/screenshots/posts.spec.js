import {
  fillField,
  getButton,
  getText,
  openScreen,
  pressButton,
  pressTab,
  setOffline,
} from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';
import { addPhotos } from '../support/photos.js';
import { failRequests } from '../support/responses.js';

async function findPost(backend, authorName) {
  const { items } = await backend.requestAs('dana', 'GET /posts');
  return items.find((post) => post.author.name === authorName);
}

async function scrollFeed(page, distance) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

test('feed', async ({ openApp }) => {
  const page = await openApp('maya');
  await pressTab(page, 'Community');
  await captureScreen(page, 'posts/feed', { readyText: 'Priya Nair' });
  await scrollFeed(page, 640);
  await captureScreen(page, 'posts/feed-photos', { readyText: 'Theo Lindqvist' });
  await scrollFeed(page, 420);
  await captureScreen(page, 'posts/feed-two-photos', { readyText: 'Maya Chen' });
  await scrollFeed(page, 360);
  await captureScreen(page, 'posts/feed-four-photos', { readyText: 'Amara Diallo' });
  await scrollFeed(page, 2000);
  await setOffline(page, true);
  await captureScreen(page, 'posts/feed-long-text-offline', { readyText: 'Read more' });
});

testListStates({
  name: 'posts/feed',
  personKey: 'maya',
  pathname: '/posts',
  emptyText: 'No posts yet',
  openList: (page) => pressTab(page, 'Community'),
});

test('reporting a post', async ({ openApp }) => {
  const page = await openApp('maya');
  await pressTab(page, 'Community');
  await pressButton(page, 'Options for the post by Priya Nair');
  await captureScreen(page, 'posts/menu', { readyText: 'Report post' });
  await pressButton(page, 'Report post');
  await captureScreen(page, 'posts/report-reasons', { readyText: 'Something else', includeNarrow: true });
  await pressButton(page, 'Something else');
  await captureScreen(page, 'posts/reported', { readyText: 'Reported anonymously. Thank you.' });
});

test('post with comments', async ({ openApp }) => {
  const page = await openApp('maya');
  await pressTab(page, 'Community');
  await pressButton(page, 'Comment, 3 comments');
  await captureScreen(page, 'posts/post', { readyText: 'Pesto tonight, then. Thank you!' });
  await fillField(page, 'Add a comment', 'Took a bunch for dinner. Thanks, Priya!');
  await pressButton(page, 'Send');
  await getButton(page, 'Options for the comment by Maya Chen').waitFor();
  await captureScreen(page, 'posts/post-commented', { readyText: 'Comments · 4' });
});

test('post under review', async ({ openApp, backend }) => {
  const post = await findPost(backend, 'Marco Rossi');
  await backend.requestAs('marco', 'PATCH /me', { name: LONG_NAME });
  const page = await openApp('dana');
  await openScreen(page, 'Post', { id: post.id });
  await captureScreen(page, 'posts/post-under-review', { readyText: 'No comments yet', includeNarrow: true });
  await pressButton(page, `Options for the post by ${LONG_NAME}`);
  await captureScreen(page, 'posts/menu-manager', { readyText: 'Restore post' });
});

test('post that fails to load', async ({ openApp, backend }) => {
  const hiddenPost = await findPost(backend, 'Marco Rossi');
  const post = await findPost(backend, 'Zoë Martínez');
  const page = await openApp('maya');
  await openScreen(page, 'Post', { id: hiddenPost.id });
  await captureScreen(page, 'posts/post-unavailable', { readyText: 'This post is no longer available.' });
  await failRequests(page, `/posts/${post.id}/comments`);
  await openScreen(page, 'Post', { id: post.id });
  await captureScreen(page, 'posts/post-comments-error', { readyText: 'We could not load the comments.' });
});

test('post form', async ({ openApp }) => {
  const page = await openApp('maya');
  await pressTab(page, 'Community');
  await getText(page, 'Share with your neighbors').click();
  await captureScreen(page, 'posts/form', { readyText: 'New post', includeNarrow: true });
  await pressButton(page, 'Post');
  await captureScreen(page, 'posts/form-invalid', { readyText: 'Write something or add a photo.' });
  await failRequests(page, '/posts');
  await fillField(page, 'Your post', 'Is anyone up for a board game night on Thursday?');
  await addPhotos(page, 2);
  await captureScreen(page, 'posts/form-photos', { readyText: '2 of 4 photos' });
  await pressButton(page, 'Post');
  await captureScreen(page, 'posts/form-failed', { readyText: 'Try again' });
});
