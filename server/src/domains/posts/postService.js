import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ForbiddenError, NotFoundError } from '../../errors.js';
import { deleteTargetNotifications } from '../notifications/notificationService.js';
import { serializeUserSummary } from '../profiles/userSummary.js';
import { lockActiveUser } from '../sessions/sessionService.js';
import { signPhotoUrls, signThumbnailUrls } from '../uploads/photoUrls.js';
import { attachUploads, detachUploads } from '../uploads/uploadService.js';
import * as postCommentQueries from './postCommentQueries.js';
import * as postQueries from './postQueries.js';

function serializePost(context, post) {
  return {
    ...post,
    author: serializeUserSummary(context, post.author),
    imageUrls: signPhotoUrls(context, post.imageIds),
    thumbnailUrls: signThumbnailUrls(context, post.imageIds),
  };
}

function assertPostExists(post) {
  if (!post) {
    throw new NotFoundError('This post is no longer available.');
  }
}

/** Returns the post, locked so that it cannot be deleted or hidden before the transaction ends. */
export async function lockPost(transaction, user, postId) {
  const post = await postQueries.findVisiblePostForUpdate(transaction, { viewer: user, postId });
  assertPostExists(post);
  return post;
}

export async function listPosts(context, user, page) {
  const postPage = await postQueries.listVisiblePosts(context.pool, { viewer: user, page });
  return mapPage(postPage, (post) => serializePost(context, post));
}

export async function getPost(context, user, postId, database = context.pool) {
  const post = await postQueries.findVisiblePost(database, { viewer: user, postId });
  assertPostExists(post);
  return serializePost(context, post);
}

export function createPost(context, user, { text, imageIds }) {
  return runInTransaction(context.pool, async (transaction) => {
    await lockActiveUser(transaction, user.id);
    await attachUploads(transaction, { ownerId: user.id, fieldName: 'imageIds', uploadIds: imageIds });
    const { id: postId } = await postQueries.insertPost(transaction, {
      authorId: user.id,
      text,
      imageIds,
      now: context.clock.now(),
    });
    return getPost(context, user, postId, transaction);
  });
}

/** Deletes a post that the caller has locked, with its likes, comments, reports and notifications. */
export async function removePost(transaction, postId) {
  const { imageIds } = await postQueries.deletePost(transaction, postId);
  await detachUploads(transaction, imageIds);
  await deleteTargetNotifications(transaction, postId);
}

export function deleteOwnPost({ pool }, user, postId) {
  return runInTransaction(pool, async (transaction) => {
    const post = await lockPost(transaction, user, postId);
    if (post.authorId !== user.id) {
      throw new ForbiddenError();
    }
    await removePost(transaction, postId);
  });
}

export function likePost(context, user, postId) {
  return runInTransaction(context.pool, async (transaction) => {
    const post = await lockPost(transaction, user, postId);
    const insertedCount = await postQueries.insertLike(transaction, { postId, userId: user.id });
    return serializePost(context, { ...post, isLiked: true, likeCount: post.likeCount + insertedCount });
  });
}

export function unlikePost({ pool }, user, postId) {
  return runInTransaction(pool, async (transaction) => {
    await lockPost(transaction, user, postId);
    await postQueries.deleteLike(transaction, { postId, userId: user.id });
  });
}

/** Deletes the posts, comments and likes of a deleted account. */
export async function erasePostData(transaction, userId) {
  const posts = await postQueries.deletePostsByAuthor(transaction, userId);
  for (const { imageIds } of posts) {
    await detachUploads(transaction, imageIds);
  }
  await postCommentQueries.deleteCommentsByAuthor(transaction, userId);
  await postQueries.deleteLikesByUser(transaction, userId);
}
