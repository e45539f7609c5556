import {
  deskListQuerySchema,
  visitorListQuerySchema,
  visitorSchema,
  walkInSchema,
} from '@fanlight/contracts/visitors';
import { requireStaff } from '../../http/authentication.js';
import { parseInput, parsePartialInput } from '../../http/validation.js';
import * as visitorDeskService from './visitorDeskService.js';
import * as visitorService from './visitorService.js';

export function registerVisitorRoutes(router, context) {
  router.get('/visitors', async (request, response) => {
    const query = parseInput(visitorListQuerySchema, request.query);
    response.json(await visitorService.listVisitors(context, request.user, query));
  });

  router.post('/visitors', async (request, response) => {
    const input = parseInput(visitorSchema, request.body);
    response.status(201).json(await visitorService.createVisitor(context, request.user, input));
  });

  router.get('/visitors/desk', requireStaff, async (request, response) => {
    const query = parseInput(deskListQuerySchema, request.query);
    response.json(await visitorDeskService.listDeskVisitors(context, request.user, query));
  });

  router.post('/visitors/walk-ins', requireStaff, async (request, response) => {
    const input = parseInput(walkInSchema, request.body);
    response.status(201).json(await visitorDeskService.checkInWalkIn(context, request.user, input));
  });

  router.get('/visitors/:id', async (request, response) => {
    response.json(await visitorService.getVisitor(context, request.user, request.params.id));
  });

  router.patch('/visitors/:id', async (request, response) => {
    const changes = parsePartialInput(visitorSchema, request.body);
    response.json(await visitorService.updateVisitor(context, request.user, request.params.id, changes));
  });

  router.post('/visitors/:id/cancel', async (request, response) => {
    response.json(await visitorService.cancelVisitor(context, request.user, request.params.id));
  });

  router.post('/visitors/:id/check-in', requireStaff, async (request, response) => {
    response.json(await visitorDeskService.checkInVisitor(context, request.user, request.params.id));
  });

  router.post('/visitors/:id/undo-check-in', requireStaff, async (request, response) => {
    response.json(await visitorDeskService.undoCheckIn(context, request.user, request.params.id));
  });
}
