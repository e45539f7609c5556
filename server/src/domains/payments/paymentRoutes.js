import { pageQuerySchema } from '@fanlight/contracts/pagination';
import { monthPageQuerySchema, monthQuerySchema } from '@fanlight/contracts/payments';
import { requireManager } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import * as chargeService from './chargeService.js';

export function registerPaymentRoutes(router, context) {
  router.get('/charges', async (request, response) => {
    const page = parseInput(pageQuerySchema, request.query);
    response.json(await chargeService.listOwnCharges(context, request.user, page));
  });

  router.get('/charges/building', requireManager, async (request, response) => {
    const query = parseInput(monthPageQuerySchema, request.query);
    response.json(await chargeService.listBuildingCharges(context, request.user, query));
  });

  router.get('/charges/export', requireManager, async (request, response) => {
    const query = parseInput(monthQuerySchema, request.query);
    response.json(await chargeService.exportBuildingCharges(context, request.user, query));
  });
}
