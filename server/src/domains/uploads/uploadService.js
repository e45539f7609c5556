import { randomUUID } from 'node:crypto';
import { ERROR_CODES } from '@fanlight/contracts/errorCodes';
import { subDays } from 'date-fns';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { enqueueJob } from '../../jobs/jobQueries.js';
import { encodePhotoVariants } from './photoEncoding.js';
import { deletePhotoFiles, writePhotoFiles } from './photoFiles.js';
import { signPhotoUrl, signThumbnailUrl } from './photoUrls.js';
import * as uploadQueries from './uploadQueries.js';

export const DELETE_UPLOAD_FILES_JOB = 'delete_upload_files';
const UNATTACHED_RETENTION_DAYS = 7;

export async function createUpload(context, user, fileBuffer) {
  const id = randomUUID();
  const variants = await encodePhotoVariants(fileBuffer);
  // The row comes first, so that pruning finds the files of an interrupted upload.
  await uploadQueries.insertUpload(context.pool, { id, ownerId: user.id, now: context.clock.now() });
  await writePhotoFiles(context.config, id, variants);
  return { id, url: signPhotoUrl(context, id), thumbnailUrl: signThumbnailUrl(context, id) };
}

/** Releases the uploads of a deleted record. Null ids are ignored. */
export async function detachUploads(transaction, uploadIds) {
  if (uploadIds.some(Boolean)) {
    await uploadQueries.decrementReferenceCounts(transaction, uploadIds);
  }
}

/**
 * Records that a record now shows `uploadIds` instead of `previousIds`. Null ids are ignored.
 * Each added upload must belong to `ownerId`; otherwise the error names `fieldName`.
 */
export async function attachUploads(transaction, { ownerId, fieldName, uploadIds, previousIds = [] }) {
  const addedIds = uploadIds.filter((id) => id && !previousIds.includes(id));
  const removedIds = previousIds.filter((id) => !uploadIds.includes(id));
  await detachUploads(transaction, removedIds);
  if (addedIds.length === 0) {
    return;
  }
  const attachedCount = await uploadQueries.incrementReferenceCounts(transaction, {
    uploadIds: addedIds,
    ownerId,
  });
  if (attachedCount !== addedIds.length) {
    const message = 'A photo is no longer available. Remove it and add it again.';
    throw new ApiError(422, ERROR_CODES.uploadNotFound, message, { [fieldName]: message });
  }
}

/** A job deletes the files, so that a rollback of `transaction` loses none. */
function enqueueFileDeletion(transaction, uploads) {
  return enqueueJob(transaction, DELETE_UPLOAD_FILES_JOB, { uploadIds: uploads.map((upload) => upload.id) });
}

export function pruneUnattachedUploads({ pool, clock }) {
  return runInTransaction(pool, async (transaction) => {
    const cutoff = subDays(clock.now(), UNATTACHED_RETENTION_DAYS);
    const uploads = await uploadQueries.deleteUnattachedUploadsBefore(transaction, cutoff);
    await enqueueFileDeletion(transaction, uploads);
  });
}

/** An upload that is still attached belongs to a building record, such as an update, and stays. */
export async function eraseUploadData(transaction, userId) {
  const uploads = await uploadQueries.deleteUnattachedUploadsByOwner(transaction, userId);
  await enqueueFileDeletion(transaction, uploads);
}

export async function deleteUploadFiles({ config }, { uploadIds }) {
  for (const uploadId of uploadIds) {
    await deletePhotoFiles(config, uploadId);
  }
}
