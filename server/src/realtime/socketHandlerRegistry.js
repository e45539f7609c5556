import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { handleMessageSend } from '../domains/conversations/conversationRoutes.js';

/** Client events by name. A handler takes `(context, user, payload)` and returns the acknowledgement. */
export const SOCKET_HANDLERS = { [SOCKET_EVENTS.messageSend]: handleMessageSend };
