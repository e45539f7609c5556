export const VISITOR_STATUS_PILLS = {
  expected: { label: 'Expected', tone: 'info' },
  checked_in: { label: 'Checked in', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export const VISITOR_TYPE_LABELS = { guest: 'Guest', delivery: 'Delivery' };

/** `482916` becomes `482 916`. */
export function formatPassCode(passCode) {
  return `${passCode.slice(0, 3)} ${passCode.slice(3)}`;
}
