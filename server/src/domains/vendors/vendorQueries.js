import { ID_TIEBREAK, queryPage, TEXT_ASCENDING } from '../../db/pagination.js';
import { queryRow, queryRows } from '../../db/query.js';

const VENDOR_COLUMNS = 'id, name, category, description, deal_text, promo_code, contact_url, active';

export function listVendors(database, { includeInactive, category, page }) {
  return queryPage(
    database,
    `SELECT ${VENDOR_COLUMNS}
     FROM vendors
     WHERE (active OR $1)
       AND ($2::text IS NULL OR lower(category) = lower($2))
       AND (category, name, id) > ($3, $4, $5)
     ORDER BY category, name, id
     LIMIT $6`,
    [includeInactive, category],
    { keyset: { category: TEXT_ASCENDING, name: TEXT_ASCENDING, id: ID_TIEBREAK }, page },
  );
}

export async function listCategories(database, { includeInactive }) {
  const rows = await queryRows(
    database,
    'SELECT DISTINCT category FROM vendors WHERE active OR $1 ORDER BY category',
    [includeInactive],
  );
  return rows.map((row) => row.category);
}

/** Returns `category` as the other vendors capitalize it, so that it is listed once. */
export async function resolveCategory(database, { id = null, category }) {
  const otherVendor = await queryRow(
    database,
    'SELECT category FROM vendors WHERE lower(category) = lower($2) AND id IS DISTINCT FROM $1 LIMIT 1',
    [id, category],
  );
  return otherVendor?.category ?? category;
}

export function findVendorById(database, vendorId) {
  return queryRow(database, `SELECT ${VENDOR_COLUMNS} FROM vendors WHERE id = $1`, [vendorId]);
}

export function findVendorForUpdate(transaction, vendorId) {
  return queryRow(transaction, `SELECT ${VENDOR_COLUMNS} FROM vendors WHERE id = $1 FOR UPDATE`, [vendorId]);
}

export function insertVendor(database, vendor) {
  const { name, category, description, dealText, promoCode, contactUrl, active } = vendor;
  return queryRow(
    database,
    `INSERT INTO vendors (name, category, description, deal_text, promo_code, contact_url, active)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING ${VENDOR_COLUMNS}`,
    [name, category, description, dealText, promoCode, contactUrl, active],
  );
}

export function updateVendor(database, vendor) {
  const { id, name, category, description, dealText, promoCode, contactUrl, active } = vendor;
  return queryRow(
    database,
    `UPDATE vendors
     SET name = $2, category = $3, description = $4, deal_text = $5, promo_code = $6, contact_url = $7, active = $8
     WHERE id = $1
     RETURNING ${VENDOR_COLUMNS}`,
    [id, name, category, description, dealText, promoCode, contactUrl, active],
  );
}

/** Returns the deleted vendor, or null when there is none. */
export function deleteVendor(database, vendorId) {
  return queryRow(database, `DELETE FROM vendors WHERE id = $1 RETURNING ${VENDOR_COLUMNS}`, [vendorId]);
}
