import {
  requestAssignmentSchema,
  requestCommentSchema,
  requestListQuerySchema,
  requestSchema,
  requestStatusSchema,
} from '@fanlight/contracts/requests';
import { requireStaff } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import * as requestListService from './requestListService.js';
import * as requestService from './requestService.js';
import * as requestWorkflowService from './requestWorkflowService.js';

export function registerRequestRoutes(router, context) {
  router.get('/requests', async (request, response) => {
    const query = parseInput(requestListQuerySchema, request.query);
    response.json(await requestListService.listRequests(context, request.user, query));
  });

  router.post('/requests', async (request, response) => {
    const input = parseInput(requestSchema, request.body);
    response.status(201).json(await requestService.createRequest(context, request.user, input));
  });

  router.get('/requests/assignees', requireStaff, async (_request, response) => {
    response.json(await requestWorkflowService.listAssignees(context));
  });

  router.get('/requests/:id', async (request, response) => {
    response.json(await requestService.getRequest(context, request.user, request.params.id));
  });

  router.post('/requests/:id/status', async (request, response) => {
    const input = parseInput(requestStatusSchema, request.body);
    response.json(
      await requestWorkflowService.changeRequestStatus(context, request.user, request.params.id, input),
    );
  });

  router.post('/requests/:id/assign', requireStaff, async (request, response) => {
    const input = parseInput(requestAssignmentSchema, request.body);
    response.json(
      await requestWorkflowService.assignRequest(context, request.user, request.params.id, input),
    );
  });

  router.post('/requests/:id/comments', async (request, response) => {
    const input = parseInput(requestCommentSchema, request.body);
    const comment = await requestService.createComment(context, request.user, request.params.id, input);
    response.status(201).json(comment);
  });
}
