// By a notification's `targetType`: the screen that shows the record, and the cached data that it makes stale.
const NOTIFICATION_TARGETS = {
  approvals: { routeName: 'Approvals', cacheTags: ['User'] },
  booking: { routeName: 'Booking', cacheTags: ['Booking', 'Slot', 'Charge'] },
  conversation: { routeName: 'Thread', cacheTags: ['Conversation'] },
  event: { routeName: 'Event', cacheTags: ['Event'] },
  keycard: { routeName: 'KeyCard', cacheTags: ['KeyCard'] },
  listing: { routeName: 'Listing', cacheTags: ['Listing'] },
  package: { routeName: 'Package', cacheTags: ['Package'] },
  poll: { section: { screen: 'Community', params: { screen: 'Polls' } }, cacheTags: ['Poll'] },
  post: { routeName: 'Post', cacheTags: ['Post', 'Comment'] },
  reports: { routeName: 'Reports', cacheTags: ['Report'] },
  request: { routeName: 'Request', cacheTags: ['Request'] },
  update: { routeName: 'Update', cacheTags: ['Update'] },
  visitor: { routeName: 'VisitorPass', cacheTags: ['Visitor'] },
};

const NO_TARGET = { routeName: 'Inbox', cacheTags: [] };

/** A notification with no record, or with a type from a newer server, leads to the inbox. */
export function getNotificationTarget(notification) {
  return NOTIFICATION_TARGETS[notification.targetType] ?? NO_TARGET;
}

export function isTargetRoute(route, notification) {
  return (
    route.name === getNotificationTarget(notification).routeName &&
    (!route.params?.id || route.params.id === notification.targetId)
  );
}
