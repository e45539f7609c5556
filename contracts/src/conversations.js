import { object } from 'yup';
import {
  buildIdField,
  buildIdListField,
  buildIntegerField,
  buildSearchField,
  buildTextField,
} from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_GROUP_SIZE = 100;
export const GROUP_FULL_MESSAGE = `A group can have at most ${MAX_GROUP_SIZE} people.`;
export const CONVERSATION_CLOSED_CODE = 'conversation_closed';
const MAX_GROUP_NAME_LENGTH = 60;
const MAX_SEQUENCE = 2 ** 31 - 1;

/** `unavailable` covers a suspended peer and a peer who blocked the user, so that a block is not disclosed. */
export const MESSAGES_BY_CLOSED_REASON = {
  blocked: 'You blocked this person. Unblock them to send a message.',
  unavailable: 'This person can no longer be messaged.',
  listing_sold: 'This item was sold, so its conversation is closed.',
  listing_removed: 'This listing was removed, so its conversation is closed.',
};

function buildMemberIdsField() {
  return buildIdListField({ maxCount: MAX_GROUP_SIZE - 1, maxCountMessage: GROUP_FULL_MESSAGE });
}

function requireMembers(memberIdsField) {
  return memberIdsField.min(1, 'Choose at least one person.');
}

/** `{ listingId }`, or `{ memberIds }` with the other people. A name or a second person makes a group. */
export const conversationSchema = object({
  listingId: buildIdField().default(null),
  name: buildTextField({ maxLength: MAX_GROUP_NAME_LENGTH }).default(null),
  memberIds: buildMemberIdsField().when('listingId', { is: null, then: requireMembers }),
});

export const groupNameSchema = object({
  name: buildTextField({ maxLength: MAX_GROUP_NAME_LENGTH }).required('Give the group a name.'),
});

export const groupMembersSchema = object({ memberIds: requireMembers(buildMemberIdsField()) });

export const messageSchema = object({
  id: buildIdField().required('This message could not be sent.'),
  conversationId: buildIdField().required('Choose a conversation.'),
  text: buildTextField({ maxLength: MAX_MESSAGE_LENGTH }).required('Write a message.'),
});

/** Without `sequence`, every message is marked read. */
export const readPositionSchema = object({
  sequence: buildIntegerField({ min: 0, max: MAX_SEQUENCE }).default(null),
});

export const neighborQuerySchema = pageQuerySchema.shape({ search: buildSearchField() });
