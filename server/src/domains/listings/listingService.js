import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ForbiddenError, NotFoundError } from '../../errors.js';
import { deleteTargetNotifications } from '../notifications/notificationService.js';
import { serializeUserSummary } from '../profiles/userSummary.js';
import { lockActiveUser } from '../sessions/sessionService.js';
import { signPhotoUrls, signThumbnailUrls } from '../uploads/photoUrls.js';
import { attachUploads, detachUploads } from '../uploads/uploadService.js';
import * as listingQueries from './listingQueries.js';

const ERASED_LISTING_TITLE = 'Removed listing';

function serializeListing(context, listing) {
  return {
    ...listing,
    seller: serializeUserSummary(context, listing.seller),
    photoUrls: signPhotoUrls(context, listing.photoIds),
    thumbnailUrls: signThumbnailUrls(context, listing.photoIds),
  };
}

function assertListingExists(listing) {
  if (!listing) {
    throw new NotFoundError('This listing is no longer available.');
  }
}

async function lockOwnListing(transaction, user, listingId) {
  const listing = await listingQueries.findVisibleListingForUpdate(transaction, { viewer: user, listingId });
  assertListingExists(listing);
  if (listing.sellerId !== user.id) {
    throw new ForbiddenError();
  }
  return listing;
}

export async function listListings(context, user, { filter, search, ...page }) {
  const listingPage = await listingQueries.listVisibleListings(context.pool, {
    viewer: user,
    filter,
    search,
    page,
  });
  return mapPage(listingPage, (listing) => serializeListing(context, listing));
}

export async function getListing(context, user, listingId, database = context.pool) {
  const listing = await listingQueries.findVisibleListing(database, { viewer: user, listingId });
  assertListingExists(listing);
  return serializeListing(context, listing);
}

export function createListing(context, user, input) {
  return runInTransaction(context.pool, async (transaction) => {
    await lockActiveUser(transaction, user.id);
    await attachUploads(transaction, { ownerId: user.id, fieldName: 'photoIds', uploadIds: input.photoIds });
    const { id: listingId } = await listingQueries.insertListing(transaction, {
      ...input,
      sellerId: user.id,
      now: context.clock.now(),
    });
    return getListing(context, user, listingId, transaction);
  });
}

export function updateListing(context, user, listingId, changes) {
  return runInTransaction(context.pool, async (transaction) => {
    const listing = await lockOwnListing(transaction, user, listingId);
    const updatedListing = { ...listing, ...changes };
    await attachUploads(transaction, {
      ownerId: user.id,
      fieldName: 'photoIds',
      uploadIds: updatedListing.photoIds,
      previousIds: listing.photoIds,
    });
    await listingQueries.updateListingDetails(transaction, updatedListing);
    return serializeListing(context, updatedListing);
  });
}

/** `status` is `active` or `sold`. */
export function setListingStatus(context, user, listingId, status) {
  return runInTransaction(context.pool, async (transaction) => {
    const listing = await lockOwnListing(transaction, user, listingId);
    await listingQueries.updateListingStatus(transaction, { listingId, status });
    return serializeListing(context, { ...listing, status });
  });
}

/** Removes a listing that the caller has locked, with its photos and notifications. */
export async function removeListing(transaction, { id, photoIds }) {
  await listingQueries.markListingRemoved(transaction, id);
  await detachUploads(transaction, photoIds);
  await deleteTargetNotifications(transaction, id);
}

export function deleteOwnListing({ pool }, user, listingId) {
  return runInTransaction(pool, async (transaction) => {
    await removeListing(transaction, await lockOwnListing(transaction, user, listingId));
  });
}

export async function removeUserListings(transaction, userId) {
  const listings = await listingQueries.listSellerListingsForUpdate(transaction, userId);
  for (const listing of listings) {
    await removeListing(transaction, listing);
  }
}

/** Removes the listings of a deleted account, and the titles that their conversations show. */
export async function eraseListingData(transaction, userId) {
  await removeUserListings(transaction, userId);
  await listingQueries.updateSellerListingTitles(transaction, {
    sellerId: userId,
    title: ERASED_LISTING_TITLE,
  });
}
