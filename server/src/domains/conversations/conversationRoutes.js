import {
  conversationSchema,
  groupMembersSchema,
  groupNameSchema,
  messageSchema,
  neighborQuerySchema,
  readPositionSchema,
} from '@fanlight/contracts/conversations';
import { pageQuerySchema } from '@fanlight/contracts/pagination';
import { parseInput } from '../../http/validation.js';
import * as conversationService from './conversationService.js';
import * as groupService from './groupService.js';
import * as messageService from './messageService.js';

async function startConversation(context, user, { listingId, memberIds, name }) {
  if (listingId) {
    return conversationService.startListingConversation(context, user, listingId);
  }
  if (memberIds.length === 1 && !name) {
    return conversationService.startDirectConversation(context, user, { peerId: memberIds[0] });
  }
  return { conversation: await groupService.createGroup(context, user, { memberIds, name }), isNew: true };
}

/** The handler of the `message:send` socket event. */
export async function handleMessageSend(context, user, payload) {
  const input = parseInput(messageSchema, payload);
  const { message, isNew } = await messageService.submitMessage(context, user, input);
  return { status: isNew ? 201 : 200, message };
}

export function registerConversationRoutes(router, context) {
  router.get('/neighbors', async (request, response) => {
    const query = parseInput(neighborQuerySchema, request.query);
    response.json(await conversationService.listNeighbors(context, request.user, query));
  });

  router.get('/conversations', async (request, response) => {
    const page = parseInput(pageQuerySchema, request.query);
    response.json(await conversationService.listConversations(context, request.user, page));
  });

  router.post('/conversations', async (request, response) => {
    const input = parseInput(conversationSchema, request.body);
    const { conversation, isNew } = await startConversation(context, request.user, input);
    response.status(isNew ? 201 : 200).json(conversation);
  });

  router.get('/conversations/:id', async (request, response) => {
    response.json(await conversationService.getConversation(context, request.user, request.params.id));
  });

  router.patch('/conversations/:id', async (request, response) => {
    const input = parseInput(groupNameSchema, request.body);
    response.json(await groupService.renameGroup(context, request.user, request.params.id, input));
  });

  router.get('/conversations/:id/messages', async (request, response) => {
    const page = parseInput(pageQuerySchema, request.query);
    response.json(await messageService.listMessages(context, request.user, request.params.id, page));
  });

  router.post('/conversations/:id/read', async (request, response) => {
    const input = parseInput(readPositionSchema, request.body);
    response.json(
      await conversationService.markConversationRead(context, request.user, request.params.id, input),
    );
  });

  router.post('/conversations/:id/members', async (request, response) => {
    const input = parseInput(groupMembersSchema, request.body);
    response.json(await groupService.addGroupMembers(context, request.user, request.params.id, input));
  });

  router.post('/conversations/:id/leave', async (request, response) => {
    await groupService.leaveGroup(context, request.user, request.params.id);
    response.status(204).end();
  });
}
