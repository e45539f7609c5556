import { isManager } from '@fanlight/contracts/roles';
import { ID_TIEBREAK, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

const BLOCKED_USER_IDS = 'ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = $1)';

// $1 is the viewer's id, and $2 is true for a manager. The list and the detail share this statement.
const SELECT_VISIBLE_POSTS = `
  SELECT posts.id, posts.author_id, posts.text, posts.image_ids, posts.like_count,
         posts.hidden, posts.report_count, posts.created_at,
         (SELECT summary FROM user_summaries WHERE id = posts.author_id) AS author,
         viewer_likes.user_id IS NOT NULL AS is_liked,
         posts.comment_count - (
           SELECT count(*)::integer
           FROM post_comments
           WHERE post_id = posts.id AND author_id = ANY (${BLOCKED_USER_IDS})
         ) AS comment_count
  FROM posts
  LEFT JOIN post_likes viewer_likes ON viewer_likes.post_id = posts.id AND viewer_likes.user_id = $1
  WHERE (NOT posts.hidden OR posts.author_id = $1 OR $2)
    AND posts.author_id <> ALL (${BLOCKED_USER_IDS})`;

export function listVisiblePosts(database, { viewer, page }) {
  return queryPage(
    database,
    `${SELECT_VISIBLE_POSTS}
       AND (posts.created_at, posts.id) < ($3, $4)
     ORDER BY posts.created_at DESC, posts.id DESC
     LIMIT $5`,
    [viewer.id, isManager(viewer)],
    { keyset: { createdAt: TIME_DESCENDING, id: ID_TIEBREAK }, page },
  );
}

export function findVisiblePost(database, { viewer, postId }) {
  return queryRow(database, `${SELECT_VISIBLE_POSTS} AND posts.id = $3`, [
    viewer.id,
    isManager(viewer),
    postId,
  ]);
}

export function findVisiblePostForUpdate(transaction, { viewer, postId }) {
  return queryRow(transaction, `${SELECT_VISIBLE_POSTS} AND posts.id = $3 FOR UPDATE OF posts`, [
    viewer.id,
    isManager(viewer),
    postId,
  ]);
}

export function insertPost(database, { authorId, text, imageIds, now }) {
  return queryRow(
    database,
    'INSERT INTO posts (author_id, text, image_ids, created_at) VALUES ($1, $2, $3, $4) RETURNING id',
    [authorId, text, imageIds, now],
  );
}

export function deletePost(database, postId) {
  return queryRow(database, 'DELETE FROM posts WHERE id = $1 RETURNING image_ids', [postId]);
}

export function deletePostsByAuthor(database, authorId) {
  return queryRows(database, 'DELETE FROM posts WHERE author_id = $1 RETURNING image_ids', [authorId]);
}

export function insertLike(database, { postId, userId }) {
  return executeStatement(
    database,
    'INSERT INTO post_likes (post_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [postId, userId],
  );
}

export function deleteLike(database, { postId, userId }) {
  return executeStatement(database, 'DELETE FROM post_likes WHERE post_id = $1 AND user_id = $2', [
    postId,
    userId,
  ]);
}

export function deleteLikesByUser(database, userId) {
  return executeStatement(database, 'DELETE FROM post_likes WHERE user_id = $1', [userId]);
}
