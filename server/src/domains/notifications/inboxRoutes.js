import { pageQuerySchema } from '@fanlight/contracts/pagination';
import { parseInput } from '../../http/validation.js';
import * as inboxService from './inboxService.js';

export function registerInboxRoutes(router, context) {
  router.get('/notifications', async (request, response) => {
    const page = parseInput(pageQuerySchema, request.query);
    response.json(await inboxService.listNotifications(context, request.user, page));
  });

  router.post('/notifications/read-all', async (request, response) => {
    await inboxService.markInboxRead(context, request.user);
    response.status(204).end();
  });

  router.post('/notifications/:id/read', async (request, response) => {
    response.json(await inboxService.markNotificationRead(context, request.user, request.params.id));
  });
}
