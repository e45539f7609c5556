import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { baseApi } from '../../api/baseApi';

export function startUpdateSync({ store, socketClient }) {
  return socketClient.subscribe(SOCKET_EVENTS.updateNew, () =>
    store.dispatch(baseApi.util.invalidateTags(['Update', 'Home'])),
  );
}
