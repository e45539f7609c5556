import { unitListQuerySchema } from '@fanlight/contracts/units';
import { requireStaff } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import * as unitService from './unitService.js';

export function registerUnitRoutes(router, context) {
  router.get('/units', requireStaff, async (request, response) => {
    response.json(await unitService.listUnits(context, parseInput(unitListQuerySchema, request.query)));
  });
}
