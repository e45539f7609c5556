import { formatMoney } from '@fanlight/contracts/money';

export const CONDITION_LABELS = { new: 'New', like_new: 'Like new', used: 'Used' };

const PILLS_BY_STATUS = {
  sold: { label: 'Sold', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'neutral' },
};
const UNDER_REVIEW_PILL = { label: 'Under review', tone: 'warning' };

export function formatListingPrice(priceCents, currency) {
  return priceCents === 0 ? 'Free' : formatMoney(priceCents, currency);
}

/** Returns StatusPill props, or null for a listing that is on sale. */
export function getListingStatusPill({ status, hidden }) {
  return PILLS_BY_STATUS[status] ?? (hidden ? UNDER_REVIEW_PILL : null);
}
