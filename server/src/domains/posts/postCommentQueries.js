import { ID_TIEBREAK, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow } from '../../db/query.js';

export function listVisibleComments(database, { viewerId, postId, page }) {
  return queryPage(
    database,
    `SELECT comments.id, comments.post_id, comments.author_id, authors.summary AS author, comments.text,
            comments.created_at
     FROM post_comments comments
     JOIN user_summaries authors ON authors.id = comments.author_id
     WHERE comments.post_id = $2
       AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = comments.author_id)
       AND (comments.created_at, comments.id) < ($3, $4)
     ORDER BY comments.created_at DESC, comments.id DESC
     LIMIT $5`,
    [viewerId, postId],
    { keyset: { createdAt: TIME_DESCENDING, id: ID_TIEBREAK }, page },
  );
}

export function findCommentById(database, commentId) {
  return queryRow(database, 'SELECT post_id, author_id, text FROM post_comments WHERE id = $1', [commentId]);
}

export function insertComment(database, { postId, authorId, text, now }) {
  return queryRow(
    database,
    `INSERT INTO post_comments (post_id, author_id, text, created_at)
     VALUES ($1, $2, $3, $4)
     RETURNING id, post_id, author_id, (SELECT summary FROM user_summaries WHERE id = $2) AS author, text,
               created_at`,
    [postId, authorId, text, now],
  );
}

export function deleteComment(database, commentId) {
  return executeStatement(database, 'DELETE FROM post_comments WHERE id = $1', [commentId]);
}

export function deleteCommentsByAuthor(database, authorId) {
  return executeStatement(database, 'DELETE FROM post_comments WHERE author_id = $1', [authorId]);
}
