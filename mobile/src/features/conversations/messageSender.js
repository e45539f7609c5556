import { CONVERSATION_CLOSED_CODE } from '@fanlight/contracts/conversations';
import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { NO_CONNECTION_ERROR } from '../../api/apiError';
import { conversationApi } from './conversationApi';
import { cacheMessage } from './messageCache';

/** The outbox's sender for an item whose payload is `{ conversationId, text }`. */
export async function sendQueuedMessage({ store, socketClient }, item) {
  try {
    const { message } = await socketClient.sendEvent(SOCKET_EVENTS.messageSend, {
      id: item.id,
      ...item.payload,
    });
    await store.dispatch(cacheMessage(message));
  } catch (error) {
    if (error.status === 401) {
      // The socket was refused, not the message. A new handshake refreshes the token or ends the session.
      socketClient.disconnect();
      socketClient.connect();
      throw NO_CONNECTION_ERROR;
    }
    if (error.code === CONVERSATION_CLOSED_CODE) {
      store.dispatch(conversationApi.util.invalidateTags(['Conversation']));
    }
    throw error;
  }
}
