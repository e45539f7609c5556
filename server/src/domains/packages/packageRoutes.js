import { packageCollectionSchema, packageListQuerySchema, packageSchema } from '@fanlight/contracts/packages';
import { requireStaff } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import * as packageDeskService from './packageDeskService.js';
import * as packageService from './packageService.js';

export function registerPackageRoutes(router, context) {
  router.get('/packages', async (request, response) => {
    const query = parseInput(packageListQuerySchema, request.query);
    response.json(await packageService.listPackages(context, request.user, query));
  });

  router.post('/packages', requireStaff, async (request, response) => {
    const input = parseInput(packageSchema, request.body);
    response.status(201).json(await packageDeskService.createPackage(context, request.user, input));
  });

  router.get('/packages/:id', async (request, response) => {
    response.json(await packageService.getPackage(context, request.user, request.params.id));
  });

  router.delete('/packages/:id', requireStaff, async (request, response) => {
    await packageDeskService.deletePackage(context, request.user, request.params.id);
    response.status(204).end();
  });

  router.post('/packages/:id/collect', requireStaff, async (request, response) => {
    const input = parseInput(packageCollectionSchema, request.body);
    response.json(await packageDeskService.recordCollection(context, request.user, request.params.id, input));
  });

  router.post('/packages/:id/undo-collection', requireStaff, async (request, response) => {
    response.json(await packageDeskService.undoCollection(context, request.user, request.params.id));
  });
}
