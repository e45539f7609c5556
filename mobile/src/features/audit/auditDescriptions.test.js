import { AUDIT_ACTIONS } from '@fanlight/contracts/audit';
import { describeAuditEntry } from './auditDescriptions';

const ENTRY = {
  actorId: 'user-1',
  actorName: 'Dana',
  subjectUserId: 'user-2',
  subjectName: 'Maya',
  detail: 'post',
};

describe('describeAuditEntry', () => {
  it('has a distinct sentence for every action', () => {
    const sentences = AUDIT_ACTIONS.map((action) => describeAuditEntry({ ...ENTRY, action }).sentence);

    expect(new Set(sentences).size).toBe(AUDIT_ACTIONS.length);
  });

  it.each([
    ['Dana hid Maya’s post', { action: 'moderation.hidden' }],
    ['Dana checked in a visitor for Maya', { action: 'visitor.checked_in' }],
    ['Dana checked in a walk-in', { action: 'visitor.checked_in', subjectName: null }],
    ['The server administrator invited Maya', { action: 'account.invited', actorName: null }],
    ['Maya was refunded after cancelling', { action: 'booking.refunded', actorId: 'user-2' }],
  ])('writes "%s"', (expectedSentence, overrides) => {
    expect(describeAuditEntry({ ...ENTRY, ...overrides }).sentence).toBe(expectedSentence);
  });
});
