import { getSuccessBody } from '../testServer.js';

/** Returns the builder of a request whose path names the record that `createRecord(callers)` resolves to. */
export function targetRecord(createRecord, request = {}) {
  return async (callers) => {
    const { id } = await createRecord(callers);
    return { ...request, id };
  };
}

export function postAs(user, url, body) {
  return getSuccessBody(user.client.post(url, body));
}
