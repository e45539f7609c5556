import { detachUploads } from '../uploads/uploadService.js';
import * as requestOffboardingQueries from './requestOffboardingQueries.js';

/** Someone who has left a unit can no longer let staff into it. */
export function withdrawEntryPermission(transaction, userId) {
  return requestOffboardingQueries.withdrawEntryPermission(transaction, userId);
}

/** Removes the user's photos, comments and assignments. The requests remain as the unit's repair history. */
export async function eraseRequestData(transaction, userId) {
  // One call for each request, because two requests can show the same upload.
  for (const photoIds of await requestOffboardingQueries.listPhotoIdsForUpdate(transaction, userId)) {
    await detachUploads(transaction, photoIds);
  }
  await requestOffboardingQueries.clearPhotoIds(transaction, userId);
  await requestOffboardingQueries.deleteComments(transaction, userId);
  await requestOffboardingQueries.unassignOpenRequests(transaction, userId);
}
