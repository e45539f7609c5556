import { colors, tones } from '../../styles/tokens';

export const CONDITION_LABELS = { new: 'New', like_new: 'Like new', used: 'Used' };

const PILLS_BY_STATUS = {
  sold: { label: 'Sold', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'neutral' },
};
const UNDER_REVIEW_PILL = { label: 'Under review', tone: 'warning' };

export function getPriceColor({ status, priceCents }) {
  if (status === 'sold') {
    return colors.secondaryText;
  }
  return priceCents === 0 ? tones.success.text : colors.primary;
}

/** Returns StatusPill props, or null for a listing that is on sale. */
export function getListingStatusPill({ status, hidden }) {
  return PILLS_BY_STATUS[status] ?? (hidden ? UNDER_REVIEW_PILL : null);
}
