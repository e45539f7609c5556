import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/fakeBackend';
import { NEIGHBOR } from '../../../test/postFixtures';
import { pressButton, renderApp } from '../../../test/renderApp';
import { MANAGER } from '../../../test/userFixtures';

const HIDDEN_POST = {
  targetType: 'post',
  id: 'post-1',
  author: NEIGHBOR,
  title: null,
  priceCents: null,
  text: 'Join my crypto club',
  photoUrls: [],
  thumbnailUrls: [],
  hidden: true,
  reasons: [{ reason: 'Scam or misleading', count: 3 }],
  createdAt: '2027-01-04T17:00:00.000Z',
};

const VISIBLE_LISTING = {
  ...HIDDEN_POST,
  targetType: 'listing',
  id: 'listing-1',
  title: 'Concert tickets',
  priceCents: 40_000,
  hidden: false,
  reasons: [{ reason: null, count: 1 }],
};

function renderQueue(target, routes) {
  return renderApp({
    user: MANAGER,
    screenName: 'Reports',
    routes: { 'GET /reports': buildPage([target]), ...routes },
  });
}

describe('ReviewQueueScreen', () => {
  it.each([
    ['the text of a post', HIDDEN_POST, 'Join my crypto club'],
    ['the title of a listing with its price', VISIBLE_LISTING, 'Concert tickets · $400'],
    ['the reason of a report', HIDDEN_POST, 'Scam or misleading'],
    ['a report that has no reason', VISIBLE_LISTING, 'No reason given'],
    ['a hidden target that has no report', { ...HIDDEN_POST, reasons: [] }, 'Hidden by a manager'],
  ])('shows %s', async (_description, target, expectedText) => {
    await renderQueue(target);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('restores a hidden post', async () => {
    await renderQueue(HIDDEN_POST, { 'POST /posts/post-1/restore': {} });

    await pressButton('Restore');

    expect(await screen.findByText('Visible to neighbors again')).toBeOnTheScreen();
  });

  it('dismisses the reports of a visible listing', async () => {
    await renderQueue(VISIBLE_LISTING, { 'POST /listings/listing-1/restore': {} });

    await pressButton('Keep');

    expect(await screen.findByText('Reports dismissed')).toBeOnTheScreen();
  });

  it('empties after the last target is removed', async () => {
    const { backend } = await renderQueue(HIDDEN_POST, { 'POST /posts/post-1/remove': {} });
    await pressButton('Remove');
    backend.setRoute('GET /reports', buildPage([]));

    await pressButton('Remove post');

    expect(await screen.findByText('Nothing to review')).toBeVisible();
  });
});
