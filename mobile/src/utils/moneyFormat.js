import { formatMoney } from '@fanlight/contracts/money';

/** `$40`, or `Free` for 0 cents. */
export function formatCost(cents, currency) {
  return cents === 0 ? 'Free' : formatMoney(cents, currency);
}
