import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, buildPage, stallResponse } from '../../../test/fakeBackend';
import { buildPost, buildPostComment, NEIGHBOR } from '../../../test/postFixtures';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { MANAGER, RESIDENT } from '../../../test/userFixtures';
import { PostPanel } from '../../features/posts/PostPanel';

// The real component, wrapped so that its renders can be counted.
jest.mock('../../features/posts/PostPanel', () => ({
  PostPanel: jest.fn(jest.requireActual('../../features/posts/PostPanel').PostPanel),
}));

const POST = buildPost();
const SERVER_ERROR = buildErrorResponse(500, { code: 'internal_error', message: 'Something went wrong.' });

function renderFeed({ posts = [POST], routes, user } = {}) {
  return renderApp({
    user,
    screenName: 'Tabs',
    params: { screen: 'Community' },
    routes: {
      'GET /posts': buildPage(posts),
      'GET /posts/post-1': posts[0],
      'GET /posts/post-1/comments': buildPage([]),
      ...routes,
    },
  });
}

describe('FeedScreen', () => {
  it('offers to write a post when the feed is empty', async () => {
    await renderFeed({ posts: [] });

    await pressButton('Write a post');

    expect(await screen.findByText('New post')).toBeVisible();
  });

  it('truncates a long post', async () => {
    const text = 'A long story.'.repeat(40);

    await renderFeed({ posts: [buildPost({ text })] });

    expect(await screen.findByText(text)).toHaveProp('numberOfLines', 5);
  });

  it('tells an author that their post is under review', async () => {
    await renderFeed({ posts: [buildPost({ author: RESIDENT, hidden: true })] });

    expect(await screen.findByText(/^Under review/)).toBeVisible();
  });
});

describe('a like', () => {
  it('shows before the server responds', async () => {
    await renderFeed({ routes: { 'PUT /posts/post-1/like': stallResponse } });

    await pressButton('Like, 2 likes');

    expect(await screen.findByLabelText('Unlike, 3 likes')).toBeVisible();
  });

  it('rolls back when the request fails', async () => {
    await renderFeed({ routes: { 'PUT /posts/post-1/like': SERVER_ERROR } });

    await pressButton('Like, 2 likes');

    await screen.findByText('Something went wrong.');
    expect(await screen.findByLabelText('Like, 2 likes')).toBeVisible();
  });

  it('re-renders only the liked row', async () => {
    const posts = [
      POST,
      buildPost({ id: 'post-2', likeCount: 7 }),
      buildPost({ id: 'post-3', likeCount: 0 }),
    ];
    await renderFeed({ posts, routes: { 'PUT /posts/post-2/like': stallResponse } });
    await screen.findByLabelText('Like, 0 likes');
    PostPanel.mockClear();

    await pressButton('Like, 7 likes');

    await screen.findByLabelText('Unlike, 8 likes');
    expect(PostPanel.mock.calls.map(([props]) => props.post.id)).toEqual(['post-2']);
  });

  it('is withdrawn by pressing a liked post', async () => {
    const routes = { 'DELETE /posts/post-1/like': {} };
    const { backend } = await renderFeed({ posts: [buildPost({ isLiked: true })], routes });

    await pressButton('Unlike, 2 likes');

    await waitForRequest(backend, 'DELETE /posts/post-1/like');
    expect(await screen.findByLabelText('Like, 1 like')).toBeVisible();
  });

  it('reaches the feed from the post screen', async () => {
    await renderFeed({ routes: { 'PUT /posts/post-1/like': POST } });
    await pressButton('Comment, 0 comments');
    await screen.findByText('No comments yet');

    await pressButton('Like, 2 likes');
    await pressButton('Back');

    expect(await screen.findByLabelText('Unlike, 3 likes')).toBeVisible();
  });
});

describe('the menu of a post', () => {
  it('reports with the chosen reason', async () => {
    const { backend } = await renderFeed({ routes: { 'POST /reports': {} } });

    await pressButton('Options for the post by Sam Okafor');
    await pressButton('Report post');
    await pressButton('Spam or advertising');

    const { body } = await waitForRequest(backend, 'POST /reports');
    expect(body).toEqual({ targetType: 'post', targetId: 'post-1', reason: 'Spam or advertising' });
  });

  it('starts a conversation with the author', async () => {
    const { backend } = await renderFeed({ routes: { 'POST /conversations': stallResponse } });

    await pressButton('Options for the post by Sam Okafor');
    await pressButton('Message Sam Okafor');

    expect((await waitForRequest(backend, 'POST /conversations')).body).toEqual({ memberIds: [NEIGHBOR.id] });
  });

  it('refreshes the feed after blocking the author', async () => {
    const { backend } = await renderFeed({ routes: { [`PUT /blocks/${NEIGHBOR.id}`]: {} } });
    await pressButton('Options for the post by Sam Okafor');
    await pressButton('Block Sam Okafor');
    backend.setRoute('GET /posts', buildPage([]));

    await pressButton('Block');

    expect(await screen.findByText('No posts yet')).toBeVisible();
  });

  it('lets a manager hide the post', async () => {
    await renderFeed({ user: MANAGER, routes: { 'POST /posts/post-1/hide': {} } });

    await pressButton('Options for the post by Sam Okafor');
    await pressButton('Hide post');
    await pressButton('Yes, hide it');

    expect(await screen.findByText('Hidden from neighbors')).toBeOnTheScreen();
  });

  it('lets the author delete the post', async () => {
    await renderFeed({ posts: [buildPost({ author: RESIDENT })], routes: { 'DELETE /posts/post-1': {} } });

    await pressButton('Options for the post by Maya Chen');
    await pressButton('Delete post');
    await pressButton('Yes, delete it');

    expect(await screen.findByText('Post deleted')).toBeOnTheScreen();
  });
});

describe('PostScreen', () => {
  function renderPost(routes) {
    return renderApp({
      screenName: 'Post',
      params: { id: 'post-1' },
      routes: {
        'GET /posts/post-1': buildPost({ commentCount: 2 }),
        'GET /posts/post-1/comments': buildPage([buildPostComment()]),
        ...routes,
      },
    });
  }

  it('closes after the user blocks the author', async () => {
    await renderPost({ [`PUT /blocks/${NEIGHBOR.id}`]: {} });

    await pressButton('Options for the post by Sam Okafor');
    await pressButton('Block Sam Okafor');
    await pressButton('Block');

    await screen.findByText('Sam Okafor is blocked');
    expect(screen.queryByText(POST.text)).toBeNull();
  });

  it('puts earlier comments above the latest ones', async () => {
    await renderPost({
      'GET /posts/post-1/comments': ({ query }) =>
        query.cursor
          ? buildPage([buildPostComment({ text: 'Reply 1' })])
          : buildPage([buildPostComment({ id: 'comment-2', text: 'Reply 2' })], { nextCursor: 'page-2' }),
    });

    await pressButton('Show earlier comments');

    await screen.findByText('Reply 1');
    expect(screen.getAllByText(/^Reply/).map((text) => text.props.children)).toEqual(['Reply 1', 'Reply 2']);
  });

  it('increments the count after sending a comment', async () => {
    await renderPost({ 'POST /posts/post-1/comments': buildPostComment() });

    await fillField('Add a comment', 'Lovely');
    await pressButton('Send');

    expect(await screen.findByText('Comments · 3')).toBeVisible();
  });

  it('keeps the text of a comment that failed to send', async () => {
    await renderPost({ 'POST /posts/post-1/comments': SERVER_ERROR });

    await fillField('Add a comment', 'Lovely');
    await pressButton('Send');

    await screen.findByText('Something went wrong.');
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Lovely');
  });

  it('decrements the count after deleting an own comment', async () => {
    await renderPost({ 'DELETE /comments/comment-1': {} });

    await pressButton('Options for the comment by Maya Chen');
    await pressButton('Delete comment');
    await pressButton('Yes, delete it');

    expect(await screen.findByText('Comments · 1')).toBeVisible();
  });

  it('offers no deletion for the comment of a neighbor', async () => {
    await renderPost({ 'GET /posts/post-1/comments': buildPage([buildPostComment({ author: NEIGHBOR })]) });

    await pressButton('Options for the comment by Sam Okafor');

    await screen.findByText('Block Sam Okafor');
    expect(screen.queryByText('Delete comment')).toBeNull();
  });

  it('retries comments that failed to load', async () => {
    const { backend } = await renderPost({ 'GET /posts/post-1/comments': SERVER_ERROR });
    await screen.findByText('We could not load the comments.');
    backend.setRoute('GET /posts/post-1/comments', buildPage([buildPostComment()]));

    await pressButton('Try again');

    expect(await screen.findByText('Thank you!')).toBeVisible();
  });
});

describe('PostFormScreen', () => {
  it('refuses an empty post', async () => {
    await renderApp({ screenName: 'PostForm' });

    await pressButton('Post');

    expect(await screen.findByText('Write something or add a photo.')).toBeVisible();
  });

  it('fills the text from a template', async () => {
    await renderApp({ screenName: 'PostForm' });

    await pressButton('Ask to borrow');

    expect(await screen.findByDisplayValue('Could anyone lend me')).toBeVisible();
  });

  it('asks before discarding a draft', async () => {
    await renderApp({ screenName: 'PostForm' });
    await fillField('Your post', 'Hello');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('returns to a feed that shows the new post', async () => {
    const newPost = buildPost({ id: 'post-2', author: RESIDENT, text: 'Board games on Thursday?' });
    const { backend } = await renderFeed({ routes: { 'POST /posts': newPost } });
    await pressButton('Share with your neighbors');
    await fillField('Your post', newPost.text);
    backend.setRoute('GET /posts', buildPage([newPost, POST]));

    await pressButton('Post');

    await waitFor(() => expect(screen.getByText(newPost.text)).toBeVisible());
  });
});
