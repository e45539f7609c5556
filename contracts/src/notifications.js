/** Categories whose alerts a user can mute. The category `account` always alerts. */
export const MUTABLE_NOTIFICATION_CATEGORIES = [
  'updates',
  'visitors',
  'packages',
  'requests',
  'bookings',
  'messages',
  'community',
  'management',
];

/** The background poll returns no older notification, so the phone can forget that it showed one. */
export const MAX_ALERT_AGE_HOURS = 72;
