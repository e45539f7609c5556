import { pruneNotifications } from './notificationService.js';

export const NOTIFICATION_JOBS = [
  { name: 'prune_notifications', cronSchedule: '40 3 * * *', handler: pruneNotifications },
];
