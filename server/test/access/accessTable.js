// The status that each caller gets for a valid request. `owner` is the resident whom the record in the request
// belongs to, and `neighbor` is another resident. A word in parentheses names a variant of the request.
// 404 hides a record from a caller who may not see it; 403 refuses an action.
const ACCESS_TABLE = `
# No token needed                     | anonymous reader pending suspended neighbor owner staff manager
GET    /health                        | 204       204    204     204       204      204   204   204
GET    /auth/building                 | 200       200    200     200       200      200   200   200
POST   /auth/signup                   | 201       201    201     201       201      201   201   201
POST   /auth/reset-password           | 200       200    200     200       200      200   200   200
GET    /uploads/:id/:variant          | 200       200    200     200       200      200   200   200

# Own account                         | anonymous reader pending suspended neighbor owner staff manager
POST   /auth/login                    | 401       401    200     403       200      200   200   200
POST   /auth/refresh                  | 401       401    200     403       200      200   200   200
POST   /auth/logout                   | 401       401    204     204       204      204   204   204
POST   /auth/change-password          | 401       401    403     403       200      200   200   200
POST   /auth/delete-account           | 401       401    204     403       204      204   204   204
GET    /me                            | 401       401    403     403       200      200   200   200
PATCH  /me                            | 401       401    403     403       200      200   200   200
GET    /home                          | 401       401    403     403       200      200   200   200
POST   /uploads                       | 401       401    403     403       201      201   201   201
GET    /notifications                 | 401       401    403     403       200      200   200   200
POST   /notifications/read-all        | 401       401    403     403       204      204   204   204
POST   /notifications/:id/read        | 401       401    403     403       404      200   404   404
POST   /push/token                    | 401       401    403     403       201      201   201   201
GET    /push/notifications            | 401       401    401     401       200      200   200   200

# People                              | anonymous reader pending suspended neighbor owner staff manager
GET    /users                         | 401       401    403     403       403      403   403   200
GET    /users/residents               | 401       401    403     403       403      403   200   200
GET    /users/approvals               | 401       401    403     403       403      403   403   200
POST   /users/approve                 | 401       401    403     403       403      403   403   200
POST   /users/invitations             | 401       401    403     403       403      403   403   201
GET    /users/:id                     | 401       401    403     403       403      403   403   200
PATCH  /users/:id                     | 401       401    403     403       403      403   403   200
POST   /users/:id/approve             | 401       401    403     403       403      403   403   200
POST   /users/:id/reject              | 401       401    403     403       403      403   403   204
POST   /users/:id/suspend             | 401       401    403     403       403      403   403   200
POST   /users/:id/reinstate           | 401       401    403     403       403      403   403   200
POST   /users/:id/one-time-code       | 401       401    403     403       403      403   403   201
GET    /users/:id/move-out            | 401       401    403     403       403      403   403   200
POST   /users/:id/move-out            | 401       401    403     403       403      403   403   200
GET    /audit-entries                 | 401       401    403     403       403      403   403   200

# Building and units                  | anonymous reader pending suspended neighbor owner staff manager
GET    /building                      | 401       401    403     403       200      200   200   200
PUT    /building                      | 401       401    403     403       403      403   403   200
GET    /building/time-zones           | 401       401    403     403       403      403   403   200
GET    /building/currencies           | 401       401    403     403       403      403   403   200
DELETE /building/setup-checklist      | 401       401    403     403       403      403   403   204
GET    /units                         | 401       401    403     403       403      403   200   200
POST   /units                         | 401       401    403     403       403      403   403   201
POST   /units/generate                | 401       401    403     403       403      403   403   201
POST   /units/import                  | 401       401    403     403       403      403   403   201
PATCH  /units/:id                     | 401       401    403     403       403      403   403   200
DELETE /units/:id                     | 401       401    403     403       403      403   403   204

# Key cards and readers               | anonymous reader pending suspended neighbor owner staff manager
GET    /keycard                       | 401       401    403     403       200      200   200   200
GET    /keycards                      | 401       401    403     403       403      403   403   200
POST   /keycards                      | 401       401    403     403       403      403   403   201
POST   /keycards/:id/revoke           | 401       401    403     403       403      403   403   200
POST   /keycards/verify               | 401       401    403     403       403      403   200   200
GET    /readers                       | 401       401    403     403       403      403   403   200
POST   /readers                       | 401       401    403     403       403      403   403   201
POST   /readers/:id/revoke            | 401       401    403     403       403      403   403   200
POST   /readers/verify                | 401       200    401     401       401      401   401   401
GET    /readers/sync                  | 401       200    401     401       401      401   401   401
GET    /access-events                 | 401       401    403     403       403      403   403   200

# Visitors and packages               | anonymous reader pending suspended neighbor owner staff manager
GET    /visitors                      | 401       401    403     403       200      200   200   200
POST   /visitors                      | 401       401    403     403       201      201   201   201
GET    /visitors/:id                  | 401       401    403     403       404      200   200   200
PATCH  /visitors/:id                  | 401       401    403     403       404      200   403   403
POST   /visitors/:id/cancel           | 401       401    403     403       404      200   403   403
GET    /visitors/desk                 | 401       401    403     403       403      403   200   200
POST   /visitors/walk-ins             | 401       401    403     403       403      403   201   201
POST   /visitors/:id/check-in         | 401       401    403     403       403      403   200   200
POST   /visitors/:id/undo-check-in    | 401       401    403     403       403      403   200   200
GET    /packages                      | 401       401    403     403       200      200   200   200
POST   /packages                      | 401       401    403     403       403      403   201   201
GET    /packages/:id                  | 401       401    403     403       404      200   200   200
DELETE /packages/:id                  | 401       401    403     403       403      403   204   204
POST   /packages/:id/collect          | 401       401    403     403       403      403   200   200
POST   /packages/:id/undo-collection  | 401       401    403     403       403      403   200   200

# Requests and vendors                | anonymous reader pending suspended neighbor owner staff manager
GET    /requests                      | 401       401    403     403       200      200   200   200
POST   /requests                      | 401       401    403     403       201      201   201   201
GET    /requests/assignees            | 401       401    403     403       403      403   200   200
GET    /requests/:id                  | 401       401    403     403       404      200   200   200
POST   /requests/:id/status (start)   | 401       401    403     403       404      403   200   200
POST   /requests/:id/status (cancel)  | 401       401    403     403       404      200   403   403
POST   /requests/:id/assign           | 401       401    403     403       403      403   200   200
POST   /requests/:id/comments         | 401       401    403     403       404      201   201   201
GET    /vendors                       | 401       401    403     403       200      200   200   200
POST   /vendors                       | 401       401    403     403       403      403   403   201
GET    /vendors/:id                   | 401       401    403     403       200      200   200   200
GET    /vendors/:id (inactive)        | 401       401    403     403       404      404   404   200
PATCH  /vendors/:id                   | 401       401    403     403       403      403   403   200
DELETE /vendors/:id                   | 401       401    403     403       403      403   403   204

# Amenities and bookings              | anonymous reader pending suspended neighbor owner staff manager
GET    /amenities                     | 401       401    403     403       200      200   200   200
POST   /amenities                     | 401       401    403     403       403      403   403   201
GET    /amenities/:id                 | 401       401    403     403       200      200   200   200
PATCH  /amenities/:id                 | 401       401    403     403       403      403   403   200
GET    /amenities/:id/slots           | 401       401    403     403       200      200   200   200
GET    /amenities/:id/bookings        | 401       401    403     403       403      403   403   200
POST   /amenities/:id/closures        | 401       401    403     403       403      403   403   201
DELETE /amenity-closures/:id          | 401       401    403     403       403      403   403   204
POST   /amenities/:id/archive         | 401       401    403     403       403      403   403   200
POST   /amenities/:id/restore         | 401       401    403     403       403      403   403   200
GET    /bookings                      | 401       401    403     403       200      200   200   200
POST   /bookings                      | 401       401    403     403       201      201   201   201
GET    /bookings/day                  | 401       401    403     403       403      403   200   200
GET    /bookings/:id                  | 401       401    403     403       404      200   200   200
POST   /bookings/:id/pay              | 401       401    403     403       404      200   403   403
POST   /bookings/:id/cancel           | 401       401    403     403       404      200   403   200
GET    /charges                       | 401       401    403     403       200      200   200   200
GET    /charges/building              | 401       401    403     403       403      403   403   200
GET    /charges/export                | 401       401    403     403       403      403   403   200

# Updates, events and polls           | anonymous reader pending suspended neighbor owner staff manager
GET    /updates                       | 401       401    403     403       200      200   200   200
POST   /updates                       | 401       401    403     403       403      403   403   201
GET    /updates/:id                   | 401       401    403     403       200      200   200   200
PATCH  /updates/:id                   | 401       401    403     403       403      403   403   200
DELETE /updates/:id                   | 401       401    403     403       403      403   403   204
POST   /updates/:id/unpin             | 401       401    403     403       403      403   403   200
POST   /updates/:id/read              | 401       401    403     403       200      200   200   200
GET    /events                        | 401       401    403     403       200      200   200   200
POST   /events                        | 401       401    403     403       403      403   403   201
GET    /events/:id                    | 401       401    403     403       200      200   200   200
PATCH  /events/:id                    | 401       401    403     403       403      403   403   200
POST   /events/:id/cancel             | 401       401    403     403       403      403   403   200
PUT    /events/:id/rsvp               | 401       401    403     403       200      200   200   200
DELETE /events/:id/rsvp               | 401       401    403     403       204      204   204   204
GET    /events/:id/attendees          | 401       401    403     403       403      403   403   200
GET    /polls                         | 401       401    403     403       200      200   200   200
POST   /polls                         | 401       401    403     403       403      403   403   201
GET    /polls/:id                     | 401       401    403     403       200      200   200   200
DELETE /polls/:id                     | 401       401    403     403       403      403   403   204
POST   /polls/:id/votes               | 401       401    403     403       201      201   201   201
POST   /polls/:id/close               | 401       401    403     403       403      403   403   200

# Feed and marketplace                | anonymous reader pending suspended neighbor owner staff manager
GET    /posts                         | 401       401    403     403       200      200   200   200
POST   /posts                         | 401       401    403     403       201      201   201   201
GET    /posts/:id                     | 401       401    403     403       200      200   200   200
GET    /posts/:id (hidden)            | 401       401    403     403       404      200   404   200
DELETE /posts/:id                     | 401       401    403     403       403      204   403   403
PUT    /posts/:id/like                | 401       401    403     403       200      200   200   200
DELETE /posts/:id/like                | 401       401    403     403       204      204   204   204
GET    /posts/:id/comments            | 401       401    403     403       200      200   200   200
POST   /posts/:id/comments            | 401       401    403     403       201      201   201   201
DELETE /comments/:id                  | 401       401    403     403       403      204   403   204
GET    /listings                      | 401       401    403     403       200      200   200   200
POST   /listings                      | 401       401    403     403       201      201   201   201
GET    /listings/:id                  | 401       401    403     403       200      200   200   200
GET    /listings/:id (hidden)         | 401       401    403     403       404      200   404   200
PATCH  /listings/:id                  | 401       401    403     403       403      200   403   403
DELETE /listings/:id                  | 401       401    403     403       403      204   403   403
POST   /listings/:id/mark-sold        | 401       401    403     403       403      200   403   403
POST   /listings/:id/relist           | 401       401    403     403       403      200   403   403

# Moderation                          | anonymous reader pending suspended neighbor owner staff manager
GET    /reports                       | 401       401    403     403       403      403   403   200
POST   /reports                       | 401       401    403     403       201      409   201   201
POST   /posts/:id/hide                | 401       401    403     403       403      403   403   200
POST   /posts/:id/restore             | 401       401    403     403       403      403   403   200
POST   /posts/:id/remove              | 401       401    403     403       403      403   403   204
POST   /listings/:id/hide             | 401       401    403     403       403      403   403   200
POST   /listings/:id/restore          | 401       401    403     403       403      403   403   200
POST   /listings/:id/remove           | 401       401    403     403       403      403   403   204

# Messages                            | anonymous reader pending suspended neighbor owner staff manager
GET    /neighbors                     | 401       401    403     403       200      200   200   200
GET    /conversations                 | 401       401    403     403       200      200   200   200
POST   /conversations                 | 401       401    403     403       201      201   201   201
GET    /conversations/:id             | 401       401    403     403       404      200   404   404
PATCH  /conversations/:id             | 401       401    403     403       404      200   404   404
GET    /conversations/:id/messages    | 401       401    403     403       404      200   404   404
POST   /conversations/:id/read        | 401       401    403     403       404      200   404   404
POST   /conversations/:id/members     | 401       401    403     403       404      200   404   404
POST   /conversations/:id/leave       | 401       401    403     403       404      204   404   404
SOCKET message:send                   | 401       401    403     403       404      201   404   404
GET    /blocks                        | 401       401    403     403       200      200   200   200
PUT    /blocks/:userId                | 401       401    403     403       200      200   200   200
DELETE /blocks/:userId                | 401       401    403     403       204      204   204   204
`;

const CALLER_NAMES = ['anonymous', 'reader', 'pending', 'suspended', 'neighbor', 'owner', 'staff', 'manager'];

function parseRule(line) {
  const [nameParts, statuses] = line.split('|').map((cell) => cell.trim().split(/ +/));
  const [method, path] = nameParts;
  const statusEntries = CALLER_NAMES.map((callerName, index) => [callerName, Number(statuses[index])]);
  return { name: nameParts.join(' '), method, path, statusesByCaller: Object.fromEntries(statusEntries) };
}

/** Each row of the table as `{ name, method, path, statusesByCaller }`. */
export const ACCESS_RULES = ACCESS_TABLE.split('\n')
  .filter((line) => line !== '' && !line.startsWith('#'))
  .map(parseRule);

/** Returns the name of the least privileged caller whom `rule` allows. */
export function findAllowedCallerName(rule) {
  return CALLER_NAMES.find((callerName) => rule.statusesByCaller[callerName] < 300);
}
