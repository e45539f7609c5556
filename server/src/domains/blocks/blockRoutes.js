import { pageQuerySchema } from '@fanlight/contracts/pagination';
import { parseInput } from '../../http/validation.js';
import * as blockService from './blockService.js';

export function registerBlockRoutes(router, context) {
  router.get('/blocks', async (request, response) => {
    const page = parseInput(pageQuerySchema, request.query);
    response.json(await blockService.listBlocks(context, request.user, page));
  });

  router.put('/blocks/:userId', async (request, response) => {
    response.json(await blockService.createBlock(context, request.user, request.params.userId));
  });

  router.delete('/blocks/:userId', async (request, response) => {
    await blockService.deleteBlock(context, request.user, request.params.userId);
    response.status(204).end();
  });
}
