import { getSuccessBody } from './testServer.js';

export function createPackage(staff, recipient, overrides = {}) {
  return getSuccessBody(
    staff.client.post('/packages', { unitId: recipient.unitId, carrier: 'UPS', ...overrides }),
  );
}
