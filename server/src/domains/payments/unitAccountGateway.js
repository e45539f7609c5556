import * as accountEntryQueries from './accountEntryQueries.js';

/**
 * The production PaymentGateway: it posts each fee to the account of the payer's unit.
 *
 * Both methods take `{ transaction, idempotencyKey, payment, now }`, where `payment` is
 * `{ bookingId, payerId, unitId, amountCents, currency, description }`. Repeating an `idempotencyKey` has no
 * further effect. `chargePayment` resolves to `{ isApproved }`. `refundPayment` rejects when it must be retried.
 */
export function createUnitAccountGateway() {
  return {
    async chargePayment({ transaction, idempotencyKey, payment, now }) {
      await accountEntryQueries.insertAccountEntry(transaction, {
        ...payment,
        idempotencyKey,
        now,
      });
      return { isApproved: true };
    },

    async refundPayment({ transaction, idempotencyKey, payment, now }) {
      await accountEntryQueries.insertAccountEntry(transaction, {
        ...payment,
        amountCents: -payment.amountCents,
        idempotencyKey,
        now,
      });
    },
  };
}
