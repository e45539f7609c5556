import { describe, expect, it } from 'vitest';
import { queryRow } from '../../src/db/query.js';
import { createAmenityBooking, listChargeAmounts } from '../bookingFixtures.js';
import { buildMessageInput, createDirectConversation } from '../conversationFixtures.js';
import { buildRequestInput } from '../requestFixtures.js';
import { listNotifications } from '../storedRecords.js';
import { getContext, getSuccessBody } from '../testServer.js';
import { createResident, createStaff } from '../userFixtures.js';
import {
  ADAPTER_RECONNECTED,
  listStoredIds,
  lockTable,
  setUpFaultTests,
  startServerProcess,
  waitUntil,
} from './faultFixtures.js';
import {
  createPaidAmenity,
  FEE_CENTS,
  getFutureSlotStart,
  submitMessage,
  startBlockedRefund,
  startTraffic,
} from './writeFixtures.js';

setUpFaultTests();

/** `injectFault(server)` resolves to a function that resolves to a working server. */
const FAULTS = [
  {
    name: 'SIGKILL',
    async injectFault(server) {
      await server.kill('SIGKILL');
      return startServerProcess;
    },
  },
  {
    name: 'terminated connections',
    async injectFault(server) {
      const reconnection = server.waitForLogEntry(ADAPTER_RECONNECTED);
      await server.terminateConnections();
      return () => reconnection.then(() => server);
    },
  },
];

/**
 * `prepareWrite()` resolves to the function that sends the write to a server.
 * The write inserts one row into each of `tableNames`, in order, and is interrupted at the last.
 */
const WRITES = [
  {
    name: 'message',
    tableNames: ['messages', 'notifications'],
    async prepareWrite() {
      const { sender, conversation } = await createDirectConversation();
      const input = buildMessageInput(conversation);
      return async (server) => submitMessage(await server.connectSocket(sender), input);
    },
  },
  {
    name: 'request',
    tableNames: ['service_requests', 'notifications'],
    async prepareWrite() {
      await createStaff();
      const resident = await createResident();
      const input = buildRequestInput({ priority: 'urgent' });
      return (server) => getSuccessBody(server.createClient(resident).post('/requests', input));
    },
  },
  {
    name: 'booking',
    tableNames: ['bookings'],
    async prepareWrite() {
      const resident = await createResident();
      const input = { amenityId: (await createPaidAmenity()).id, start: getFutureSlotStart() };
      return (server) => getSuccessBody(server.createClient(resident).post('/bookings', input));
    },
  },
  {
    name: 'payment',
    tableNames: ['account_entries', 'payments'],
    async prepareWrite() {
      const resident = await createResident();
      const booking = await createAmenityBooking(resident, await createPaidAmenity(), getFutureSlotStart());
      return (server) => getSuccessBody(server.createClient(resident).post(`/bookings/${booking.id}/pay`));
    },
  },
];

async function countRows(tableNames) {
  const idLists = await Promise.all(tableNames.map(listStoredIds));
  return idLists.map((ids) => ids.length);
}

function readBookingIds() {
  return queryRow(
    getContext().pool,
    `SELECT ARRAY(SELECT booking_id FROM account_entries ORDER BY booking_id) AS charged_ids,
            ARRAY(SELECT id FROM bookings WHERE status = 'confirmed' ORDER BY id) AS confirmed_ids`,
  );
}

describe.each(FAULTS)('after $name', ({ injectFault }) => {
  it.each(WRITES)('stores an interrupted $name once on retry', async ({ tableNames, prepareWrite }) => {
    const server = await startServerProcess();
    const sendWrite = await prepareWrite();
    const { waitForBlockedWrite, unlockTable } = await lockTable(tableNames.at(-1));
    const firstAttempt = Promise.allSettled([sendWrite(server)]);
    await waitForBlockedWrite();

    const recoverServer = await injectFault(server);
    expect(await firstAttempt).toMatchObject([{ status: 'rejected' }]);
    await unlockTable();
    expect(await countRows(tableNames)).toEqual(tableNames.map(() => 0));
    await sendWrite(await recoverServer());

    expect(await countRows(tableNames)).toEqual(tableNames.map(() => 1));
  });

  it('completes an interrupted refund with its notification', async () => {
    const server = await startServerProcess();
    const { resident, unlockTable } = await startBlockedRefund();

    const recoverServer = await injectFault(server);
    await unlockTable();
    await recoverServer();

    await waitUntil(async () => expect(await listChargeAmounts(resident)).toEqual([FEE_CENTS, -FEE_CENTS]));
    expect(await listNotifications(resident)).toMatchObject([{ title: expect.stringContaining('refunded') }]);
  });

  it('keeps every write that it acknowledged under concurrent traffic', async () => {
    const server = await startServerProcess();
    const stopTraffic = await startTraffic(server);

    const recoverServer = await injectFault(server);
    const [messageIds, requestIds, paidBookingIds] = await stopTraffic();
    await recoverServer();

    expect(await listStoredIds('messages')).toEqual(expect.arrayContaining(messageIds));
    expect(await listStoredIds('service_requests')).toEqual(expect.arrayContaining(requestIds));
    const { chargedIds, confirmedIds } = await readBookingIds();
    expect(confirmedIds).toEqual(expect.arrayContaining(paidBookingIds));
    expect(chargedIds).toEqual(confirmedIds);
  });
});
