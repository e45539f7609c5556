import { verificationSchema } from '@fanlight/contracts/keycards';
import { pageQuerySchema } from '@fanlight/contracts/pagination';
import { accessEventListQuerySchema, readerSchema } from '@fanlight/contracts/readers';
import { requireManager, requireStaff } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import * as accessService from './accessService.js';
import * as readerService from './readerService.js';

export function registerReaderRoutes(router, context) {
  router.get('/readers', requireManager, async (request, response) => {
    response.json(await readerService.listReaders(context, parseInput(pageQuerySchema, request.query)));
  });

  router.post('/readers', requireManager, async (request, response) => {
    const input = parseInput(readerSchema, request.body);
    response.status(201).json(await readerService.enrollReader(context, request.user, input));
  });

  router.post('/readers/:id/revoke', requireManager, async (request, response) => {
    response.json(await readerService.revokeReader(context, request.user, request.params.id));
  });

  router.post('/keycards/verify', requireStaff, async (request, response) => {
    const { payload } = parseInput(verificationSchema, request.body);
    response.json(await accessService.verifyStaffScan(context, request.user, payload));
  });

  router.get('/access-events', requireManager, async (request, response) => {
    const query = parseInput(accessEventListQuerySchema, request.query);
    response.json(await accessService.listAccessEvents(context, query));
  });
}
