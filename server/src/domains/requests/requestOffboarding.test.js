import { describe, expect, it } from 'vitest';
import { createRequest, fetchRequest, setUpRequest } from '../../../test/requestFixtures.js';
import { getContext, setUpTestServer } from '../../../test/testServer.js';
import { createUpload } from '../../../test/uploadFixtures.js';
import { createResident } from '../../../test/userFixtures.js';
import { queryRows } from '../../db/query.js';
import { runInTransaction } from '../../db/transaction.js';
import { eraseRequestData, withdrawEntryPermission } from './requestOffboardingService.js';

setUpTestServer();

function runForUser(operation, user) {
  return runInTransaction(getContext().pool, (transaction) => operation(getContext(), transaction, user.id));
}

describe('withdrawEntryPermission', () => {
  it('clears entryAllowed on an open request', async () => {
    const { resident, request } = await setUpRequest({ entryAllowed: true });

    await runForUser(withdrawEntryPermission, resident);

    expect(await fetchRequest(resident, request)).toMatchObject({ status: 'submitted', entryAllowed: false });
  });

  it('counts only the open requests of that user that allowed entry', async () => {
    const { resident } = await setUpRequest({ entryAllowed: true });
    await createRequest(resident, { entryAllowed: false });
    await createRequest(resident, { entryAllowed: true, status: 'completed' });
    await createRequest(await createResident(), { entryAllowed: true });

    expect(await runForUser(withdrawEntryPermission, resident)).toBe(1);
  });
});

describe('eraseRequestData', () => {
  it('removes the photos from the request', async () => {
    const resident = await createResident();
    const upload = await createUpload(resident);
    const request = await createRequest(resident, { photoIds: [upload.id] });

    await runForUser(eraseRequestData, resident);

    expect((await fetchRequest(resident, request)).photoUrls).toEqual([]);
  });

  it('releases an upload that two requests show', async () => {
    const resident = await createResident();
    const upload = await createUpload(resident);
    await createRequest(resident, { photoIds: [upload.id] });
    await createRequest(resident, { photoIds: [upload.id] });

    await runForUser(eraseRequestData, resident);

    expect(await queryRows(getContext().pool, 'SELECT reference_count FROM uploads')).toEqual([
      { referenceCount: 0 },
    ]);
  });

  it('deletes only the comments of that user', async () => {
    const { resident, staff, request } = await setUpRequest();
    await resident.client.post(`/requests/${request.id}/comments`, { text: 'Any news?' });
    await staff.client.post(`/requests/${request.id}/comments`, { text: 'Before noon.' });

    await runForUser(eraseRequestData, resident);

    expect((await fetchRequest(staff, request)).comments).toMatchObject([{ authorId: staff.id }]);
  });

  it('unassigns the open requests of a staff member', async () => {
    const { resident, request } = await setUpRequest({ status: 'in_progress' });

    await runForUser(eraseRequestData, request.assignee);

    expect((await fetchRequest(resident, request)).assigneeId).toBeNull();
  });
});
