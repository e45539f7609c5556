import { StackActions } from '@react-navigation/native';
import { notificationApi } from './notificationApi';
import { getNotificationTarget, isTargetRoute } from './notificationTargets';

/** After a failure the notification stays unread, which needs no message. */
export function markNotificationRead(notification) {
  return notificationApi.endpoints.markNotificationRead.initiate(notification.id, { track: false });
}

/** Shows the record of a tapped alert or inbox row, and marks the notification read. */
export function openNotification(notification) {
  return (dispatch, _getState, { rootNavigation }) => {
    if (!notification.readAt) {
      dispatch(markNotificationRead(notification));
    }
    const { routeName, section } = getNotificationTarget(notification);
    if (section) {
      // A nested navigator ignores a params object that it has already handled, so each tap passes a copy.
      rootNavigation.dispatch(StackActions.popTo('Tabs', { ...section, params: { ...section.params } }));
    } else if (!isTargetRoute(rootNavigation.getCurrentRoute(), notification)) {
      // `navigate` would reuse a screen of the same name, with its draft, for another record.
      rootNavigation.dispatch(StackActions.push(routeName, { id: notification.targetId }));
    }
  };
}
