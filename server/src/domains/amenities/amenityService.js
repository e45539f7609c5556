import { isManager } from '@fanlight/contracts/roles';
import { countOpenMinutes } from '@fanlight/contracts/slots';
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { signPhotoUrl, signThumbnailUrl } from '../uploads/photoUrls.js';
import { attachUploads } from '../uploads/uploadService.js';
import * as amenityQueries from './amenityQueries.js';

function serializeAmenity(context, amenity) {
  return {
    ...amenity,
    imageUrl: signPhotoUrl(context, amenity.imageId),
    thumbnailUrl: signThumbnailUrl(context, amenity.imageId),
  };
}

function assertAmenityVisible(amenity, user) {
  if (!amenity || (amenity.archived && !isManager(user))) {
    throw new NotFoundError('This amenity is no longer available.');
  }
}

function assertSlotFitsOpeningHours(amenity) {
  if (amenity.slotMinutes > countOpenMinutes(amenity)) {
    throw new ValidationError({ slotMinutes: 'A slot cannot be longer than the opening hours.' });
  }
}

export async function getVisibleAmenity(database, user, amenityId) {
  const amenity = await amenityQueries.findAmenityById(database, amenityId);
  assertAmenityVisible(amenity, user);
  return amenity;
}

/** Returns the amenity under a row lock, which serializes its bookings, payments, closures and edits. */
export async function lockAmenity(transaction, user, amenityId) {
  const amenity = await amenityQueries.findAmenityForUpdate(transaction, amenityId);
  assertAmenityVisible(amenity, user);
  return amenity;
}

export async function listAmenities(context, user, { includeArchived, ...page }) {
  const amenityPage = await amenityQueries.listAmenities(context.pool, {
    includeArchived: includeArchived && isManager(user),
    page,
  });
  return mapPage(amenityPage, (amenity) => serializeAmenity(context, amenity));
}

export async function getAmenity(context, user, amenityId) {
  const { pool, clock } = context;
  const amenity = await getVisibleAmenity(pool, user, amenityId);
  const closures = await amenityQueries.listUpcomingClosures(pool, { amenityId, now: clock.now() });
  return { ...serializeAmenity(context, amenity), closures };
}

export function createAmenity(context, manager, input) {
  assertSlotFitsOpeningHours(input);
  return runInTransaction(context.pool, async (transaction) => {
    await attachUploads(transaction, {
      ownerId: manager.id,
      fieldName: 'imageId',
      uploadIds: [input.imageId],
    });
    const amenity = await amenityQueries.insertAmenity(transaction, {
      ...input,
      now: context.clock.now(),
    });
    return serializeAmenity(context, amenity);
  });
}

/** Existing bookings are left as they are, even those that the new settings would refuse. */
export function updateAmenity(context, manager, amenityId, changes) {
  return runInTransaction(context.pool, async (transaction) => {
    const amenity = await lockAmenity(transaction, manager, amenityId);
    const updatedAmenity = { ...amenity, ...changes };
    assertSlotFitsOpeningHours(updatedAmenity);
    await attachUploads(transaction, {
      ownerId: manager.id,
      fieldName: 'imageId',
      uploadIds: [updatedAmenity.imageId],
      previousIds: [amenity.imageId],
    });
    return serializeAmenity(context, await amenityQueries.updateAmenity(transaction, updatedAmenity));
  });
}

export async function setAmenityArchived(context, database, { manager, amenityId, archived }) {
  const amenity = await amenityQueries.updateArchivedFlag(database, { amenityId, archived });
  assertAmenityVisible(amenity, manager);
  return serializeAmenity(context, amenity);
}

export function restoreAmenity(context, manager, amenityId) {
  return setAmenityArchived(context, context.pool, { manager, amenityId, archived: false });
}

export async function createClosure({ clock }, transaction, { manager, ...closure }) {
  if (closure.end <= clock.now()) {
    throw new ValidationError({ end: 'That time has already passed.' });
  }
  await lockAmenity(transaction, manager, closure.amenityId);
  return amenityQueries.insertClosure(transaction, closure);
}

export async function deleteClosure({ pool }, closureId) {
  const closure = await amenityQueries.deleteClosure(pool, closureId);
  if (!closure) {
    throw new NotFoundError('This closure no longer exists.');
  }
}
