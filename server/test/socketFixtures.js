import { io } from 'socket.io-client';
import { expect, onTestFinished, vi } from 'vitest';
import { getContext, getServerUrl } from './testServer.js';

const FLUSH_EVENT = 'test:flush';
const ADAPTER_LISTENER_COUNT = 1;

/** Resolves to a connected socket that the caller must close, or rejects with the handshake error. */
export function openSocket(user, baseUrl = getServerUrl()) {
  const socket = io(baseUrl, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    auth: { token: user.getAccessToken?.() },
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Opens a socket that closes with the test. */
export async function connectSocket(user, baseUrl) {
  const socket = await openSocket(user, baseUrl);
  onTestFinished(() => socket.close());
  return socket;
}

/** Resolves to the next payload of `eventName`. Call it before the action that emits. */
export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Returns an array that collects the payloads of `eventName`. */
export function recordEvents(socket, eventName) {
  const payloads = [];
  socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

/** Resolves once `socket` has received everything emitted so far, so a test can assert on an absence. */
export async function flushSocketEvents(socket) {
  const { pool, realtime } = getContext();
  // The adapter publishes each event through the pool before it delivers it.
  const countPoolUsers = () => pool.totalCount - pool.idleCount + pool.waitingCount;
  await vi.waitFor(() => expect(countPoolUsers()).toBe(ADAPTER_LISTENER_COUNT), {
    interval: 5,
    timeout: 10_000,
  });
  const marker = waitForEvent(socket, FLUSH_EVENT);
  realtime.emitToRooms([socket.id], FLUSH_EVENT);
  await marker;
}
