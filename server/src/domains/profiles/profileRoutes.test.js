import { describe, expect, it } from 'vitest';
import { postSignUp } from '../../../test/accountFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { createApiClient, getContext, setUpTestServer } from '../../../test/testServer.js';
import { createUpload, getReferenceCount } from '../../../test/uploadFixtures.js';
import { createManager, createResident, createUnit } from '../../../test/userFixtures.js';

setUpTestServer();

describe('PATCH /me', () => {
  it('changes only the provided fields', async () => {
    const resident = await createResident({ phone: '+1 212 555 0111' });

    const response = await resident.client.patch('/me', { name: 'Maya Chen' });

    expect(response.body).toMatchObject({ name: 'Maya Chen', phone: '+1 212 555 0111' });
  });

  it('clears a blank phone', async () => {
    const resident = await createResident({ phone: '+1 212 555 0111' });

    const response = await resident.client.patch('/me', { phone: ' ' });

    expect(response.body.phone).toBeNull();
  });

  it('ignores the fields that only a manager may change', async () => {
    const resident = await createResident();

    const response = await resident.client.patch('/me', { role: 'manager', unitId: (await createUnit()).id });

    expect(response.body).toMatchObject({ role: 'resident', unitId: resident.unitId });
  });

  it.each([
    { name: ' ' },
    { phone: 'call me' },
    { isUnitVisible: null },
    { avatarId: 42 },
    { mutedCategories: ['account'] },
    { mutedCategories: 'updates' },
  ])('returns 422 for %j', async (changes) => {
    const resident = await createResident();

    const response = await resident.client.patch('/me', changes);

    expect(response.status).toBe(422);
  });

  it('serves the avatar from avatarUrl', async () => {
    const resident = await createResident();
    const upload = await createUpload(resident);

    const { body } = await resident.client.patch('/me', { avatarId: upload.id });

    expect((await createApiClient().get(body.avatarUrl)).type).toBe('image/jpeg');
  });

  it('releases the upload of a removed avatar', async () => {
    const resident = await createResident();
    const upload = await createUpload(resident);
    await resident.client.patch('/me', { avatarId: upload.id });

    await resident.client.patch('/me', { avatarId: null });

    expect(await getReferenceCount(upload)).toBe(0);
  });

  it('refuses the upload of another user as an avatar', async () => {
    const upload = await createUpload(await createResident());
    const resident = await createResident();

    const response = await resident.client.patch('/me', { avatarId: upload.id });

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'upload_not_found' } } });
  });

  it.each([
    [false, null],
    [true, '12B'],
  ])('with isUnitVisible %s gives other users the unitLabel %s', async (isUnitVisible, expectedLabel) => {
    const resident = await createResident({ unit: await createUnit({ label: '12B' }) });

    await resident.client.patch('/me', { isUnitVisible });

    const { rows } = await getContext().pool.query('SELECT summary FROM user_summaries');
    expect(rows[0].summary.unitLabel).toBe(expectedLabel);
  });

  it('stops the alerts of a muted category', async () => {
    const manager = await createManager();
    await manager.client.patch('/me', { mutedCategories: ['management'] });

    await postSignUp({ unit: (await createUnit()).label });

    expect(await listNotifications(manager)).toMatchObject([{ shouldAlert: false }]);
  });
});
