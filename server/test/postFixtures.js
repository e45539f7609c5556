import { getSuccessBody } from './testServer.js';

export function createPost(author, overrides) {
  return getSuccessBody(author.client.post('/posts', { text: 'Fresh basil in the mail room', ...overrides }));
}

export function createComment(author, post, text = 'Thank you!') {
  return getSuccessBody(author.client.post(`/posts/${post.id}/comments`, { text }));
}
