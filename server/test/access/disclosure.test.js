// Sends every request of the access table once, and searches everything that the server sent or logged.
import { beforeAll, describe, expect, it } from 'vitest';
import { queryRows } from '../../src/db/query.js';
import { createLogger } from '../../src/logger.js';
import { flushSocketEvents, openSocket } from '../socketFixtures.js';
import { getContext, setUpTestServer } from '../testServer.js';
import { PASSWORD } from '../userFixtures.js';
import { ACCESS_RULES } from './accessTable.js';
import { ACTIVE_CALLER_NAMES, createCallers, sendRequest } from './callers.js';
import { OWNER_MESSAGE_TEXT } from './communityRequests.js';
import { OWNER_REQUEST_DESCRIPTION } from './serviceRequests.js';
import { createValidRequest } from './validRequests.js';

const RECORDING_TIMEOUT_MS = 180_000;

const logLines = [];
const cardSeeds = new Set();
// Response bodies, acknowledgements and socket events.
const payloadsByCaller = { reader: [], neighbor: [], owner: [], staff: [], manager: [] };
let callers;

setUpTestServer({ logger: createLogger('debug', { write: (line) => logLines.push(line) }) });

async function recordCardSeeds() {
  const cards = await queryRows(getContext().pool, 'SELECT credential_seed AS seed FROM key_cards');
  for (const { seed } of cards) {
    ['hex', 'base64', 'base64url'].forEach((encoding) => cardSeeds.add(seed.toString(encoding)));
    // JSON.stringify writes a Buffer as a list of bytes.
    cardSeeds.add(seed.join(','));
  }
}

async function recordResponses(rules) {
  for (const rule of rules) {
    for (const [callerName, payloads] of Object.entries(payloadsByCaller)) {
      const request = await createValidRequest(rule, callers, callers[callerName]);
      const query = { ...request.query, limit: 100 };
      const { body } = await sendRequest(callers[callerName], rule, { ...request, query });
      payloads.push(body);
    }
    await recordCardSeeds();
  }
}

async function openRecordingSocket(callerName) {
  const socket = await openSocket(callers[callerName]);
  socket.onAny((_eventName, payload) => payloadsByCaller[callerName].push(payload ?? {}));
  return socket;
}

/** Returns the distinct values, at any depth of `payloads`, of the properties in `propertyNames`. */
function collectValues(payloads, propertyNames) {
  const values = [];
  JSON.stringify(payloads, (propertyName, value) => {
    if (propertyNames.includes(propertyName)) {
      values.push(value);
    }
    // An error has a `code` too, which is not a one-time code.
    return propertyName === 'error' ? undefined : value;
  });
  return [...new Set(values.flat())];
}

/** Returns the `secrets` that occur in `output`. */
function findDisclosures(output, secrets) {
  if (secrets.length === 0) {
    throw new Error('secrets must not be empty');
  }
  // Ids and timestamps are removed, because their digits can contain a pass code by chance.
  const text = JSON.stringify(output).replace(/\b[0-9a-f]{7,13}\b/g, '');
  return secrets.filter((secret) => text.includes(secret));
}

beforeAll(async () => {
  callers = await createCallers();
  const sockets = await Promise.all(ACTIVE_CALLER_NAMES.map(openRecordingSocket));
  const isDeletion = (rule) => rule.path === '/auth/delete-account';
  // Writes come first, so that every list has rows.
  await recordResponses(ACCESS_RULES.filter((rule) => rule.method !== 'GET' && !isDeletion(rule)));
  await recordResponses(ACCESS_RULES.filter((rule) => rule.method === 'GET'));
  for (const socket of sockets) {
    await flushSocketEvents(socket);
    socket.close();
  }
  await recordResponses(ACCESS_RULES.filter(isDeletion));
}, RECORDING_TIMEOUT_MS);

describe('responses and events', () => {
  it('hold no password or token hash', () => {
    expect(findDisclosures(payloadsByCaller, ['$argon2', 'Hash":', '_hash":'])).toEqual([]);
  });

  it('hold no card seed', () => {
    expect(findDisclosures(payloadsByCaller, [...cardSeeds])).toEqual([]);
  });

  it.each(['refreshToken', 'token', 'code'])('hold a %s only when it is issued', (propertyName) => {
    const text = JSON.stringify(payloadsByCaller);

    const secrets = collectValues(payloadsByCaller, [propertyName]);

    expect(new Set(secrets.map((secret) => text.split(secret).length - 1))).toEqual(new Set([1]));
  });

  it.each(['readBy', 'rsvpIds', 'voterIds'])('give a resident only their own id in %s', (propertyName) => {
    expect(collectValues(payloadsByCaller.neighbor, [propertyName])).toEqual([callers.neighbor.id]);
  });

  it('give a manager only their own id in voterIds', () => {
    expect(collectValues(payloadsByCaller.manager, ['voterIds'])).toEqual([callers.manager.id]);
  });
});

describe('a resident’s', () => {
  it.each([
    ['email', ['owner', 'staff', 'manager'], () => [callers.owner.email]],
    ['phone', ['owner', 'staff', 'manager'], () => [callers.owner.phone]],
    ['hidden unit', ['owner', 'staff', 'manager'], () => [callers.owner.unitLabel]],
    ['pass code', ['owner', 'staff', 'manager'], () => collectValues(payloadsByCaller.owner, ['passCode'])],
    ['request', ['owner', 'staff', 'manager'], () => [OWNER_REQUEST_DESCRIPTION]],
    ['message', ['owner'], () => [OWNER_MESSAGE_TEXT]],
    ['hour key', ['reader', 'owner'], () => collectValues(payloadsByCaller.owner, ['hourKeys'])],
  ])('%s reaches only %j', (_description, expectedNames, listSecrets) => {
    const recipientNames = Object.keys(payloadsByCaller).filter(
      (callerName) => findDisclosures(payloadsByCaller[callerName], listSecrets()).length > 0,
    );

    expect(recipientNames).toEqual(expectedNames);
  });
});

describe('the log', () => {
  it('has a line for a request', () => {
    expect(logLines).toContainEqual(expect.stringContaining('/visitors/desk'));
  });

  it.each([
    ['password', () => [PASSWORD, '$argon2']],
    ['card seed', () => [...cardSeeds]],
    ['hour key', () => collectValues(payloadsByCaller, ['hourKeys'])],
    ['bearer token', () => [callers.owner.getAccessToken(), callers.reader.getAccessToken()]],
    ['issued token', () => collectValues(payloadsByCaller, ['accessToken', 'refreshToken', 'token'])],
    ['one-time code', () => collectValues(payloadsByCaller, ['code'])],
    ['pass code', () => collectValues(payloadsByCaller, ['passCode'])],
    ['photo signature', () => ['signature=']],
    ['email', () => ['@example.com']],
    ['message text', () => [OWNER_MESSAGE_TEXT]],
  ])('holds no %s', (_description, listSecrets) => {
    expect(findDisclosures(logLines, listSecrets())).toEqual([]);
  });
});
