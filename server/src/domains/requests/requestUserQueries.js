import { queryRow, queryRows } from '../../db/query.js';

/** Blocks a concurrent suspension, role change or move of the user until the transaction ends. */
export function findActiveUserForShare(transaction, userId) {
  return queryRow(
    transaction,
    `SELECT id, role, unit_id FROM users WHERE id = $1 AND status = 'active' FOR SHARE`,
    [userId],
  );
}

export function listAssignees(database) {
  return queryRows(
    database,
    `SELECT users.id, users.name, users.role, count(requests.assignee_id)::integer AS open_request_count
     FROM users
     LEFT JOIN service_requests requests ON requests.assignee_id = users.id AND requests.closed_at IS NULL
     WHERE users.status = 'active' AND users.role IN ('staff', 'manager')
     GROUP BY users.id
     ORDER BY users.name, users.id`,
  );
}

export async function isActiveStaffMember(database, userId) {
  const user = await queryRow(
    database,
    `SELECT id FROM users WHERE id = $1 AND status = 'active' AND role IN ('staff', 'manager')`,
    [userId],
  );
  return user !== null;
}
