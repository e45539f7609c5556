// No text here names a reporter or quotes the content.
import { notifyRoles, notifyUsers } from '../notifications/notificationService.js';

export function notifyManagersOfReport(context, transaction, { targetType, hidden, reportCount }) {
  return notifyRoles(context, transaction, ['manager'], {
    category: 'management',
    title: hidden
      ? `A ${targetType} was hidden after ${reportCount} reports`
      : `A ${targetType} was reported`,
    body: hidden ? 'It stays hidden until you review it.' : 'It is still visible. Please take a look.',
    targetType: 'reports',
  });
}

export function notifyAuthorOfHiding(context, transaction, { targetType, id, authorId }) {
  return notifyUsers(context, transaction, [authorId], {
    category: 'community',
    title: `Your ${targetType} is under review`,
    body: 'Neighbors cannot see it until management has taken a look.',
    targetType,
    targetId: id,
  });
}

export function notifyAuthorOfRestoration(context, transaction, { targetType, id, authorId }) {
  return notifyUsers(context, transaction, [authorId], {
    category: 'community',
    title: `Your ${targetType} is visible again`,
    body: 'Management reviewed it and put it back.',
    targetType,
    targetId: id,
  });
}

export function notifyAuthorOfRemoval(context, transaction, { targetType, authorId }) {
  return notifyUsers(context, transaction, [authorId], {
    category: 'community',
    title: `Your ${targetType} was removed`,
    body: 'Management reviewed it and took it down. Contact them if you have questions.',
  });
}
