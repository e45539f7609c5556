import { detachUploads } from '../uploads/uploadService.js';
import * as offboardingQueries from './requestOffboardingQueries.js';

/** Someone who has left a unit can no longer let staff into it. */
export function withdrawEntryPermission(transaction, userId) {
  return offboardingQueries.withdrawEntryPermission(transaction, userId);
}

/** Removes the user's photos, comments and assignments. The requests remain as the unit's repair history. */
export async function eraseRequestData(transaction, userId) {
  // One call for each request, because two requests can show the same upload.
  for (const photoIds of await offboardingQueries.listPhotoIdsForUpdate(transaction, userId)) {
    await detachUploads(transaction, photoIds);
  }
  await offboardingQueries.clearPhotoIds(transaction, userId);
  await offboardingQueries.deleteComments(transaction, userId);
  await offboardingQueries.unassignOpenRequests(transaction, userId);
}
