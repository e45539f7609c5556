export function createStandInPaymentGateway() {}
