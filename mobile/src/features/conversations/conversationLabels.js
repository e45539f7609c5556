import { formatUnit, ROLE_LABELS } from '../people/peopleLabels';

export function getConversationTitle(conversation) {
  return conversation.name ?? conversation.peer.name;
}

export function getFirstName(name) {
  return name.split(' ')[0];
}

/** The unit of a person who shows it, and otherwise the role. */
export function describeNeighbor(person) {
  return formatUnit(person.unitLabel) ?? ROLE_LABELS[person.role];
}

export function describeLastMessage({ type, lastMessage }, userId) {
  if (!lastMessage) {
    return 'No messages yet';
  }
  const text = lastMessage.text.replace(/\s+/g, ' ');
  if (lastMessage.senderId === userId) {
    return `You: ${text}`;
  }
  return type === 'group' ? `${lastMessage.senderName}: ${text}` : text;
}
