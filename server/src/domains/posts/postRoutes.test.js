import { randomUUID } from 'node:crypto';
import { MAX_POST_LENGTH } from '@fanlight/contracts/posts';
import { describe, expect, it } from 'vitest';
import { runConcurrently } from '../../../test/concurrency.js';
import { createComment, createPost } from '../../../test/postFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { advanceClock, getContext, getSuccessBody, setUpTestServer } from '../../../test/testServer.js';
import { createUpload, getReferenceCount } from '../../../test/uploadFixtures.js';
import { createResident } from '../../../test/userFixtures.js';
import { erasePostData } from './postService.js';

setUpTestServer();

function fetchPost(user, post) {
  return getSuccessBody(user.client.get(`/posts/${post.id}`));
}

describe('POST /posts', () => {
  it('returns the post with its author', async () => {
    const author = await createResident({ name: 'Priya Nair' });

    const response = await author.client.post('/posts', { text: ' Hello ' });

    expect(response).toMatchObject({
      status: 201,
      body: {
        authorId: author.id,
        author: { name: 'Priya Nair' },
        text: 'Hello',
        likeCount: 0,
        hidden: false,
      },
    });
  });

  it('accepts an image with no text', async () => {
    const author = await createResident();
    const upload = await createUpload(author);

    const response = await author.client.post('/posts', { imageIds: [upload.id] });

    expect(response.body).toMatchObject({
      text: '',
      imageUrls: [upload.url],
      thumbnailUrls: [upload.thumbnailUrl],
    });
  });

  it.each([
    ['text', 'is missing', {}],
    ['text', 'is blank', { text: '  ' }],
    ['text', 'is null', { text: null, imageIds: null }],
    ['text', 'is a number', { text: 7 }],
    ['text', 'is too long', { text: 'a'.repeat(MAX_POST_LENGTH + 1) }],
    ['imageIds', 'has 5 ids', { text: 'Hello', imageIds: Array.from({ length: 5 }, () => randomUUID()) }],
    ['imageIds', 'has an unknown id', { text: 'Hello', imageIds: [randomUUID()] }],
  ])('returns 422 when %s %s', async (fieldName, _description, input) => {
    const author = await createResident();

    const response = await author.client.post('/posts', input);

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { [fieldName]: expect.any(String) } } },
    });
  });
});

describe('GET /posts', () => {
  it('lists the newest post first', async () => {
    const author = await createResident();
    await createPost(author, { text: 'First' });
    advanceClock({ minutes: 1 });
    await createPost(author, { text: 'Second' });

    const { body } = await author.client.get('/posts');

    expect(body.items.map((post) => post.text)).toEqual(['Second', 'First']);
  });

  it('pages through posts that share a timestamp', async () => {
    const author = await createResident();
    const posts = [await createPost(author), await createPost(author), await createPost(author)];

    const { body: firstPage } = await author.client.get('/posts', { limit: 2 });
    const { body: lastPage } = await author.client.get('/posts', { limit: 2, cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...lastPage.items].map((post) => post.id);
    expect(listedIds.sort()).toEqual(posts.map((post) => post.id).sort());
  });
});

describe('DELETE /posts/:id', () => {
  it('deletes a post that has comments', async () => {
    const author = await createResident();
    const post = await createPost(author);
    await createComment(await createResident(), post);

    await author.client.delete(`/posts/${post.id}`);

    expect((await author.client.get(`/posts/${post.id}`)).status).toBe(404);
  });

  it('deletes the notifications that lead to the post', async () => {
    const author = await createResident();
    const post = await createPost(author);
    await createComment(await createResident(), post);

    await author.client.delete(`/posts/${post.id}`);

    expect(await listNotifications(author)).toEqual([]);
  });

  it('releases the images', async () => {
    const author = await createResident();
    const upload = await createUpload(author);
    const post = await createPost(author, { imageIds: [upload.id] });

    await author.client.delete(`/posts/${post.id}`);

    expect(await getReferenceCount(upload)).toBe(0);
  });

  it('returns 403 for another resident', async () => {
    const post = await createPost(await createResident());
    const neighbor = await createResident();

    const response = await neighbor.client.delete(`/posts/${post.id}`);

    expect(response.status).toBe(403);
  });
});

describe('likes', () => {
  it('counts concurrent likes by one user once', async () => {
    const user = await createResident();
    const post = await createPost(user);

    await runConcurrently(10, () => user.client.put(`/posts/${post.id}/like`));

    expect(await fetchPost(user, post)).toMatchObject({ likeCount: 1, isLiked: true });
  });

  it('counts the concurrent likes of different users', async () => {
    const author = await createResident();
    const post = await createPost(author);
    const neighbors = await runConcurrently(5, () => createResident());

    await Promise.all(neighbors.map((neighbor) => neighbor.client.put(`/posts/${post.id}/like`)));

    expect(await fetchPost(author, post)).toMatchObject({ likeCount: 5, isLiked: false });
  });

  it('removes one like for concurrent unlikes', async () => {
    const author = await createResident();
    const neighbor = await createResident();
    const post = await createPost(author);
    await author.client.put(`/posts/${post.id}/like`);
    await neighbor.client.put(`/posts/${post.id}/like`);

    await runConcurrently(5, () => neighbor.client.delete(`/posts/${post.id}/like`));

    expect(await fetchPost(neighbor, post)).toMatchObject({ likeCount: 1, isLiked: false });
  });

  it('returns 404 for an unknown post', async () => {
    const user = await createResident();

    const response = await user.client.put(`/posts/${randomUUID()}/like`);

    expect(response.status).toBe(404);
  });
});

describe('erasePostData', () => {
  it('deletes the posts of the user', async () => {
    const author = await createResident();
    await createPost(author);

    await erasePostData(getContext().pool, author.id);

    expect((await author.client.get('/posts')).body.items).toEqual([]);
  });

  it('releases an image that two posts share', async () => {
    const author = await createResident();
    const upload = await createUpload(author);
    await createPost(author, { imageIds: [upload.id] });
    await createPost(author, { imageIds: [upload.id] });

    await erasePostData(getContext().pool, author.id);

    expect(await getReferenceCount(upload)).toBe(0);
  });

  it('removes the user from the counts of other posts', async () => {
    const author = await createResident();
    const neighbor = await createResident();
    const post = await createPost(author);
    await createComment(neighbor, post);
    await neighbor.client.put(`/posts/${post.id}/like`);

    await erasePostData(getContext().pool, neighbor.id);

    expect(await fetchPost(author, post)).toMatchObject({ likeCount: 0, commentCount: 0 });
  });
});
