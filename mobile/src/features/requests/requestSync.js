import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { REQUEST_TAGS, requestApi } from './requestApi';

/** A status change moves a request between lists and changes their counts, so they are refetched, not patched. */
export function startRequestSync({ store, socketClient }) {
  return socketClient.subscribe(SOCKET_EVENTS.requestStatus, () =>
    store.dispatch(requestApi.util.invalidateTags(REQUEST_TAGS)),
  );
}
