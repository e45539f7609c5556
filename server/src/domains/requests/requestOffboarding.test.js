import { describe, expect, it } from 'vitest';
import { createRequest, fetchRequest, createRequestWithUsers } from '../../../test/requestFixtures.js';
import { getContext, setUpTestServer } from '../../../test/testServer.js';
import { createUpload, getReferenceCount } from '../../../test/uploadFixtures.js';
import { createResident } from '../../../test/userFixtures.js';
import { eraseRequestData, withdrawEntryPermission } from './requestOffboardingService.js';

setUpTestServer();

describe('withdrawEntryPermission', () => {
  it('clears entryAllowed on an open request', async () => {
    const { resident, request } = await createRequestWithUsers({ entryAllowed: true });

    await withdrawEntryPermission(getContext().pool, resident.id);

    expect(await fetchRequest(resident, request)).toMatchObject({ status: 'submitted', entryAllowed: false });
  });

  it('leaves a closed request unchanged', async () => {
    const { resident, request } = await createRequestWithUsers({ entryAllowed: true, status: 'completed' });

    await withdrawEntryPermission(getContext().pool, resident.id);

    expect((await fetchRequest(resident, request)).entryAllowed).toBe(true);
  });

  it('leaves the request of another resident unchanged', async () => {
    const { resident, request } = await createRequestWithUsers({ entryAllowed: true });
    const neighbor = await createResident();

    await withdrawEntryPermission(getContext().pool, neighbor.id);

    expect((await fetchRequest(resident, request)).entryAllowed).toBe(true);
  });
});

describe('eraseRequestData', () => {
  it('removes the photos from the request', async () => {
    const resident = await createResident();
    const upload = await createUpload(resident);
    const request = await createRequest(resident, { photoIds: [upload.id] });

    await eraseRequestData(getContext().pool, resident.id);

    expect((await fetchRequest(resident, request)).photoUrls).toEqual([]);
  });

  it('releases an upload that two requests show', async () => {
    const resident = await createResident();
    const upload = await createUpload(resident);
    await createRequest(resident, { photoIds: [upload.id] });
    await createRequest(resident, { photoIds: [upload.id] });

    await eraseRequestData(getContext().pool, resident.id);

    expect(await getReferenceCount(upload)).toBe(0);
  });

  it('deletes only the comments of that user', async () => {
    const { resident, staff, request } = await createRequestWithUsers();
    await resident.client.post(`/requests/${request.id}/comments`, { text: 'Any news?' });
    await staff.client.post(`/requests/${request.id}/comments`, { text: 'Before noon.' });

    await eraseRequestData(getContext().pool, resident.id);

    expect((await fetchRequest(staff, request)).comments).toMatchObject([{ authorId: staff.id }]);
  });

  it('unassigns the open requests of a staff member', async () => {
    const { resident, request } = await createRequestWithUsers({ status: 'in_progress' });

    await eraseRequestData(getContext().pool, request.assignee.id);

    expect((await fetchRequest(resident, request)).assigneeId).toBeNull();
  });
});
