import {
  INTEGER_ASCENDING,
  INTEGER_DESCENDING,
  queryPage,
  TIME_ASCENDING,
  TIME_DESCENDING,
} from '../../db/pagination.js';
import { executeStatement, queryRow } from '../../db/query.js';

const SELECT_REQUESTS = `
  SELECT requests.id, requests.number, requests.resident_id, requests.unit_id, requests.created_by,
         requests.category, requests.description, requests.photo_ids, requests.entry_allowed,
         requests.priority, requests.status, requests.assignee_id, requests.created_at, requests.closed_at,
         requests.priority_rank, requests.open_rank, units.label AS unit_label,
         residents.name AS resident_name, residents.phone AS resident_phone,
         (SELECT summary FROM user_summaries WHERE id = requests.assignee_id) AS assignee
  FROM service_requests requests
  JOIN users residents ON residents.id = requests.resident_id
  LEFT JOIN units ON units.id = requests.unit_id`;

export function findRequestById(database, requestId) {
  return queryRow(database, `${SELECT_REQUESTS} WHERE requests.id = $1`, [requestId]);
}

export function findRequestForUpdate(transaction, requestId) {
  return queryRow(transaction, `${SELECT_REQUESTS} WHERE requests.id = $1 FOR UPDATE OF requests`, [
    requestId,
  ]);
}

/** Open requests first, then newest first. */
export function listResidentRequests(database, { residentId, status, page }) {
  return queryPage(
    database,
    `${SELECT_REQUESTS}
     WHERE requests.resident_id = $1
       AND ($2::text IS NULL OR requests.status = $2)
       AND (requests.open_rank, requests.created_at, requests.number) < ($3, $4, $5)
     ORDER BY requests.open_rank DESC, requests.created_at DESC, requests.number DESC
     LIMIT $6`,
    [residentId, status],
    {
      keyset: { openRank: INTEGER_DESCENDING, createdAt: TIME_DESCENDING, number: INTEGER_DESCENDING },
      page,
    },
  );
}

/** The building's open requests: urgent first, then oldest first. */
export function listQueuedRequests(database, { status, assigneeId, page }) {
  return queryPage(
    database,
    `${SELECT_REQUESTS}
     WHERE requests.closed_at IS NULL
       AND ($1::text IS NULL OR requests.status = $1)
       AND ($2::uuid IS NULL OR requests.assignee_id = $2)
       AND (requests.priority_rank, requests.created_at, requests.number) > ($3, $4, $5)
     ORDER BY requests.priority_rank, requests.created_at, requests.number
     LIMIT $6`,
    [status, assigneeId],
    {
      keyset: { priorityRank: INTEGER_ASCENDING, createdAt: TIME_ASCENDING, number: INTEGER_ASCENDING },
      page,
    },
  );
}

export function listClosedRequests(database, { status, assigneeId, page }) {
  return queryPage(
    database,
    `${SELECT_REQUESTS}
     WHERE requests.status = $1
       AND ($2::uuid IS NULL OR requests.assignee_id = $2)
       AND requests.closed_at IS NOT NULL
       AND (requests.closed_at, requests.number) < ($3, $4)
     ORDER BY requests.closed_at DESC, requests.number DESC
     LIMIT $5`,
    [status, assigneeId],
    { keyset: { closedAt: TIME_DESCENDING, number: INTEGER_DESCENDING }, page },
  );
}

export function countQueuedRequests(database, assigneeId) {
  return queryRow(
    database,
    `SELECT count(*)::integer AS open,
            count(*) FILTER (WHERE status = 'submitted')::integer AS submitted,
            count(*) FILTER (WHERE status = 'in_progress')::integer AS in_progress,
            count(*) FILTER (WHERE status = 'on_hold')::integer AS on_hold,
            count(*) FILTER (WHERE assignee_id = $1)::integer AS assigned_to_me
     FROM service_requests
     WHERE closed_at IS NULL`,
    [assigneeId],
  );
}

export function summarizeQueue(database) {
  return queryRow(
    database,
    `SELECT count(*)::integer AS open_count,
            count(*) FILTER (WHERE priority = 'urgent')::integer AS urgent_count,
            count(*) FILTER (WHERE priority = 'urgent' AND assignee_id IS NULL)::integer AS unassigned_urgent_count
     FROM service_requests
     WHERE closed_at IS NULL`,
  );
}

/** Inserts the request and its first history entry. Returns false when a request with `request.id` exists. */
export async function insertRequest(database, { now, ...request }) {
  const insertedCount = await executeStatement(
    database,
    `WITH inserted_request AS (
       INSERT INTO service_requests (id, resident_id, unit_id, created_by, category, description, photo_ids,
                                     entry_allowed, priority, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (id) DO NOTHING
       RETURNING id, status, created_by, created_at
     )
     INSERT INTO request_history (request_id, status, changed_by, changed_at)
     SELECT id, status, created_by, created_at FROM inserted_request`,
    [
      request.id,
      request.residentId,
      request.unitId,
      request.createdBy,
      request.category,
      request.description,
      request.photoIds,
      request.entryAllowed,
      request.priority,
      now,
    ],
  );
  return insertedCount === 1;
}

export function updateRequestStatus(database, { requestId, status, closedAt }) {
  return executeStatement(database, 'UPDATE service_requests SET status = $2, closed_at = $3 WHERE id = $1', [
    requestId,
    status,
    closedAt,
  ]);
}

export function updateRequestAssignee(database, { requestId, assigneeId }) {
  return executeStatement(database, 'UPDATE service_requests SET assignee_id = $2 WHERE id = $1', [
    requestId,
    assigneeId,
  ]);
}
