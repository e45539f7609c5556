import { profileSchema } from '@fanlight/contracts/profiles';
import { parsePartialInput } from '../../http/validation.js';
import * as profileService from './profileService.js';

export function registerProfileRoutes(router, context) {
  router.get('/me', async (request, response) => {
    response.json(await profileService.getOwnProfile(context, request.user.id));
  });

  router.patch('/me', async (request, response) => {
    const changes = parsePartialInput(profileSchema, request.body);
    response.json(await profileService.updateOwnProfile(context, request.user, changes));
  });
}
