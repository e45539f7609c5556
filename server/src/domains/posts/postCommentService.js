import { isManager } from '@fanlight/contracts/roles';
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ForbiddenError, NotFoundError } from '../../errors.js';
import { recordAuditEntry } from '../audit/auditService.js';
import { hasBlock } from '../blocks/blockService.js';
import { deleteMatchingNotifications, notifyUsers } from '../notifications/notificationService.js';
import { serializeUserSummary } from '../profiles/userSummary.js';
import { lockActiveUser } from '../sessions/sessionService.js';
import * as postCommentQueries from './postCommentQueries.js';
import { getPost, lockPost } from './postService.js';

function serializeComment(context, comment) {
  return { ...comment, author: serializeUserSummary(context, comment.author) };
}

async function notifyPostAuthor(context, transaction, { post, comment }) {
  const isBlocked = await hasBlock(transaction, {
    blockerId: post.authorId,
    blockedId: comment.authorId,
  });
  if (isBlocked) {
    return;
  }
  await notifyUsers(context, transaction, [post.authorId], {
    category: 'community',
    title: `${comment.author.name} commented on your post`,
    body: comment.text,
    targetType: 'post',
    targetId: post.id,
    actorId: comment.authorId,
  });
}

/** Newest first. */
export async function listComments(context, user, postId, page) {
  const post = await getPost(context, user, postId);
  const commentPage = await postCommentQueries.listVisibleComments(context.pool, {
    viewerId: user.id,
    postId: post.id,
    page,
  });
  return mapPage(commentPage, (comment) => serializeComment(context, comment));
}

export function createComment(context, user, postId, { text }) {
  return runInTransaction(context.pool, async (transaction) => {
    await lockActiveUser(transaction, user.id);
    const post = await lockPost(transaction, user, postId);
    const comment = await postCommentQueries.insertComment(transaction, {
      postId,
      authorId: user.id,
      text,
      now: context.clock.now(),
    });
    await notifyPostAuthor(context, transaction, { post, comment });
    return serializeComment(context, comment);
  });
}

/** A manager may delete anyone's comment, which is audited. */
export function deleteComment(context, user, commentId) {
  return runInTransaction(context.pool, async (transaction) => {
    const comment = await postCommentQueries.findCommentById(transaction, commentId);
    if (!comment) {
      throw new NotFoundError('This comment is no longer available.');
    }
    await lockPost(transaction, user, comment.postId);
    const isAuthor = comment.authorId === user.id;
    if (!isAuthor && !isManager(user)) {
      throw new ForbiddenError();
    }
    const deletedCount = await postCommentQueries.deleteComment(transaction, commentId);
    await deleteMatchingNotifications(transaction, {
      targetId: comment.postId,
      actorId: comment.authorId,
      body: comment.text,
    });
    if (deletedCount > 0 && !isAuthor) {
      await recordAuditEntry(context, transaction, {
        actorId: user.id,
        action: 'moderation.removed',
        targetId: commentId,
        subjectUserId: comment.authorId,
        detail: 'comment',
      });
    }
  });
}
