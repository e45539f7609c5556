import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPost } from '../postFixtures.js';
import { createRequest } from '../requestFixtures.js';
import { getSuccessBody, setUpTestServer } from '../testServer.js';
import { ACCESS_RULES, findAllowedCallerName } from './accessTable.js';
import { createCallers, sendRequest } from './callers.js';
import { getInputFieldNames } from './inputSchemas.js';
import { createValidRequest } from './validRequests.js';

const UNKNOWN_ID = '11111111-1111-4111-8111-111111111111';
const BOUNDARY_VALUES = {
  types: [null, true, [], [null], ['\0', {}], { length: 1, toString: null }],
  numbers: [0, -1, 0.5, 2 ** 31, 1e308],
  texts: ['', 'a\0b', '\ud800', `%_'"\\`, 'x'.repeat(12_000)],
  ids: [UNKNOWN_ID, [UNKNOWN_ID]],
  dates: [
    '2999-12-31',
    '2027-02-30T12:00:00Z',
    '0000-01-01T00:00:00.000Z',
    '2999-12-31T23:59:59-99:00',
    `2027-01-09T12:00:00.${'1'.repeat(200)}Z`,
  ],
};
const RANDOM_RUN_COUNT = 5;

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.maxSafeInteger(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

setUpTestServer();

/** Sends every boundary value, then random values. `label` seeds them, so each field gets its own. */
function assertNoServerError(label, sendValue) {
  const examples = Object.values(BOUNDARY_VALUES).flatMap((values) => values.map((value) => [value]));
  return fc.assert(
    fc.asyncProperty(valueArbitrary, async (value) => {
      const response = await sendValue(value);
      expect(response.status, label).toBeLessThan(500);
    }),
    { seed: fc.hash(label), examples, numRuns: examples.length + RANDOM_RUN_COUNT, endOnFailure: true },
  );
}

describe.each(['query', 'body'])('an arbitrary value in a %s field', (location) => {
  const rules = ACCESS_RULES.filter((rule) => getInputFieldNames(rule)[location].length > 0);

  it.each(rules)('causes no server error in $name', async (rule) => {
    const callers = await createCallers();
    const caller = callers[findAllowedCallerName(rule)];
    let request = await createValidRequest(rule, callers, caller);

    for (const fieldName of getInputFieldNames(rule)[location]) {
      await assertNoServerError(`${rule.name} ${fieldName}`, async (value) => {
        const input = { ...request[location], [fieldName]: value };
        const response = await sendRequest(caller, rule, { ...request, [location]: input });
        // An accepted write can leave its record in a state that refuses the next value unread.
        if (rule.method !== 'GET' && response.status < 300) {
          request = await createValidRequest(rule, callers, caller);
        }
        return response;
      });
    }
  });
});

describe('an id in the path that names no record', () => {
  const rules = ACCESS_RULES.filter((rule) => rule.path.includes('/:'));

  it.each(rules)('causes no server error in $name', async (rule) => {
    const callers = await createCallers();
    const caller = callers[findAllowedCallerName(rule)];
    const { query, body } = await createValidRequest(rule, callers, caller);

    for (const id of [UNKNOWN_ID, '42', '%00', '%E0%A4%A']) {
      const response = await sendRequest(caller, rule, { id, query, body });

      expect(response.status, id).toBeLessThan(500);
    }
  });
});

describe('an arbitrary key in a cursor', () => {
  // Between them, these lists sort by every key type: time, integer, text and id.
  it.each(['/posts', '/requests', '/units'])('causes no server error in GET %s', async (path) => {
    const { owner, neighbor, staff } = await createCallers();
    await Promise.all([owner, neighbor].flatMap((user) => [createPost(user), createRequest(user)]));
    const { nextCursor } = await getSuccessBody(staff.client.get(path, { limit: 1 }));
    const keyValues = JSON.parse(Buffer.from(nextCursor, 'base64url'));

    for (const index of keyValues.keys()) {
      await assertNoServerError(`${path} key ${index}`, (value) => {
        const cursor = Buffer.from(JSON.stringify(keyValues.with(index, value))).toString('base64url');
        return staff.client.get(path, { cursor });
      });
    }
  });
});
