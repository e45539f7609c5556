import { vendorListQuerySchema, vendorSchema } from '@fanlight/contracts/vendors';
import { requireManager } from '../../http/authentication.js';
import { parseInput, parsePartialInput } from '../../http/validation.js';
import * as vendorService from './vendorService.js';

export function registerVendorRoutes(router, context) {
  router.get('/vendors', async (request, response) => {
    const query = parseInput(vendorListQuerySchema, request.query);
    response.json(await vendorService.listVendors(context, request.user, query));
  });

  router.post('/vendors', requireManager, async (request, response) => {
    const input = parseInput(vendorSchema, request.body);
    response.status(201).json(await vendorService.createVendor(context, input));
  });

  router.get('/vendors/:id', async (request, response) => {
    response.json(await vendorService.getVendor(context, request.user, request.params.id));
  });

  router.patch('/vendors/:id', requireManager, async (request, response) => {
    const changes = parsePartialInput(vendorSchema, request.body);
    response.json(await vendorService.updateVendor(context, request.user, request.params.id, changes));
  });

  router.delete('/vendors/:id', requireManager, async (request, response) => {
    await vendorService.deleteVendor(context, request.user, request.params.id);
    response.status(204).end();
  });
}
