import * as homeService from './homeService.js';

export function registerHomeRoutes(router, context) {
  router.get('/home', async (request, response) => {
    response.json(await homeService.getHome(context, request.user));
  });
}
