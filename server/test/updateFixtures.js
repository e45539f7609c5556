import { getSuccessBody } from './testServer.js';

export function buildUpdateInput(overrides = {}) {
  return { title: 'Window cleaning', body: 'The crew starts on Monday.', urgent: false, ...overrides };
}

export function createUpdate(manager, overrides) {
  return getSuccessBody(manager.client.post('/updates', buildUpdateInput(overrides)));
}
