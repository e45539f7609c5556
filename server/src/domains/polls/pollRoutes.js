import { pageQuerySchema } from '@fanlight/contracts/pagination';
import { pollSchema, voteSchema } from '@fanlight/contracts/polls';
import { requireManager } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import * as pollService from './pollService.js';

export function registerPollRoutes(router, context) {
  router.get('/polls', async (request, response) => {
    const page = parseInput(pageQuerySchema, request.query);
    response.json(await pollService.listPolls(context, request.user, page));
  });

  router.post('/polls', requireManager, async (request, response) => {
    const input = parseInput(pollSchema, request.body);
    response.status(201).json(await pollService.createPoll(context, request.user, input));
  });

  router.get('/polls/:id', async (request, response) => {
    response.json(await pollService.getPoll(context, request.user, request.params.id));
  });

  router.delete('/polls/:id', requireManager, async (request, response) => {
    await pollService.deletePoll(context, request.params.id);
    response.status(204).end();
  });

  router.post('/polls/:id/votes', async (request, response) => {
    const input = parseInput(voteSchema, request.body);
    response.status(201).json(await pollService.castVote(context, request.user, request.params.id, input));
  });

  router.post('/polls/:id/close', requireManager, async (request, response) => {
    response.json(await pollService.closePoll(context, request.user, request.params.id));
  });
}
