import { pageQuerySchema } from '@fanlight/contracts/pagination';
import { updateSchema } from '@fanlight/contracts/updates';
import { requireManager } from '../../http/authentication.js';
import { parseInput, parsePartialInput } from '../../http/validation.js';
import * as updateService from './updateService.js';

export function registerUpdateRoutes(router, context) {
  router.get('/updates', async (request, response) => {
    const page = parseInput(pageQuerySchema, request.query);
    response.json(await updateService.listUpdates(context, request.user, page));
  });

  router.post('/updates', requireManager, async (request, response) => {
    const input = parseInput(updateSchema, request.body);
    response.status(201).json(await updateService.createUpdate(context, request.user, input));
  });

  router.get('/updates/:id', async (request, response) => {
    response.json(await updateService.getUpdate(context, request.user, request.params.id));
  });

  router.patch('/updates/:id', requireManager, async (request, response) => {
    const changes = parsePartialInput(updateSchema, request.body);
    response.json(await updateService.editUpdate(context, request.user, request.params.id, changes));
  });

  router.delete('/updates/:id', requireManager, async (request, response) => {
    await updateService.deleteUpdate(context, request.params.id);
    response.status(204).end();
  });

  router.post('/updates/:id/unpin', requireManager, async (request, response) => {
    response.json(await updateService.unpinUpdate(context, request.user, request.params.id));
  });

  router.post('/updates/:id/read', async (request, response) => {
    response.json(await updateService.markUpdateRead(context, request.user, request.params.id));
  });
}
