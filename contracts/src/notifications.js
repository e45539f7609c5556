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
