import { describe, expect, it } from 'vitest';
import { queryRows } from '../../src/db/query.js';
import { postSignUp } from '../accountFixtures.js';
import { getContext, getSuccessBody, setUpTestServer } from '../testServer.js';
import { createUnit } from '../userFixtures.js';
import { ACCESS_RULES, findAllowedCallerName } from './accessTable.js';
import { createCallers, sendRequest } from './callers.js';
import { getInputFieldNames } from './inputSchemas.js';
import { createValidRequest } from './validRequests.js';

// It names no row, so a write that stored it would either break a foreign key or return it.
const INJECTED_ID = '22222222-2222-4222-8222-222222222222';
const ID_FIELD_NAMES = ['id', 'userId', 'unitId', 'hostId', 'authorId', 'sellerId', 'senderId', 'paymentId'];
const EXTRA_FIELDS = [
  ['role', 'manager'],
  ['status', 'active'],
  ['__proto__', { role: 'manager' }],
  ...ID_FIELD_NAMES.map((fieldName) => [fieldName, INJECTED_ID]),
];
const MULTIPART_PATHS = ['/uploads', '/units/import'];

setUpTestServer();

function buildExtraFields(rule) {
  const acceptedNames = getInputFieldNames(rule).body;
  return Object.fromEntries(EXTRA_FIELDS.filter(([fieldName]) => !acceptedNames.includes(fieldName)));
}

/** Returns every manager, and each of `callers` who is active. */
function listPrivilegedUsers(callers) {
  return queryRows(
    getContext().pool,
    `SELECT id, role, status, unit_id FROM users
     WHERE role = 'manager' OR (status = 'active' AND id = ANY($1))
     ORDER BY id`,
    [Object.values(callers).map((caller) => caller.id)],
  );
}

describe('fields that a write does not accept', () => {
  const rules = ACCESS_RULES.filter(
    ({ method, path }) => method !== 'GET' && !MULTIPART_PATHS.includes(path),
  );

  it.each(rules)('are ignored by $name', async (rule) => {
    const callers = await createCallers();
    const callerName = findAllowedCallerName(rule);
    const request = await createValidRequest(rule, callers, callers[callerName]);
    const body = { ...request.body, ...buildExtraFields(rule) };
    const expectedUsers = await listPrivilegedUsers(callers);

    const response = await sendRequest(callers[callerName], rule, { ...request, body });

    expect(response.status).toBe(rule.statusesByCaller[callerName]);
    expect(JSON.stringify(response.body)).not.toContain(INJECTED_ID);
    expect(await listPrivilegedUsers(callers)).toEqual(expectedUsers);
  });

  it('leave a new account a pending resident', async () => {
    const unit = await createUnit();

    const { user } = await getSuccessBody(postSignUp({ unit: unit.label, role: 'staff', status: 'active' }));

    expect(user).toMatchObject({ role: 'resident', status: 'pending' });
  });
});
