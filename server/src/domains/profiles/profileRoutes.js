import * as profileService from './profileService.js';

export function registerProfileRoutes(router, context) {
  router.get('/me', async (request, response) => {
    response.json(await profileService.getProfile(context, context.pool, request.user.id));
  });
}
