import { keyCardListQuerySchema, reissueSchema } from '@fanlight/contracts/keycards';
import { requireManager } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import * as credentialService from './credentialService.js';
import * as keyCardService from './keyCardService.js';

export function registerKeyCardRoutes(router, context) {
  router.get('/keycard', async (request, response) => {
    response.json(await credentialService.refreshCredential(context, request.user));
  });

  router.get('/keycards', requireManager, async (request, response) => {
    const query = parseInput(keyCardListQuerySchema, request.query);
    response.json(await keyCardService.listKeyCards(context, query));
  });

  router.post('/keycards', requireManager, async (request, response) => {
    const { userId } = parseInput(reissueSchema, request.body);
    response.status(201).json(await keyCardService.reissueKeyCard(context, request.user, userId));
  });

  router.post('/keycards/:id/revoke', requireManager, async (request, response) => {
    response.json(await keyCardService.revokeKeyCard(context, request.user, request.params.id));
  });
}
