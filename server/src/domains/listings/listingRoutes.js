import { listingListQuerySchema, listingSchema } from '@fanlight/contracts/listings';
import { parseInput, parsePartialInput } from '../../http/validation.js';
import * as listingService from './listingService.js';

export function registerListingRoutes(router, context) {
  router.get('/listings', async (request, response) => {
    const query = parseInput(listingListQuerySchema, request.query);
    response.json(await listingService.listListings(context, request.user, query));
  });

  router.post('/listings', async (request, response) => {
    const input = parseInput(listingSchema, request.body);
    response.status(201).json(await listingService.createListing(context, request.user, input));
  });

  router.get('/listings/:id', async (request, response) => {
    response.json(await listingService.getListing(context, request.user, request.params.id));
  });

  router.patch('/listings/:id', async (request, response) => {
    const changes = parsePartialInput(listingSchema, request.body);
    response.json(await listingService.updateListing(context, request.user, request.params.id, changes));
  });

  router.delete('/listings/:id', async (request, response) => {
    await listingService.deleteOwnListing(context, request.user, request.params.id);
    response.status(204).end();
  });

  router.post('/listings/:id/mark-sold', async (request, response) => {
    response.json(await listingService.setListingStatus(context, request.user, request.params.id, 'sold'));
  });

  router.post('/listings/:id/relist', async (request, response) => {
    response.json(await listingService.setListingStatus(context, request.user, request.params.id, 'active'));
  });
}
