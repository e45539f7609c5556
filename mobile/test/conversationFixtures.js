import { RESIDENT } from './userFixtures';

export const NEIGHBOR = {
  id: 'user-sam',
  name: 'Sam Okafor',
  role: 'resident',
  unitLabel: null,
  avatarUrl: null,
};

export function buildMessage(sequence, { sender = NEIGHBOR, ...overrides } = {}) {
  return {
    id: `message-${sequence}`,
    conversationId: 'conversation-1',
    sequence,
    senderId: sender.id,
    sender,
    text: `Text ${sequence}`,
    sentAt: '2027-01-08T14:32:00.000Z',
    state: 'sent',
    ...overrides,
  };
}

/** A direct conversation with NEIGHBOR whose only message, `buildMessage(1)`, has been read. */
export function buildConversation(overrides) {
  return {
    id: 'conversation-1',
    type: 'direct',
    name: null,
    peer: NEIGHBOR,
    members: [RESIDENT, NEIGHBOR],
    memberIds: [RESIDENT.id, NEIGHBOR.id],
    listing: null,
    listingId: null,
    closedReason: null,
    lastMessage: {
      id: 'message-1',
      sequence: 1,
      senderId: NEIGHBOR.id,
      senderName: NEIGHBOR.name,
      text: 'Text 1',
    },
    lastMessageAt: '2027-01-08T14:32:00.000Z',
    lastReadSequence: 1,
    unreadCount: 0,
    ...overrides,
  };
}
