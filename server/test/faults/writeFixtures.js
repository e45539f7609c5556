import { getCalendarDate } from '@fanlight/contracts/buildingTime';
import { addDays } from 'date-fns';
import { expect } from 'vitest';
import { createAmenity, createPaidBooking, getSlotStart } from '../bookingFixtures.js';
import { buildMessageInput, createDirectConversation } from '../conversationFixtures.js';
import { createRequest } from '../requestFixtures.js';
import { getSuccessBody, TIME_ZONE } from '../testServer.js';
import { createResident } from '../userFixtures.js';
import { lockTable, waitUntil } from './faultFixtures.js';

export const FEE_CENTS = 2500;
const SLOT_DAY_OFFSET = 3;
const MIN_ACKNOWLEDGED_COUNT = 3;

/** Returns the start of a slot outside `cancelHours`. */
export function getFutureSlotStart() {
  return getSlotStart('18:00', getCalendarDate(addDays(new Date(), SLOT_DAY_OFFSET), TIME_ZONE));
}

export function createPaidAmenity() {
  return createAmenity({ feeCents: FEE_CENTS });
}

/** Resolves to the stored message, or rejects unless the server acknowledges it. */
export async function submitMessage(socket, input) {
  // Socket.IO would buffer the event until a reconnection.
  if (!socket.connected) {
    throw new Error('socket is disconnected');
  }
  const { status, message } = await socket.emitWithAck('message:send', input);
  if (!message) {
    throw new Error(`message:send returned ${status}`);
  }
  return message;
}

/** Cancels a paid booking, and resolves while a running server's refund job is inside its transaction. */
export async function startBlockedRefund() {
  const resident = await createResident();
  const booking = await createPaidBooking(resident, await createPaidAmenity(), getFutureSlotStart());
  const { waitForBlockedWrite, unlockTable } = await lockTable('notifications');
  await getSuccessBody(resident.client.post(`/bookings/${booking.id}/cancel`));
  await waitForBlockedWrite();
  return { resident, unlockTable };
}

/**
 * Sends messages, requests and paid bookings to `server` in three loops, each until its first failure.
 * Resolves, once each has been acknowledged, to the function that stops them and returns their acknowledged ids.
 */
export async function startTraffic(server) {
  const { sender, conversation } = await createDirectConversation();
  const socket = await server.connectSocket(sender);
  const resident = { client: server.createClient(sender) };
  const writers = [
    () => submitMessage(socket, buildMessageInput(conversation)),
    () => createRequest(resident),
    async () => createPaidBooking(resident, await createPaidAmenity(), getFutureSlotStart()),
  ];
  const idLists = writers.map(() => []);
  let isStopped = false;
  const loops = Promise.allSettled(
    writers.map(async (sendWrite, index) => {
      while (!isStopped) {
        const { id } = await sendWrite();
        idLists[index].push(id);
      }
    }),
  );
  await waitUntil(() =>
    idLists.forEach((ids) => expect(ids.length).toBeGreaterThanOrEqual(MIN_ACKNOWLEDGED_COUNT)),
  );

  return async () => {
    isStopped = true;
    await loops;
    return idLists;
  };
}
