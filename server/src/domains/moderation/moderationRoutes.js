import { reportSchema } from '@fanlight/contracts/moderation';
import { pageQuerySchema } from '@fanlight/contracts/pagination';
import { requireManager } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import * as moderationService from './moderationService.js';
import * as reportService from './reportService.js';

function registerDecisionRoutes(router, context, { path, targetType }) {
  const getTargetKey = (request) => ({ targetType, targetId: request.params.id });

  router.post(`${path}/:id/hide`, requireManager, async (request, response) => {
    response.json(await moderationService.hideTarget(context, request.user, getTargetKey(request)));
  });

  router.post(`${path}/:id/restore`, requireManager, async (request, response) => {
    response.json(await moderationService.restoreTarget(context, request.user, getTargetKey(request)));
  });

  router.post(`${path}/:id/remove`, requireManager, async (request, response) => {
    await moderationService.removeTarget(context, request.user, getTargetKey(request));
    response.status(204).end();
  });
}

export function registerModerationRoutes(router, context) {
  router.get('/reports', requireManager, async (request, response) => {
    const page = parseInput(pageQuerySchema, request.query);
    response.json(await moderationService.listReviewQueue(context, page));
  });

  router.post('/reports', async (request, response) => {
    const input = parseInput(reportSchema, request.body);
    const { report, isNew } = await reportService.createReport(context, request.user, input);
    response.status(isNew ? 201 : 200).json(report);
  });

  registerDecisionRoutes(router, context, { path: '/posts', targetType: 'post' });
  registerDecisionRoutes(router, context, { path: '/listings', targetType: 'listing' });
}
