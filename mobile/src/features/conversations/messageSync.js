import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { combineCleanups } from '../../utils/listeners';
import { selectOutboxItems } from '../outbox/outboxSlice';
import { deleteOutboxItem } from '../outbox/outboxThunks';
import { cacheMessage, cacheReadPosition } from './messageCache';

export function startMessageSync({ store, socketClient }) {
  function applyMessageState(event) {
    if (event.state === 'read') {
      store.dispatch(cacheReadPosition(event));
    } else if (selectOutboxItems(store.getState()).some((item) => item.id === event.id)) {
      // The server has the message, even if its acknowledgement never arrives.
      store.dispatch(deleteOutboxItem(event.id));
    }
  }

  return combineCleanups(
    socketClient.subscribe(SOCKET_EVENTS.messageNew, (message) => store.dispatch(cacheMessage(message))),
    socketClient.subscribe(SOCKET_EVENTS.messageState, applyMessageState),
  );
}
