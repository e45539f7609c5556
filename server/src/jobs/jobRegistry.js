import { NOTIFICATION_JOBS } from '../domains/notifications/notificationJobs.js';
import { PAYMENT_JOBS } from '../domains/payments/paymentJobs.js';
import { SESSION_JOBS } from '../domains/sessions/sessionJobs.js';
import { UPLOAD_JOBS } from '../domains/uploads/uploadJobs.js';
import { VISITOR_JOBS } from '../domains/visitors/visitorJobs.js';

/**
 * A job is `{ name, handler(context, payload), cronSchedule? }`. Schedules are in UTC.
 * A handler must be idempotent: it can run more than once, also concurrently.
 */
export const JOBS = [...NOTIFICATION_JOBS, ...PAYMENT_JOBS, ...SESSION_JOBS, ...UPLOAD_JOBS, ...VISITOR_JOBS];
