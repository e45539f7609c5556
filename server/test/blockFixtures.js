import { getSuccessBody } from './testServer.js';

export function createBlock(blocker, blockedUser) {
  return getSuccessBody(blocker.client.put(`/blocks/${blockedUser.id}`));
}
