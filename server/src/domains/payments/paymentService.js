import { formatMoney } from '@fanlight/contracts/money';
import { PAYMENT_DECLINED_CODE } from '@fanlight/contracts/payments';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { enqueueJob } from '../../jobs/jobQueries.js';
import { recordAuditEntry } from '../audit/auditService.js';
import { notifyUsers } from '../notifications/notificationService.js';
import * as paymentQueries from './paymentQueries.js';

export const REFUND_PAYMENT_JOB = 'refund_payment';

/** Charges `payment` through the gateway and records it in the caller's transaction. */
export async function chargeBookingFee({ clock, paymentGateway }, transaction, payment) {
  const now = clock.now();
  const { isApproved } = await paymentGateway.chargePayment({
    transaction,
    idempotencyKey: `charge:${payment.bookingId}`,
    payment,
    now,
  });
  if (!isApproved) {
    throw new ApiError(
      402,
      PAYMENT_DECLINED_CODE,
      'The payment was declined, and nothing was charged. Try again or ask the front desk.',
    );
  }
  await paymentQueries.insertPayment(transaction, { ...payment, now });
}

/**
 * Enqueues the refund in the transaction of the cancellation, so that a crash cannot cancel without refunding.
 * Returns the cents to be refunded, which is 0 for an unpaid booking.
 */
export async function enqueueRefund(transaction, { bookingId, actorId }) {
  const payment = await paymentQueries.markRefundPending(transaction, bookingId);
  if (!payment) {
    return 0;
  }
  await enqueueJob(transaction, REFUND_PAYMENT_JOB, { paymentId: payment.id, actorId });
  return payment.amountCents;
}

/** A gateway failure rolls the status back to pending, and the job runner retries. */
export function processRefund(context, { paymentId, actorId }) {
  return runInTransaction(context.pool, async (transaction) => {
    const payment = await paymentQueries.markRefundCompleted(transaction, paymentId);
    if (!payment) {
      return;
    }
    await context.paymentGateway.refundPayment({
      transaction,
      idempotencyKey: `refund:${payment.bookingId}`,
      payment,
      now: context.clock.now(),
    });
    const amountText = formatMoney(payment.amountCents, payment.currency);
    await recordAuditEntry(context, transaction, {
      actorId,
      action: 'booking.refunded',
      targetId: payment.bookingId,
      subjectUserId: payment.payerId,
      detail: `${payment.description}, ${amountText}`,
    });
    await notifyUsers(context, transaction, [payment.payerId], {
      category: 'bookings',
      title: `${amountText} refunded`,
      body: `The fee for your cancelled ${payment.description} booking was refunded.`,
      targetType: 'booking',
      targetId: payment.bookingId,
    });
  });
}
