import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createStaff, createUnit } from '../../../test/userFixtures.js';

setUpTestServer();

let manager;

beforeEach(async () => {
  manager = await createManager();
});

async function listLabels(query) {
  const response = await manager.client.get('/units', query);
  return response.body.items.map((unit) => unit.label);
}

function postImport(content, query = {}) {
  return manager.client.post('/units/import').query(query).attach('file', Buffer.from(content), 'units.csv');
}

describe('unit permissions', () => {
  it.each([
    ['post', '/units'],
    ['post', '/units/generate'],
    ['post', '/units/import'],
    ['patch', '/units/:id'],
    ['delete', '/units/:id'],
  ])('returns 403 to staff for %s %s', async (method, path) => {
    const staff = await createStaff();
    const unit = await createUnit();

    const response = await staff.client[method](path.replace(':id', unit.id));

    expect(response.status).toBe(403);
  });

  it('returns 403 to a resident for the list', async () => {
    const resident = await createResident();

    const response = await resident.client.get('/units');

    expect(response.status).toBe(403);
  });
});

describe('GET /units', () => {
  it('orders the labels of a floor numerically', async () => {
    await Promise.all(['10', '2'].map((label) => createUnit({ label })));

    expect(await listLabels()).toEqual(['2', '10']);
  });

  it('finds a unit by the name of a resident', async () => {
    await createResident({ name: 'Zoë Martínez', unit: await createUnit({ label: '6D' }) });
    await createUnit();

    expect(await listLabels({ search: 'zoe' })).toEqual(['6D']);
  });

  it('returns the counts of the whole building', async () => {
    await createResident();
    await Promise.all([createUnit({ floor: 2 }), createUnit({ floor: 2 })]);

    const response = await manager.client.get('/units', { limit: 1 });

    expect(response.body.counts).toEqual({ total: 3, floors: 2, occupied: 1 });
  });
});

describe('POST /units', () => {
  it('creates a unit', async () => {
    const response = await manager.client.post('/units', { label: ' B1 ', floor: -1 });

    expect(response).toMatchObject({ status: 201, body: { label: 'B1', floor: -1 } });
  });

  it('returns 409 for a label that differs only in case', async () => {
    await createUnit({ label: '12B' });

    const response = await manager.client.post('/units', { label: '12b', floor: 12 });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'unit_label_taken' } } });
  });
});

describe('PATCH /units/:id', () => {
  it('changes only the provided fields', async () => {
    const unit = await createUnit({ floor: 4 });

    const response = await manager.client.patch(`/units/${unit.id}`, { label: '4C' });

    expect(response.body).toEqual({ id: unit.id, label: '4C', floor: 4 });
  });

  it('returns 409 for the label of another unit', async () => {
    const unit = await createUnit();
    const otherUnit = await createUnit();

    const response = await manager.client.patch(`/units/${unit.id}`, { label: otherUnit.label });

    expect(response.status).toBe(409);
  });

  it('returns 404 for an unknown id', async () => {
    const response = await manager.client.patch(`/units/${randomUUID()}`, { floor: 2 });

    expect(response.status).toBe(404);
  });
});

describe('DELETE /units/:id', () => {
  it('deletes an unused unit', async () => {
    const unit = await createUnit();

    await manager.client.delete(`/units/${unit.id}`);

    expect(await listLabels()).toEqual([]);
  });

  it('returns 409 for a unit with a resident', async () => {
    const resident = await createResident();

    const response = await manager.client.delete(`/units/${resident.unitId}`);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'unit_in_use' } } });
  });
});

describe('POST /units/generate', () => {
  const LAYOUT = { firstFloor: 1, lastFloor: 25, unitsPerFloor: 12 };

  it('adds the units that do not exist yet', async () => {
    await createUnit({ label: '12b' });

    const response = await manager.client.post('/units/generate', LAYOUT);

    expect(response).toMatchObject({ status: 201, body: { newCount: 299, existingCount: 1 } });
  });

  it.each([
    ['lastFloor', { lastFloor: 0 }],
    ['firstFloor', { firstFloor: 'ground' }],
    ['pattern', { unitsPerFloor: 27 }],
    ['unitsPerFloor', { lastFloor: 999 }],
  ])('returns 422 on %s for %j', async (fieldName, overrides) => {
    const response = await manager.client.post('/units/generate', { ...LAYOUT, ...overrides });

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { [fieldName]: expect.any(String) } } },
    });
  });
});

describe('POST /units/import', () => {
  const CSV_TEXT = 'unit,floor\n007,1\n3E2,3\n';

  it('adds the units of the file', async () => {
    await postImport(CSV_TEXT);

    expect(await listLabels()).toEqual(['007', '3E2']);
  });

  it('classifies each row in a dry run', async () => {
    await createUnit({ label: '3e2' });

    const response = await postImport(`${CSV_TEXT}4A,top`, { dryRun: true });

    expect(response.body).toMatchObject({
      newUnits: [{ label: '007' }],
      existingUnits: [{ label: '3E2' }],
      errors: [{ row: 4 }],
    });
  });

  it('adds nothing in a dry run', async () => {
    await postImport(CSV_TEXT, { dryRun: true }).expect(200);

    expect(await listLabels()).toEqual([]);
  });

  it('adds nothing when one row is invalid', async () => {
    await postImport(`${CSV_TEXT}4A,top`).expect(422);

    expect(await listLabels()).toEqual([]);
  });

  it('adds nothing the second time', async () => {
    await postImport(CSV_TEXT);

    const response = await postImport(CSV_TEXT);

    expect(response.body).toMatchObject({ newCount: 0, existingCount: 2 });
  });

  it('adds each unit once across concurrent imports', async () => {
    const responses = await Promise.all([postImport(CSV_TEXT), postImport('unit,floor\n3E2,3\n007,1')]);

    expect(responses[0].body.newCount + responses[1].body.newCount).toBe(2);
  });

  it('returns 413 for a file over 1 MB', async () => {
    const response = await postImport(CSV_TEXT.padEnd(1024 * 1024 + 1, '\n'));

    expect(response.status).toBe(413);
  });
});
