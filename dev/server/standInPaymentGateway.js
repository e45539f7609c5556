import { createUnitAccountGateway } from '@fanlight/server/src/domains/payments/unitAccountGateway.js';

const DECLINED_CENTS = 13;

/** Declines an amount that ends in 13 cents, and posts any other to the unit's account. */
export function createStandInPaymentGateway() {
  const gateway = createUnitAccountGateway();
  return {
    chargePayment: async (charge) =>
      charge.payment.amountCents % 100 === DECLINED_CENTS
        ? { isApproved: false }
        : gateway.chargePayment(charge),
    refundPayment: gateway.refundPayment,
  };
}
