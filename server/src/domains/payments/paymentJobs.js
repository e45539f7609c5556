import { processRefund, REFUND_PAYMENT_JOB } from './paymentService.js';

export const PAYMENT_JOBS = [{ name: REFUND_PAYMENT_JOB, handler: processRefund }];
