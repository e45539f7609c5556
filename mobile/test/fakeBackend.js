import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { URL } from 'node:url';
import { Server } from 'socket.io';

const openServers = [];

class ErrorResponse {
  constructor(status, error) {
    this.status = status;
    this.error = error;
  }
}

/** A route's response for a refusal. `error` is `{ code, message, fields? }`. */
export function buildErrorResponse(status, error) {
  return new ErrorResponse(status, error);
}

/** A route that never responds. */
export function stallResponse() {
  return new Promise(() => {});
}

export function buildPage(items, extraFields = {}) {
  return { items, nextCursor: null, ...extraFields };
}

const NOT_FOUND = buildErrorResponse(404, { code: 'not_found', message: 'This is no longer available.' });

async function readRequest(incomingMessage) {
  const url = new URL(incomingMessage.url, 'http://localhost');
  const text = await readText(incomingMessage);
  return {
    route: `${incomingMessage.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: incomingMessage.headers['content-type'] === 'application/json' ? JSON.parse(text) : text,
    token: incomingMessage.headers.authorization?.replace('Bearer ', ''),
  };
}

/**
 * Starts an in-memory HTTP and Socket.IO server that lasts for one test.
 * `initialRoutes` maps `METHOD /path` to a response, or to a function of `{ query, body, token }` that returns one.
 */
export async function startFakeBackend(initialRoutes = {}) {
  const routes = { ...initialRoutes };
  const requests = [];

  async function handleRequest(request, response) {
    requests.push(request);
    const route = routes[request.route] ?? NOT_FOUND;
    const result = typeof route === 'function' ? await route(request) : route;
    const isError = result instanceof ErrorResponse;
    response.writeHead(isError ? result.status : 200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(isError ? { error: result.error } : result));
  }

  const httpServer = createServer((incomingMessage, response) =>
    readRequest(incomingMessage).then(
      (request) => handleRequest(request, response),
      () => response.destroy(),
    ),
  );
  const io = new Server(httpServer);
  openServers.push({ io, httpServer });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  async function waitForSocket() {
    const [socket] =
      io.sockets.sockets.size > 0 ? io.sockets.sockets.values() : await once(io.sockets, 'connection');
    return socket;
  }

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    io,
    waitForSocket,
    setRoute(route, response) {
      routes[route] = response;
    },
    /** Returns the requests received for `route`, or all of them. */
    listRequests: (route) => requests.filter((request) => !route || request.route === route),
    /** Emits to the app once its socket has connected. */
    async emitEvent(eventName, payload) {
      (await waitForSocket()).emit(eventName, payload);
    },
  };
}

export function closeFakeBackends() {
  return Promise.all(
    openServers.splice(0).map(({ io, httpServer }) => {
      httpServer.closeAllConnections();
      return io.close();
    }),
  );
}
