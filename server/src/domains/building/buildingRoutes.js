import { buildingSchema, optionListQuerySchema } from '@fanlight/contracts/building';
import { requireManager } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import * as buildingService from './buildingService.js';
import { listCurrencies, listTimeZones } from './settingOptions.js';

export function registerPublicBuildingRoutes(router, context) {
  router.get('/auth/building', async (_request, response) => {
    response.json(await buildingService.getPublicBuilding(context));
  });
}

export function registerBuildingRoutes(router, context) {
  router.get('/building', async (_request, response) => {
    response.json(await buildingService.getBuilding(context));
  });

  router.put('/building', requireManager, async (request, response) => {
    response.json(await buildingService.updateBuilding(context, parseInput(buildingSchema, request.body)));
  });

  router.get('/building/time-zones', requireManager, (request, response) => {
    response.json(listTimeZones(parseInput(optionListQuerySchema, request.query)));
  });

  router.get('/building/currencies', requireManager, (request, response) => {
    response.json(listCurrencies(parseInput(optionListQuerySchema, request.query)));
  });

  router.delete('/building/setup-checklist', requireManager, async (_request, response) => {
    await buildingService.dismissSetupChecklist(context);
    response.status(204).end();
  });
}
