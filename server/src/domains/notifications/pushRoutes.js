import { getBearerToken } from '../../http/authentication.js';
import * as pushService from './pushService.js';

/** Takes a device token as its bearer token, because a background task must not rotate the refresh token. */
export function registerPushPollRoutes(router, context) {
  router.get('/push/notifications', async (request, response) => {
    response.json(await pushService.listPendingAlerts(context, getBearerToken(request)));
  });
}

export function registerPushTokenRoutes(router, context) {
  router.post('/push/token', async (request, response) => {
    response.status(201).json(await pushService.issuePushToken(context, request.user));
  });
}
