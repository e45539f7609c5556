import { addHours, subHours } from 'date-fns';
import { RESIDENT } from './userFixtures';

export function buildVisitor(overrides = {}) {
  return {
    id: 'visitor-1',
    hostId: RESIDENT.id,
    hostName: RESIDENT.name,
    unitLabel: RESIDENT.unitLabel,
    name: 'Jordan Lee',
    type: 'guest',
    note: null,
    windowStart: subHours(new Date(), 1),
    windowEnd: addHours(new Date(), 3),
    passCode: '048291',
    status: 'expected',
    checkedInAt: null,
    ...overrides,
  };
}
