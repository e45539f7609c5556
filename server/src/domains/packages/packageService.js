// A package record is named `parcel`, because `package` is a reserved word.
import { getDayRange } from '@fanlight/contracts/buildingTime';
import { hasStaffAccess } from '@fanlight/contracts/roles';
import { mapPage } from '../../db/pagination.js';
import { NotFoundError } from '../../errors.js';
import { serializeUserSummary } from '../profiles/userSummary.js';
import { signPhotoUrl, signThumbnailUrl } from '../uploads/photoUrls.js';
import { detachUploads } from '../uploads/uploadService.js';
import * as packageQueries from './packageQueries.js';

export function listRecipientIds(parcel) {
  return parcel.recipients.map((recipient) => recipient.id);
}

function assertPackageVisible(parcel, user) {
  if (!parcel || !(hasStaffAccess(user) || listRecipientIds(parcel).includes(user.id))) {
    throw new NotFoundError('This package is no longer listed.');
  }
}

export function serializePackage(context, parcel) {
  return {
    ...parcel,
    recipients: parcel.recipients.map((recipient) => serializeUserSummary(context, recipient)),
    photoUrl: signPhotoUrl(context, parcel.photoId),
    thumbnailUrl: signThumbnailUrl(context, parcel.photoId),
  };
}

function listVisiblePackages(pool, user, { status, search, ...page }) {
  const criteria = { userId: user.id, search, page };
  if (hasStaffAccess(user)) {
    return status === 'waiting'
      ? packageQueries.listWaitingPackages(pool, criteria)
      : packageQueries.listCollectedPackages(pool, criteria);
  }
  return status === 'waiting'
    ? packageQueries.listWaitingPackagesByRecipient(pool, criteria)
    : packageQueries.listCollectedPackagesByRecipient(pool, criteria);
}

function countPackages({ pool, clock }, user) {
  const dayStart = getDayRange(clock.now(), user.timeZone).start;
  return hasStaffAccess(user)
    ? packageQueries.countDeskPackages(pool, dayStart)
    : packageQueries.countRecipientPackages(pool, { userId: user.id, dayStart });
}

/** Staff get the building's packages, and a resident gets their own. `counts` ignores the search. */
export async function listPackages(context, user, query) {
  const [packagePage, counts] = await Promise.all([
    listVisiblePackages(context.pool, user, query),
    countPackages(context, user),
  ]);
  return { ...mapPage(packagePage, (parcel) => serializePackage(context, parcel)), counts };
}

/** Returns the newest `limit` packages that wait for `user` as a recipient. */
export async function listWaitingPackages(context, user, limit) {
  const criteria = { userId: user.id, search: '', page: { limit } };
  const { items } = await packageQueries.listWaitingPackagesByRecipient(context.pool, criteria);
  return items.map((parcel) => serializePackage(context, parcel));
}

export function countWaitingPackages({ pool }) {
  return packageQueries.countWaitingPackages(pool);
}

export async function getPackage(context, user, packageId) {
  const parcel = await packageQueries.findPackageById(context.pool, packageId);
  assertPackageVisible(parcel, user);
  return serializePackage(context, parcel);
}

export async function lockPackage(transaction, user, packageId) {
  const parcel = await packageQueries.findPackageForUpdate(transaction, packageId);
  assertPackageVisible(parcel, user);
  return parcel;
}

/** The records stay. A photo goes because its shipping label names the recipient. */
export async function erasePackageData(transaction, userId) {
  await detachUploads(transaction, await packageQueries.clearRecipientDetails(transaction, userId));
}
