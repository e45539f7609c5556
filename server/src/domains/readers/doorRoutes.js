import { verificationSchema } from '@fanlight/contracts/keycards';
import { getBearerToken } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import * as accessService from './accessService.js';
import * as readerService from './readerService.js';

/** The routes that a door reader calls, with its own token as the bearer token. */
export function registerDoorRoutes(router, context) {
  router.post('/readers/verify', async (request, response) => {
    const readerToken = getBearerToken(request);
    const { payload } = parseInput(verificationSchema, request.body);
    response.json(await accessService.verifyReaderScan(context, readerToken, payload));
  });

  router.get('/readers/sync', async (request, response) => {
    response.json(await readerService.syncReader(context, getBearerToken(request)));
  });
}
