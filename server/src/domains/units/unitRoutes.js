import {
  MAX_IMPORT_MEGABYTES,
  unitImportQuerySchema,
  unitLayoutSchema,
  unitListQuerySchema,
  unitSchema,
} from '@fanlight/contracts/units';
import { requireManager, requireStaff } from '../../http/authentication.js';
import { acceptFile } from '../../http/fileUpload.js';
import { parseInput, parsePartialInput } from '../../http/validation.js';
import * as unitImportService from './unitImportService.js';
import * as unitService from './unitService.js';

const acceptCsvFile = acceptFile({ maxMegabytes: MAX_IMPORT_MEGABYTES });

export function registerUnitRoutes(router, context) {
  router.get('/units', requireStaff, async (request, response) => {
    response.json(await unitService.listUnits(context, parseInput(unitListQuerySchema, request.query)));
  });

  router.post('/units', requireManager, async (request, response) => {
    response.status(201).json(await unitService.createUnit(context, parseInput(unitSchema, request.body)));
  });

  router.post('/units/generate', requireManager, async (request, response) => {
    const layout = parseInput(unitLayoutSchema, request.body);
    response.status(201).json(await unitService.generateUnits(context, layout));
  });

  router.post('/units/import', requireManager, acceptCsvFile, async (request, response) => {
    const { dryRun } = parseInput(unitImportQuerySchema, request.query);
    if (dryRun) {
      response.json(await unitImportService.previewUnitImport(context, request.file.buffer));
    } else {
      response.status(201).json(await unitImportService.importUnits(context, request.file.buffer));
    }
  });

  router.patch('/units/:id', requireManager, async (request, response) => {
    const changes = parsePartialInput(unitSchema, request.body);
    response.json(await unitService.updateUnit(context, request.params.id, changes));
  });

  router.delete('/units/:id', requireManager, async (request, response) => {
    await unitService.deleteUnit(context, request.params.id);
    response.status(204).end();
  });
}
