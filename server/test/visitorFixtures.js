import { addHours } from 'date-fns';
import { getSuccessBody, NOW } from './testServer.js';

export function buildVisitorInput(overrides = {}) {
  return { name: 'Jordan Lee', type: 'guest', windowStart: NOW, windowEnd: addHours(NOW, 4), ...overrides };
}

export function createVisitor(host, overrides) {
  return getSuccessBody(host.client.post('/visitors', buildVisitorInput(overrides)));
}
