import { pruneSessions } from './sessionService.js';

export const SESSION_JOBS = [{ name: 'prune_sessions', cronSchedule: '10 3 * * *', handler: pruneSessions }];
