import { SetupError } from '@fanlight/server/src/config.js';

const REQUEST_TIMEOUT_MS = 5000;

export class UnauthorizedError extends SetupError {}

/** Sends a POST when `body` is given, and a GET otherwise. Resolves to the response body. */
export async function sendApiRequest({ serverUrl, token }, path, body) {
  const response = await fetch(`${serverUrl}${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((error) => {
    throw new SetupError(`Cannot reach the API at ${serverUrl}: ${error.cause?.code ?? error.message}`);
  });
  if (response.status === 401) {
    throw new UnauthorizedError(`${path} returned 401: pass the token of an enrolled reader as --token`);
  }
  if (!response.ok) {
    throw new SetupError(`${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}
