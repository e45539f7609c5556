import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, ValidationError } from '../../errors.js';
import { deleteTargetNotifications, notifyUsers } from '../notifications/notificationService.js';
import { resolveUnit } from '../units/unitService.js';
import { attachUploads, detachUploads } from '../uploads/uploadService.js';
import * as packageQueries from './packageQueries.js';
import { listRecipientIds, lockPackage, serializePackage } from './packageService.js';

const NO_COLLECTION = { collectorId: null, collectorName: null, releasedBy: null, collectedAt: null };

function buildNotification(parcel, content) {
  return { category: 'packages', targetType: 'package', targetId: parcel.id, ...content };
}

function notifyRecipients(context, transaction, parcel, content) {
  return notifyUsers(context, transaction, listRecipientIds(parcel), buildNotification(parcel, content));
}

async function notifyOfCollection(context, transaction, parcel) {
  const { carrier, collectorId, collectorName } = parcel;
  const title = 'Package collected';
  await notifyRecipients(context, transaction, parcel, {
    title,
    body: `${collectorName} collected your ${carrier} package.`,
    actorId: collectorId,
  });
  // A notification skips its actor, so the collector gets a receipt of their own.
  if (collectorId) {
    const receipt = buildNotification(parcel, { title, body: `You collected your ${carrier} package.` });
    await notifyUsers(context, transaction, [collectorId], receipt);
  }
}

async function lockWaitingPackage(transaction, user, packageId) {
  const parcel = await lockPackage(transaction, user, packageId);
  if (parcel.status === 'collected') {
    throw new ConflictError('package_collected', 'This package has already been collected.');
  }
  return parcel;
}

export function createPackage(context, user, input) {
  return runInTransaction(context.pool, async (transaction) => {
    const unit = await resolveUnit(transaction, input.unitId);
    await attachUploads(transaction, { ownerId: user.id, fieldName: 'photoId', uploadIds: [input.photoId] });
    const { id } = await packageQueries.insertPackage(transaction, {
      ...input,
      loggedBy: user.id,
      recipientIds: unit.residentIds,
      now: context.clock.now(),
    });
    const parcel = await packageQueries.findPackageById(transaction, id);
    await notifyRecipients(context, transaction, parcel, {
      title: 'You have a package',
      body: `Delivered by ${parcel.carrier}. Collect it at the front desk.`,
    });
    return serializePackage(context, parcel);
  });
}

export function recordCollection(context, user, packageId, { collectorId, collectorName }) {
  return runInTransaction(context.pool, async (transaction) => {
    const waitingParcel = await lockWaitingPackage(transaction, user, packageId);
    if (collectorId && !listRecipientIds(waitingParcel).includes(collectorId)) {
      throw new ValidationError({ collectorId: 'Choose one of the recipients, or enter a name.' });
    }
    await packageQueries.updateCollection(transaction, {
      packageId,
      collectorId,
      collectorName: collectorId ? null : collectorName,
      releasedBy: user.id,
      collectedAt: context.clock.now(),
    });
    const parcel = await packageQueries.findPackageById(transaction, packageId);
    await notifyOfCollection(context, transaction, parcel);
    return serializePackage(context, parcel);
  });
}

export function undoCollection(context, user, packageId) {
  return runInTransaction(context.pool, async (transaction) => {
    const parcel = await lockPackage(transaction, user, packageId);
    if (parcel.status === 'waiting') {
      return serializePackage(context, parcel);
    }
    await packageQueries.updateCollection(transaction, { packageId, ...NO_COLLECTION });
    await notifyRecipients(context, transaction, parcel, {
      title: 'Your package is still waiting',
      body: `The front desk marked your ${parcel.carrier} package as collected by mistake.`,
    });
    return serializePackage(context, await packageQueries.findPackageById(transaction, packageId));
  });
}

export function deletePackage(context, user, packageId) {
  return runInTransaction(context.pool, async (transaction) => {
    const parcel = await lockWaitingPackage(transaction, user, packageId);
    await packageQueries.deletePackage(transaction, packageId);
    await detachUploads(transaction, [parcel.photoId]);
    await deleteTargetNotifications(transaction, packageId);
    await notifyRecipients(context, transaction, parcel, {
      title: 'Package logged by mistake',
      body: `The front desk removed the ${parcel.carrier} package from your list.`,
      targetType: null,
      targetId: null,
    });
  });
}
