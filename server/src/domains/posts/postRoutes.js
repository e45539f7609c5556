import { pageQuerySchema } from '@fanlight/contracts/pagination';
import { postCommentSchema, postSchema } from '@fanlight/contracts/posts';
import { parseInput } from '../../http/validation.js';
import * as postCommentService from './postCommentService.js';
import * as postService from './postService.js';

export function registerPostRoutes(router, context) {
  router.get('/posts', async (request, response) => {
    const page = parseInput(pageQuerySchema, request.query);
    response.json(await postService.listPosts(context, request.user, page));
  });

  router.post('/posts', async (request, response) => {
    const input = parseInput(postSchema, request.body);
    response.status(201).json(await postService.createPost(context, request.user, input));
  });

  router.get('/posts/:id', async (request, response) => {
    response.json(await postService.getPost(context, request.user, request.params.id));
  });

  router.delete('/posts/:id', async (request, response) => {
    await postService.deleteOwnPost(context, request.user, request.params.id);
    response.status(204).end();
  });

  router.put('/posts/:id/like', async (request, response) => {
    response.json(await postService.likePost(context, request.user, request.params.id));
  });

  router.delete('/posts/:id/like', async (request, response) => {
    await postService.unlikePost(context, request.user, request.params.id);
    response.status(204).end();
  });

  router.get('/posts/:id/comments', async (request, response) => {
    const page = parseInput(pageQuerySchema, request.query);
    response.json(await postCommentService.listComments(context, request.user, request.params.id, page));
  });

  router.post('/posts/:id/comments', async (request, response) => {
    const input = parseInput(postCommentSchema, request.body);
    const comment = await postCommentService.createComment(context, request.user, request.params.id, input);
    response.status(201).json(comment);
  });

  router.delete('/comments/:id', async (request, response) => {
    await postCommentService.deleteComment(context, request.user, request.params.id);
    response.status(204).end();
  });
}
