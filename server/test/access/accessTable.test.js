import { describe, expect, it } from 'vitest';
import { createApiRouter } from '../../src/http/createHttpApp.js';
import { SOCKET_HANDLERS } from '../../src/realtime/socketHandlerRegistry.js';
import { getContext, setUpTestServer } from '../testServer.js';
import { ACCESS_RULES } from './accessTable.js';
import { createCallers, sendRequest } from './callers.js';
import { createValidRequest } from './validRequests.js';

setUpTestServer();

function listRegisteredEndpoints() {
  const routes = createApiRouter(getContext()).stack.flatMap((layer) => layer.route ?? []);
  return [
    ...routes.flatMap(({ methods, path }) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    ),
    ...Object.keys(SOCKET_HANDLERS).map((eventName) => `SOCKET ${eventName}`),
  ];
}

describe('the access table', () => {
  it('lists exactly the registered routes and socket handlers', () => {
    const listedEndpoints = new Set(ACCESS_RULES.map(({ method, path }) => `${method} ${path}`));

    expect([...listedEndpoints].sort()).toEqual(listRegisteredEndpoints().sort());
  });

  it.each(ACCESS_RULES)('holds for $name', async (rule) => {
    const callers = await createCallers();
    const statusesByCaller = {};

    for (const [callerName, caller] of Object.entries(callers)) {
      const response = await sendRequest(caller, rule, await createValidRequest(rule, callers, caller));
      statusesByCaller[callerName] = response.status;
    }

    expect(statusesByCaller).toEqual(rule.statusesByCaller);
  });
});
