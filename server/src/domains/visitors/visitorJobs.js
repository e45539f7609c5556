import { releasePassCodes } from './visitorService.js';

export const VISITOR_JOBS = [
  { name: 'release_pass_codes', cronSchedule: '30 3 * * *', handler: releasePassCodes },
];
