import { eventListQuerySchema, eventSchema } from '@fanlight/contracts/events';
import { pageQuerySchema } from '@fanlight/contracts/pagination';
import { requireManager } from '../../http/authentication.js';
import { parseInput, parsePartialInput } from '../../http/validation.js';
import * as eventService from './eventService.js';
import * as rsvpService from './rsvpService.js';

export function registerEventRoutes(router, context) {
  router.get('/events', async (request, response) => {
    const query = parseInput(eventListQuerySchema, request.query);
    response.json(await eventService.listEvents(context, request.user, query));
  });

  router.post('/events', requireManager, async (request, response) => {
    const input = parseInput(eventSchema, request.body);
    response.status(201).json(await eventService.createEvent(context, request.user, input));
  });

  router.get('/events/:id', async (request, response) => {
    response.json(await eventService.getEvent(context, request.user, request.params.id));
  });

  router.patch('/events/:id', requireManager, async (request, response) => {
    const changes = parsePartialInput(eventSchema, request.body);
    response.json(await eventService.updateEvent(context, request.user, request.params.id, changes));
  });

  router.post('/events/:id/cancel', requireManager, async (request, response) => {
    response.json(await eventService.cancelEvent(context, request.user, request.params.id));
  });

  router.put('/events/:id/rsvp', async (request, response) => {
    response.json(await rsvpService.createRsvp(context, request.user, request.params.id));
  });

  router.delete('/events/:id/rsvp', async (request, response) => {
    await rsvpService.withdrawRsvp(context, request.user, request.params.id);
    response.status(204).end();
  });

  router.get('/events/:id/attendees', requireManager, async (request, response) => {
    const page = parseInput(pageQuerySchema, request.query);
    response.json(await rsvpService.listAttendees(context, request.user, request.params.id, page));
  });
}
