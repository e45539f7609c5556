import { isManager } from '@fanlight/contracts/roles';
import { ID_TIEBREAK, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

// $1 is the viewer's id, and $2 is true for a manager. The list and the detail share this statement.
const SELECT_VISIBLE_LISTINGS = `
  SELECT listings.id, listings.seller_id, listings.title, listings.description,
         listings.price_cents, listings.condition, listings.photo_ids, listings.status, listings.hidden,
         listings.created_at, (SELECT summary FROM user_summaries WHERE id = listings.seller_id) AS seller
  FROM listings
  WHERE listings.status <> 'removed'
    AND (NOT listings.hidden OR listings.seller_id = $1 OR $2)
    AND (SELECT users.status FROM users WHERE users.id = listings.seller_id) = 'active'
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = listings.seller_id)`;

// One statement for each filter, so that each is planned with its own index.
const PREDICATES_BY_FILTER = {
  all: `listings.status = 'active'`,
  free: `listings.status = 'active' AND listings.price_cents = 0`,
  mine: 'listings.seller_id = $1',
};

/** A listing matches when its title or description holds every word of `search`. */
export function listVisibleListings(database, { viewer, filter, search, page }) {
  return queryPage(
    database,
    `${SELECT_VISIBLE_LISTINGS}
       AND ${PREDICATES_BY_FILTER[filter]}
       AND listings.search_text LIKE ALL (ARRAY(SELECT build_search_pattern(string_to_table($3, ' '))))
       AND (listings.created_at, listings.id) < ($4, $5)
     ORDER BY listings.created_at DESC, listings.id DESC
     LIMIT $6`,
    [viewer.id, isManager(viewer), search],
    { keyset: { createdAt: TIME_DESCENDING, id: ID_TIEBREAK }, page },
  );
}

export function findVisibleListing(database, { viewer, listingId }) {
  return queryRow(database, `${SELECT_VISIBLE_LISTINGS} AND listings.id = $3`, [
    viewer.id,
    isManager(viewer),
    listingId,
  ]);
}

export function findVisibleListingForUpdate(transaction, { viewer, listingId }) {
  return queryRow(transaction, `${SELECT_VISIBLE_LISTINGS} AND listings.id = $3 FOR UPDATE OF listings`, [
    viewer.id,
    isManager(viewer),
    listingId,
  ]);
}

export function listSellerListingsForUpdate(transaction, sellerId) {
  return queryRows(
    transaction,
    `SELECT id, photo_ids FROM listings WHERE seller_id = $1 AND status <> 'removed' FOR UPDATE`,
    [sellerId],
  );
}

export function insertListing(database, { now, ...listing }) {
  return queryRow(
    database,
    `INSERT INTO listings (seller_id, title, description, price_cents, condition, photo_ids, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING id`,
    [
      listing.sellerId,
      listing.title,
      listing.description,
      listing.priceCents,
      listing.condition,
      listing.photoIds,
      now,
    ],
  );
}

export function updateListingDetails(database, listing) {
  return executeStatement(
    database,
    `UPDATE listings
     SET title = $2, description = $3, price_cents = $4, condition = $5, photo_ids = $6
     WHERE id = $1`,
    [listing.id, listing.title, listing.description, listing.priceCents, listing.condition, listing.photoIds],
  );
}

export function updateListingStatus(database, { listingId, status }) {
  return executeStatement(database, 'UPDATE listings SET status = $2 WHERE id = $1', [listingId, status]);
}

/** Keeps the title and price, which the listing's conversations still show. */
export function markListingRemoved(database, listingId) {
  return executeStatement(
    database,
    `UPDATE listings SET status = 'removed', description = '', photo_ids = '{}' WHERE id = $1`,
    [listingId],
  );
}

export function updateSellerListingTitles(database, { sellerId, title }) {
  return executeStatement(database, 'UPDATE listings SET title = $2 WHERE seller_id = $1', [sellerId, title]);
}
