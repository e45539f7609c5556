import { DELETE_UPLOAD_FILES_JOB, deleteUploadFiles, pruneUnattachedUploads } from './uploadService.js';

export const UPLOAD_JOBS = [
  { name: 'prune_unattached_uploads', cronSchedule: '20 3 * * *', handler: pruneUnattachedUploads },
  { name: DELETE_UPLOAD_FILES_JOB, handler: deleteUploadFiles },
];
