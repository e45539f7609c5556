import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createAmenity,
  createAmenityBooking,
  createPaidBooking,
  getSlotStart,
  listChargeAmounts,
  fetchBooking,
  postBooking,
  updateAmenity,
} from '../../../test/bookingFixtures.js';
import { runConcurrently, waitForBlockedQueries } from '../../../test/concurrency.js';
import { listAuditEntries, listNotifications } from '../../../test/storedRecords.js';
import {
  advanceClock,
  getContext,
  runQueuedJobs,
  setClock,
  setUpTestServer,
} from '../../../test/testServer.js';
import { createManager, createResident, createUnit } from '../../../test/userFixtures.js';
import { createLogger } from '../../logger.js';
import { processRefund } from './paymentService.js';
import { createUnitAccountGateway } from './unitAccountGateway.js';

const realGateway = createUnitAccountGateway();
const chargePayment = vi.fn(realGateway.chargePayment);
const refundPayment = vi.fn(realGateway.refundPayment);

setUpTestServer({ paymentGateway: { chargePayment, refundPayment }, logger: createLogger('silent') });

beforeEach(() => {
  vi.resetAllMocks();
});

async function createHold() {
  const resident = await createResident();
  const amenity = await createAmenity({ feeCents: 4000 });
  const booking = await createAmenityBooking(resident, amenity);
  return {
    resident,
    amenity,
    booking,
    postPayment: () => resident.client.post(`/bookings/${booking.id}/pay`),
    postCancellation: () => resident.client.post(`/bookings/${booking.id}/cancel`),
  };
}

async function createPendingRefund() {
  const { resident, postPayment, postCancellation } = await createHold();
  await postPayment();
  return { resident, booking: (await postCancellation()).body };
}

describe('POST /bookings/:id/pay', () => {
  it('confirms the booking', async () => {
    const { postPayment } = await createHold();

    expect(await postPayment()).toMatchObject({
      status: 200,
      body: { status: 'confirmed', paymentId: expect.any(String) },
    });
  });

  it('charges the fee that the booking was made under', async () => {
    const { resident, amenity, postPayment } = await createHold();
    await updateAmenity(amenity, { feeCents: 9000 });

    await postPayment();

    expect(await listChargeAmounts(resident)).toEqual([4000]);
  });

  it('returns the confirmed booking to every concurrent payment', async () => {
    const { postPayment } = await createHold();

    const responses = await runConcurrently(10, postPayment);

    expect(responses.map((response) => response.body.status)).toEqual(Array(10).fill('confirmed'));
  });

  it('charges once for concurrent payments', async () => {
    const { postPayment } = await createHold();

    await runConcurrently(10, postPayment);

    expect(chargePayment).toHaveBeenCalledOnce();
  });

  it('returns 409 for an expired hold', async () => {
    const { postPayment } = await createHold();
    advanceClock({ minutes: 10, seconds: 1 });

    expect(await postPayment()).toMatchObject({ status: 409, body: { error: { code: 'hold_expired' } } });
  });

  it('charges nothing for an expired hold', async () => {
    const { postPayment } = await createHold();
    advanceClock({ minutes: 10, seconds: 1 });

    await postPayment();

    expect(chargePayment).not.toHaveBeenCalled();
  });

  it('returns 409 for a cancelled booking', async () => {
    const { postPayment, postCancellation } = await createHold();
    await postCancellation();

    expect(await postPayment()).toMatchObject({
      status: 409,
      body: { error: { code: 'booking_cancelled' } },
    });
  });

  it('keeps the slot when the hold expires during the charge', async () => {
    const { amenity, postPayment } = await createHold();
    const otherResident = await createResident();
    let competingStatus;
    chargePayment.mockImplementationOnce(async (charge) => {
      advanceClock({ minutes: 11 });
      competingStatus = postBooking(otherResident, amenity).then((response) => response.status);
      await waitForBlockedQueries(1);
      return realGateway.chargePayment(charge);
    });

    await postPayment();

    expect(await competingStatus).toBe(409);
  });

  it('returns 402 for a decline', async () => {
    const { postPayment } = await createHold();
    chargePayment.mockResolvedValueOnce({ isApproved: false });

    expect(await postPayment()).toMatchObject({
      status: 402,
      body: { error: { code: 'payment_declined' } },
    });
  });

  it('keeps the hold for a retry after a decline', async () => {
    const { postPayment } = await createHold();
    chargePayment.mockResolvedValueOnce({ isApproved: false });
    await postPayment();

    expect(await postPayment()).toMatchObject({ body: { status: 'confirmed' } });
  });

  it('leaves no charge when the server fails after charging', async () => {
    const { resident, postPayment } = await createHold();
    chargePayment.mockImplementationOnce(async (charge) => {
      await realGateway.chargePayment(charge);
      throw new Error('simulated failure after chargePayment');
    });

    await postPayment();

    expect(await listChargeAmounts(resident)).toEqual([]);
  });

  it('leaves a balance of zero when it races a cancellation', async () => {
    const { resident, postPayment, postCancellation } = await createHold();

    await Promise.all([postPayment(), postCancellation()]);
    await runQueuedJobs();

    expect(await listChargeAmounts(resident)).toBeOneOf([[], [4000, -4000]]);
  });
});

describe('refunds', () => {
  it('refunds once for concurrent cancellations', async () => {
    const { postPayment, postCancellation } = await createHold();
    await postPayment();

    await runConcurrently(10, postCancellation);
    await runQueuedJobs();

    expect(refundPayment).toHaveBeenCalledOnce();
  });

  it('refunds once when the job runs twice', async () => {
    const { resident, booking } = await createPendingRefund();
    const payload = { paymentId: booking.paymentId, actorId: resident.id };

    await Promise.all([processRefund(getContext(), payload), processRefund(getContext(), payload)]);

    expect(refundPayment).toHaveBeenCalledOnce();
  });

  it('stays pending while the gateway fails', async () => {
    const { resident, booking } = await createPendingRefund();
    refundPayment.mockRejectedValue(new Error('simulated gateway timeout'));

    await runQueuedJobs();

    expect(await fetchBooking(resident, booking)).toMatchObject({ refundStatus: 'pending' });
  });

  it('retries until the gateway succeeds', async () => {
    const { resident, booking } = await createPendingRefund();
    refundPayment.mockRejectedValueOnce(new Error('simulated gateway timeout'));

    await runQueuedJobs();
    await runQueuedJobs();

    expect(await fetchBooking(resident, booking)).toMatchObject({ refundStatus: 'refunded' });
  });

  it('credits the charged unit after the payer has moved', async () => {
    const { resident } = await createPendingRefund();
    const newUnit = await createUnit();
    await getContext().pool.query('UPDATE users SET unit_id = $2 WHERE id = $1', [resident.id, newUnit.id]);

    await runQueuedJobs();

    const response = await resident.client.get('/charges');
    expect(response.body.items.map((entry) => entry.unitId)).toEqual([resident.unitId, resident.unitId]);
  });

  it('notifies the payer', async () => {
    const { resident } = await createPendingRefund();

    await runQueuedJobs();

    expect(await listNotifications(resident)).toMatchObject([{ title: '$40 refunded' }]);
  });

  it('writes an audit entry', async () => {
    const { booking } = await createPendingRefund();

    await runQueuedJobs();

    expect(await listAuditEntries()).toMatchObject([
      { action: 'booking.refunded', targetId: booking.id, detail: 'Roof terrace, $40' },
    ]);
  });
});

describe('charge lists', () => {
  it('hides a charge from another occupant of the unit', async () => {
    const { resident, postPayment } = await createHold();
    await postPayment();

    expect(await listChargeAmounts(await createResident({ unit: { id: resident.unitId } }))).toEqual([]);
  });

  it('totals the entries of a month', async () => {
    const { resident } = await createPendingRefund();
    await createPaidBooking(resident, await createAmenity({ feeCents: 1250 }));
    await runQueuedJobs();
    const manager = await createManager();

    const response = await manager.client.get('/charges/building', { month: '2027-01' });

    expect(response.body.totals).toEqual({ chargedCents: 5250, refundedCents: 4000, netCents: 1250 });
  });

  it('exports a month as the building’s zone bounds it', async () => {
    setClock(getSlotStart('23:30', '2027-01-31'));
    const amenity = await createAmenity({ feeCents: 4000 });
    await createPaidBooking(await createResident(), amenity, getSlotStart('10:00', '2027-02-02'));
    const manager = await createManager();

    const response = await manager.client.get('/charges/export', { month: '2027-01' });

    expect(response.body.text).toContain('2027-01-31 23:30,Charge');
  });
});
