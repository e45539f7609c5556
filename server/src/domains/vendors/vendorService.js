import { isManager } from '@fanlight/contracts/roles';
import { runInTransaction } from '../../db/transaction.js';
import { NotFoundError } from '../../errors.js';
import * as vendorQueries from './vendorQueries.js';

function assertVendorVisible(vendor, user) {
  if (!vendor || (!vendor.active && !isManager(user))) {
    throw new NotFoundError('This vendor is no longer listed.');
  }
}

export async function listVendors({ pool }, user, { category, ...page }) {
  const includeInactive = isManager(user);
  const [vendorPage, categories] = await Promise.all([
    vendorQueries.listVendors(pool, { includeInactive, category, page }),
    vendorQueries.listCategories(pool, { includeInactive }),
  ]);
  return { ...vendorPage, categories };
}

export async function getVendor({ pool }, user, vendorId) {
  const vendor = await vendorQueries.findVendorById(pool, vendorId);
  assertVendorVisible(vendor, user);
  return vendor;
}

export async function createVendor({ pool }, input) {
  const category = await vendorQueries.resolveCategory(pool, input);
  return vendorQueries.insertVendor(pool, { ...input, category });
}

export function updateVendor({ pool }, manager, vendorId, changes) {
  return runInTransaction(pool, async (transaction) => {
    const vendor = await vendorQueries.findVendorForUpdate(transaction, vendorId);
    assertVendorVisible(vendor, manager);
    const updatedVendor = { ...vendor, ...changes };
    const category = await vendorQueries.resolveCategory(transaction, updatedVendor);
    return vendorQueries.updateVendor(transaction, { ...updatedVendor, category });
  });
}

export async function deleteVendor({ pool }, manager, vendorId) {
  assertVendorVisible(await vendorQueries.deleteVendor(pool, vendorId), manager);
}
