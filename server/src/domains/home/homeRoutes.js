import { getHome } from './homeService.js';

export function registerHomeRoutes(router, context) {
  router.get('/home', async (request, response) => {
    response.json(await getHome(context, request.user));
  });
}
