import { randomInt } from 'node:crypto';
import { addHours, addMinutes, subHours } from 'date-fns';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { runConcurrently } from '../../../test/concurrency.js';
import { advanceClock, getContext, NOW, setClock, setUpTestServer } from '../../../test/testServer.js';
import { createResident, createStaff } from '../../../test/userFixtures.js';
import { buildVisitorInput, createVisitor } from '../../../test/visitorFixtures.js';
import { releasePassCodes } from './visitorService.js';

vi.mock('node:crypto', async (importOriginal) => {
  const crypto = await importOriginal();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

setUpTestServer();

beforeEach(() => {
  randomInt.mockReset();
});

const LATEST_START = addHours(NOW, 30 * 24);

describe('POST /visitors', () => {
  it('creates an expected pass with a 6-digit code', async () => {
    const resident = await createResident();

    const response = await resident.client.post('/visitors', buildVisitorInput());

    expect(response).toMatchObject({
      status: 201,
      body: { hostId: resident.id, status: 'expected', passCode: expect.stringMatching(/^\d{6}$/) },
    });
  });

  it('keeps the leading zeros of a code', async () => {
    randomInt.mockReturnValueOnce(42);

    const visitor = await createVisitor(await createResident());

    expect(visitor.passCode).toBe('000042');
  });

  it('generates another code when the first is reserved', async () => {
    const resident = await createResident();
    randomInt.mockReturnValueOnce(111111).mockReturnValueOnce(111111).mockReturnValueOnce(222222);
    await createVisitor(resident);

    const visitor = await createVisitor(resident);

    expect(visitor.passCode).toBe('222222');
  });

  it('accepts a windowStart exactly 30 days ahead', async () => {
    const resident = await createResident();
    const input = buildVisitorInput({ windowStart: LATEST_START, windowEnd: addHours(LATEST_START, 1) });

    const response = await resident.client.post('/visitors', input);

    expect(response.status).toBe(201);
  });

  it.each([
    ['windowEnd', 'equals windowStart', addHours(NOW, 1), addHours(NOW, 1)],
    ['windowEnd', 'has passed', subHours(NOW, 2), subHours(NOW, 1)],
    ['windowStart', 'is over 30 days ahead', addMinutes(LATEST_START, 1), addHours(LATEST_START, 1)],
  ])('returns 422 when %s %s', async (fieldName, _description, windowStart, windowEnd) => {
    const resident = await createResident();

    const response = await resident.client.post('/visitors', buildVisitorInput({ windowStart, windowEnd }));

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { [fieldName]: expect.any(String) } } },
    });
  });
});

describe('GET /visitors', () => {
  it('omits the visitors of other residents', async () => {
    await createVisitor(await createResident());
    const resident = await createResident();

    const response = await resident.client.get('/visitors');

    expect(response.body.items).toEqual([]);
  });

  it('lists a pass as expired after windowEnd with no job run', async () => {
    const resident = await createResident();
    await createVisitor(resident, { windowEnd: addHours(NOW, 1) });
    advanceClock({ minutes: 61 });

    const response = await resident.client.get('/visitors', { period: 'past' });

    expect(response.body.items).toMatchObject([{ status: 'expired' }]);
  });

  it('pages through equal windowStart values without a gap', async () => {
    const resident = await createResident();
    const visitors = await runConcurrently(3, () => createVisitor(resident));

    const firstPage = await resident.client.get('/visitors', { limit: 2 });
    const secondPage = await resident.client.get('/visitors', {
      limit: 2,
      cursor: firstPage.body.nextCursor,
    });

    const listedIds = [...firstPage.body.items, ...secondPage.body.items].map((visitor) => visitor.id);
    expect(listedIds).toEqual(visitors.map((visitor) => visitor.id).sort());
  });
});

describe('GET /visitors/:id', () => {
  it('returns 404 to another resident', async () => {
    const visitor = await createVisitor(await createResident());
    const otherResident = await createResident();

    const response = await otherResident.client.get(`/visitors/${visitor.id}`);

    expect(response.status).toBe(404);
  });
});

describe('PATCH /visitors/:id', () => {
  it('changes only the provided fields', async () => {
    const resident = await createResident();
    const visitor = await createVisitor(resident, { note: 'Send them up' });

    await resident.client.patch(`/visitors/${visitor.id}`, { name: 'Ana Sousa' });

    const response = await resident.client.get(`/visitors/${visitor.id}`);
    expect(response.body).toEqual({ ...visitor, name: 'Ana Sousa' });
  });

  it('validates windowStart against the stored windowEnd', async () => {
    const resident = await createResident();
    const visitor = await createVisitor(resident, { windowEnd: addHours(NOW, 2) });

    const response = await resident.client.patch(`/visitors/${visitor.id}`, {
      windowStart: addHours(NOW, 3),
    });

    expect(response.status).toBe(422);
  });

  it('returns 409 after check-in', async () => {
    const resident = await createResident();
    const staff = await createStaff();
    const visitor = await createVisitor(resident);
    await staff.client.post(`/visitors/${visitor.id}/check-in`);

    const response = await resident.client.patch(`/visitors/${visitor.id}`, { name: 'Ana Sousa' });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'pass_not_expected' } } });
  });
});

describe('POST /visitors/:id/cancel', () => {
  it('moves the pass to the past list', async () => {
    const resident = await createResident();
    const visitor = await createVisitor(resident);

    await resident.client.post(`/visitors/${visitor.id}/cancel`);

    const response = await resident.client.get('/visitors', { period: 'past' });
    expect(response.body.items).toMatchObject([{ id: visitor.id, status: 'cancelled' }]);
  });

  it('returns 403 to staff', async () => {
    const visitor = await createVisitor(await createResident());
    const staff = await createStaff();

    const response = await staff.client.post(`/visitors/${visitor.id}/cancel`);

    expect(response.status).toBe(403);
  });
});

describe('releasePassCodes', () => {
  it.each([
    { hours: 47, expectedCode: '222222' },
    { hours: 49, expectedCode: '111111' },
  ])('gives out $expectedCode $hours hours after pass 111111 ended', async ({ hours, expectedCode }) => {
    const resident = await createResident();
    randomInt.mockReturnValueOnce(111111).mockReturnValueOnce(111111).mockReturnValueOnce(222222);
    const { windowEnd } = await createVisitor(resident);
    setClock(addHours(windowEnd, hours));

    await releasePassCodes(getContext());

    const visitor = await createVisitor(resident, { windowEnd: LATEST_START });
    expect(visitor.passCode).toBe(expectedCode);
  });
});
