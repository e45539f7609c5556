import { SOCKET_ACK_TIMEOUT_MS } from '@fanlight/contracts/socketEvents';
import { io } from 'socket.io-client';
import { NO_CONNECTION_ERROR, TIMEOUT_ERROR } from '../api/apiError';

const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 15_000;
const AUTHENTICATION_STATUSES = [401, 403];

/** The app's one Socket.IO connection. */
export function createSocketClient({ apiUrl, tokenStore, httpClient }) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
    // A callback, so that each reconnection sends the current token.
    auth: (sendCredentials) => sendCredentials({ token: tokenStore.getTokens()?.accessToken }),
  });
  let isStarted = false;
  let retryCount = 0;
  let retryTimer;

  function scheduleReconnection() {
    clearTimeout(retryTimer);
    if (isStarted) {
      retryTimer = setTimeout(
        () => socket.connect(),
        Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS),
      );
      retryCount += 1;
    }
  }

  /** A refused refresh ends the session, which stops this client. After any other outcome it reconnects. */
  function refreshAndReconnect() {
    httpClient.refreshTokens().then(scheduleReconnection, scheduleReconnection);
  }

  // Socket.IO reconnects by itself after a network failure, but not after the server refuses or closes a socket.
  socket.on('connect_error', (error) => {
    if (AUTHENTICATION_STATUSES.includes(error.data?.status)) {
      refreshAndReconnect();
    } else if (!socket.active) {
      scheduleReconnection();
    }
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      refreshAndReconnect();
    }
  });
  socket.on('connect', () => {
    retryCount = 0;
  });

  return {
    isConnected: () => socket.connected,

    /** Connects now, without waiting for a pending backoff delay. */
    connect() {
      isStarted = true;
      clearTimeout(retryTimer);
      if (!socket.connected) {
        socket.disconnect().connect();
      }
    },

    disconnect() {
      isStarted = false;
      clearTimeout(retryTimer);
      socket.disconnect();
    },

    /** Returns the function that unsubscribes. */
    subscribe(eventName, listener) {
      socket.on(eventName, listener);
      return () => {
        socket.off(eventName, listener);
      };
    },

    /** Resolves to a successful acknowledgement, or rejects with an API error, as an HTTP request does. */
    async sendEvent(eventName, payload) {
      // Socket.IO would buffer the event and send it later, out of the caller's order.
      if (!socket.connected) {
        throw NO_CONNECTION_ERROR;
      }
      const acknowledgement = await socket
        .timeout(SOCKET_ACK_TIMEOUT_MS)
        .emitWithAck(eventName, payload)
        .catch(() => Promise.reject(TIMEOUT_ERROR));
      if (acknowledgement.error) {
        throw { ...acknowledgement.error, status: acknowledgement.status };
      }
      return acknowledgement;
    },
  };
}
