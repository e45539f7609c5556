import { requireManager } from '../../http/authentication.js';
import * as moveOutService from './moveOutService.js';

export function registerMoveOutRoutes(router, context) {
  router.get('/users/:id/move-out', requireManager, async (request, response) => {
    response.json(await moveOutService.previewMoveOut(context, request.params.id));
  });

  router.post('/users/:id/move-out', requireManager, async (request, response) => {
    response.json(await moveOutService.moveOutUser(context, request.user, request.params.id));
  });
}
