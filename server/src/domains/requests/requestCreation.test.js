import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runConcurrently } from '../../../test/concurrency.js';
import { buildRequestInput, createRequest, listRequestIds } from '../../../test/requestFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { NOW, setUpTestServer } from '../../../test/testServer.js';
import { createUpload } from '../../../test/uploadFixtures.js';
import { createManager, createResident, createStaff } from '../../../test/userFixtures.js';

setUpTestServer();

describe('POST /requests', () => {
  it('creates a submitted request for the unit of the resident', async () => {
    const resident = await createResident();
    const input = buildRequestInput();

    const response = await resident.client.post('/requests', input);

    expect(response).toMatchObject({
      status: 201,
      body: {
        ...input,
        residentId: resident.id,
        unitId: resident.unitId,
        status: 'submitted',
        assigneeId: null,
        history: [{ status: 'submitted', byId: resident.id, at: NOW.toISOString() }],
      },
    });
  });

  it('numbers requests consecutively', async () => {
    const resident = await createResident();
    const firstRequest = await createRequest(resident);

    const secondRequest = await createRequest(resident);

    expect(secondRequest.number).toBe(firstRequest.number + 1);
  });

  it('returns the URLs of attached photos', async () => {
    const resident = await createResident();
    const upload = await createUpload(resident);

    const request = await createRequest(resident, { photoIds: [upload.id] });

    expect(request).toMatchObject({ photoUrls: [upload.url], thumbnailUrls: [upload.thumbnailUrl] });
  });

  it('returns upload_not_found for the upload of another user', async () => {
    const resident = await createResident();
    const upload = await createUpload(await createResident());

    const response = await resident.client.post('/requests', buildRequestInput({ photoIds: [upload.id] }));

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'upload_not_found' } } });
  });

  it('accepts the same id with new uploads after upload_not_found', async () => {
    const resident = await createResident();
    const input = buildRequestInput({ photoIds: [randomUUID()] });
    await resident.client.post('/requests', input);
    const upload = await createUpload(resident);

    const request = await createRequest(resident, { id: input.id, photoIds: [upload.id] });

    expect(request.photoIds).toEqual([upload.id]);
  });

  it.each([
    ['id', '42'],
    ['category', 'roof'],
    ['description', '  '],
    ['entryAllowed', 'perhaps'],
    ['priority', 1],
    ['photoIds', [1, 2, 3, 4].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`)],
  ])('returns 422 for an invalid %s', async (fieldName, value) => {
    const resident = await createResident();

    const response = await resident.client.post('/requests', buildRequestInput({ [fieldName]: value }));

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { [fieldName]: expect.any(String) } } },
    });
  });

  it.each([
    ['staff', createStaff],
    ['managers', createManager],
  ])('notifies %s of an urgent request', async (_role, createRecipient) => {
    const resident = await createResident();
    const recipient = await createRecipient();

    const request = await createRequest(resident, { priority: 'urgent' });

    expect(await listNotifications(recipient)).toMatchObject([
      { title: `Urgent request in unit ${resident.unitLabel}`, targetType: 'request', targetId: request.id },
    ]);
  });

  it('does not notify staff of a normal request', async () => {
    const staff = await createStaff();

    await createRequest(await createResident());

    expect(await listNotifications(staff)).toEqual([]);
  });
});

describe('POST /requests with a stored id', () => {
  it('returns the stored request unchanged', async () => {
    const resident = await createResident();
    const request = await createRequest(resident, { status: 'in_progress' });

    const replayedRequest = await createRequest(resident, { id: request.id, description: 'Other text' });

    expect(replayedRequest).toEqual(request);
  });

  it('creates one request from concurrent replays', async () => {
    const resident = await createResident();
    const id = randomUUID();

    await runConcurrently(10, () => createRequest(resident, { id }));

    expect(await listRequestIds(resident)).toEqual([id]);
  });

  it('does not notify staff again', async () => {
    const resident = await createResident();
    const staff = await createStaff();
    const { id } = await createRequest(resident, { priority: 'urgent' });

    await createRequest(resident, { id, priority: 'urgent' });

    expect(await listNotifications(staff)).toHaveLength(1);
  });

  it('returns 409 with no stored data to another user', async () => {
    const resident = await createResident();
    const neighbor = await createResident();
    const { id } = await createRequest(resident);

    const { status, body } = await neighbor.client.post('/requests', buildRequestInput({ id }));

    expect({ status, body }).toEqual({
      status: 409,
      body: {
        error: {
          code: 'request_id_in_use',
          message: 'We could not send this request. Please write it again.',
        },
      },
    });
  });
});

describe('POST /requests with residentId', () => {
  it('lets staff file a request for a resident', async () => {
    const resident = await createResident();
    const staff = await createStaff();

    const request = await createRequest(staff, { residentId: resident.id });

    expect(request).toMatchObject({
      residentId: resident.id,
      unitId: resident.unitId,
      history: [{ byId: staff.id }],
    });
  });

  it('notifies that resident', async () => {
    const resident = await createResident();
    const staff = await createStaff();

    const request = await createRequest(staff, { residentId: resident.id });

    expect(await listNotifications(resident)).toMatchObject([{ category: 'requests', targetId: request.id }]);
  });

  it('returns 403 to a resident who names a neighbor', async () => {
    const resident = await createResident();
    const neighbor = await createResident();

    const response = await resident.client.post('/requests', buildRequestInput({ residentId: neighbor.id }));

    expect(response.status).toBe(403);
  });

  it('returns 422 for an account that is not active', async () => {
    const applicant = await createResident({ status: 'pending' });
    const staff = await createStaff();

    const response = await staff.client.post('/requests', buildRequestInput({ residentId: applicant.id }));

    expect(response.body.error.fields).toEqual({ residentId: 'Choose a current resident.' });
  });

  it('files the request in the name of the staff member when residentId is null', async () => {
    const staff = await createStaff();

    const request = await createRequest(staff, { residentId: null });

    expect(request).toMatchObject({ residentId: staff.id, unitId: null });
  });
});
