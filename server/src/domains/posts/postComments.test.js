import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBlock } from '../../../test/blockFixtures.js';
import { createReports } from '../../../test/moderationFixtures.js';
import { createComment, createPost } from '../../../test/postFixtures.js';
import { listAuditEntries, listNotifications } from '../../../test/storedRecords.js';
import { advanceClock, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident } from '../../../test/userFixtures.js';

setUpTestServer();

async function createCommentedPost() {
  const author = await createResident();
  const commenter = await createResident({ name: 'Sam Okafor' });
  const post = await createPost(author);
  return { author, commenter, post, comment: await createComment(commenter, post, 'Thank you!') };
}

describe('POST /posts/:id/comments', () => {
  it('returns the comment with its author', async () => {
    const { commenter, post, comment } = await createCommentedPost();

    expect(comment).toMatchObject({
      postId: post.id,
      authorId: commenter.id,
      author: { name: 'Sam Okafor' },
      text: 'Thank you!',
    });
  });

  it('increments commentCount', async () => {
    const { author, post } = await createCommentedPost();

    expect((await author.client.get(`/posts/${post.id}`)).body.commentCount).toBe(1);
  });

  it('notifies the author of the post', async () => {
    const { author, post } = await createCommentedPost();

    expect(await listNotifications(author)).toMatchObject([
      {
        title: 'Sam Okafor commented on your post',
        body: 'Thank you!',
        targetType: 'post',
        targetId: post.id,
      },
    ]);
  });

  it('does not notify an author of their own comment', async () => {
    const author = await createResident();

    await createComment(author, await createPost(author));

    expect(await listNotifications(author)).toEqual([]);
  });

  it('returns 422 for blank text', async () => {
    const { author, post } = await createCommentedPost();

    const response = await author.client.post(`/posts/${post.id}/comments`, { text: ' ' });

    expect(response.status).toBe(422);
  });

  it('returns 404 for a hidden post', async () => {
    const { commenter, post } = await createCommentedPost();
    await createReports({ targetType: 'post', targetId: post.id }, 3);

    const response = await commenter.client.post(`/posts/${post.id}/comments`, { text: 'Hello' });

    expect(response.status).toBe(404);
  });
});

describe('GET /posts/:id/comments', () => {
  it('pages from the newest comment to the oldest', async () => {
    const { author, post } = await createCommentedPost();
    advanceClock({ minutes: 1 });
    await createComment(author, post, 'Enjoy');
    const path = `/posts/${post.id}/comments`;

    const { body: firstPage } = await author.client.get(path, { limit: 1 });
    const { body: lastPage } = await author.client.get(path, { limit: 1, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { text: 'Enjoy' },
      { text: 'Thank you!' },
    ]);
  });

  it('returns 404 for a hidden post', async () => {
    const { commenter, post } = await createCommentedPost();
    await createReports({ targetType: 'post', targetId: post.id }, 3);

    const response = await commenter.client.get(`/posts/${post.id}/comments`);

    expect(response.status).toBe(404);
  });
});

describe('a comment by a blocked user', () => {
  async function createBlockedComment() {
    const commenter = await createResident();
    const blocker = await createResident();
    await createBlock(blocker, commenter);
    const post = await createPost(blocker);
    await createComment(commenter, post);
    return { blocker, post };
  }

  it('is not listed for the blocker', async () => {
    const { blocker, post } = await createBlockedComment();

    expect((await blocker.client.get(`/posts/${post.id}/comments`)).body.items).toEqual([]);
  });

  it('is not counted for the blocker', async () => {
    const { blocker, post } = await createBlockedComment();

    expect((await blocker.client.get(`/posts/${post.id}`)).body.commentCount).toBe(0);
  });

  it('does not notify the blocker', async () => {
    const { blocker } = await createBlockedComment();

    expect(await listNotifications(blocker)).toEqual([]);
  });

  it('is listed for other residents', async () => {
    const { post } = await createBlockedComment();
    const neighbor = await createResident();

    expect((await neighbor.client.get(`/posts/${post.id}/comments`)).body.items).toHaveLength(1);
  });
});

describe('DELETE /comments/:id', () => {
  it('decrements commentCount', async () => {
    const { commenter, post, comment } = await createCommentedPost();

    await commenter.client.delete(`/comments/${comment.id}`);

    expect((await commenter.client.get(`/posts/${post.id}`)).body.commentCount).toBe(0);
  });

  it('deletes the notification of that comment only', async () => {
    const { author, commenter, post } = await createCommentedPost();
    const longComment = await createComment(commenter, post, 'Buy my bike! '.repeat(20));

    await commenter.client.delete(`/comments/${longComment.id}`);

    expect(await listNotifications(author)).toMatchObject([{ body: 'Thank you!' }]);
  });

  it('returns 403 for another resident', async () => {
    const { author, comment } = await createCommentedPost();

    const response = await author.client.delete(`/comments/${comment.id}`);

    expect(response.status).toBe(403);
  });

  it('returns 404 for an unknown comment', async () => {
    const resident = await createResident();

    const response = await resident.client.delete(`/comments/${randomUUID()}`);

    expect(response.status).toBe(404);
  });

  it('audits a deletion by a manager', async () => {
    const { commenter, comment } = await createCommentedPost();
    const manager = await createManager();

    await manager.client.delete(`/comments/${comment.id}`);

    expect(await listAuditEntries()).toMatchObject([
      { actorId: manager.id, action: 'moderation.removed', subjectUserId: commenter.id, detail: 'comment' },
    ]);
  });
});
