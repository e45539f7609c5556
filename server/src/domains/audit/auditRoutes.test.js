import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { advanceClock, getContext, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createStaff } from '../../../test/userFixtures.js';
import { recordAuditEntry } from './auditService.js';

setUpTestServer();

function createAuditEntry(entry) {
  advanceClock({ seconds: 1 });
  return recordAuditEntry(getContext(), getContext().pool, entry);
}

describe('GET /audit-entries', () => {
  it('names the people in an entry', async () => {
    const manager = await createManager({ name: 'Dana Whitfield' });
    const resident = await createResident({ name: 'Maya Chen' });
    await createAuditEntry({ action: 'account.approved', actorId: manager.id, subjectUserId: resident.id });

    const { body } = await manager.client.get('/audit-entries');

    expect(body.items).toMatchObject([{ actorName: 'Dana Whitfield', subjectName: 'Maya Chen' }]);
  });

  it('keeps an entry whose subject no longer exists', async () => {
    const manager = await createManager();
    await createAuditEntry({ action: 'account.rejected', subjectUserId: randomUUID() });

    const { body } = await manager.client.get('/audit-entries');

    expect(body.items).toMatchObject([{ action: 'account.rejected', subjectName: null }]);
  });

  it('continues with older entries after the cursor', async () => {
    const manager = await createManager();
    await createAuditEntry({ action: 'reader.enrolled' });
    await createAuditEntry({ action: 'reader.revoked' });
    const { body: firstPage } = await manager.client.get('/audit-entries', { limit: 1 });

    const { body } = await manager.client.get('/audit-entries', { cursor: firstPage.nextCursor });

    expect(body).toMatchObject({ items: [{ action: 'reader.enrolled' }], nextCursor: null });
  });

  it('filters by category', async () => {
    const manager = await createManager();
    await createAuditEntry({ action: 'reader.enrolled' });
    await createAuditEntry({ action: 'keycard.revoked' });

    const { body } = await manager.client.get('/audit-entries', { category: 'reader' });

    expect(body.items).toMatchObject([{ action: 'reader.enrolled' }]);
  });

  it('returns 403 to staff', async () => {
    const staff = await createStaff();

    expect((await staff.client.get('/audit-entries')).status).toBe(403);
  });
});

describe('audit_entries table', () => {
  it.each([`UPDATE audit_entries SET detail = 'edited'`, 'DELETE FROM audit_entries'])(
    'rejects %s',
    async (statement) => {
      await createAuditEntry({ action: 'reader.enrolled' });

      await expect(getContext().pool.query(statement)).rejects.toThrow('audit_entries is append-only');
    },
  );
});
