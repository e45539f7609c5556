// The amenity routes that read or cancel bookings (slots, closing, archiving) are in the bookings domain.
import { amenityListQuerySchema, amenitySchema } from '@fanlight/contracts/amenities';
import { requireManager } from '../../http/authentication.js';
import { parseInput, parsePartialInput } from '../../http/validation.js';
import * as amenityService from './amenityService.js';

export function registerAmenityRoutes(router, context) {
  router.get('/amenities', async (request, response) => {
    const query = parseInput(amenityListQuerySchema, request.query);
    response.json(await amenityService.listAmenities(context, request.user, query));
  });

  router.post('/amenities', requireManager, async (request, response) => {
    const input = parseInput(amenitySchema, request.body);
    response.status(201).json(await amenityService.createAmenity(context, request.user, input));
  });

  router.get('/amenities/:id', async (request, response) => {
    response.json(await amenityService.getAmenity(context, request.user, request.params.id));
  });

  router.patch('/amenities/:id', requireManager, async (request, response) => {
    const changes = parsePartialInput(amenitySchema, request.body);
    response.json(await amenityService.updateAmenity(context, request.user, request.params.id, changes));
  });

  router.post('/amenities/:id/restore', requireManager, async (request, response) => {
    response.json(await amenityService.restoreAmenity(context, request.user, request.params.id));
  });

  router.delete('/amenity-closures/:id', requireManager, async (request, response) => {
    await amenityService.deleteClosure(context, request.params.id);
    response.status(204).end();
  });
}
