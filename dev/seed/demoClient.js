import { signAccessToken } from '@fanlight/server/src/domains/sessions/accessTokens.js';
import { startSession } from '@fanlight/server/src/domains/sessions/sessionService.js';
import sharp from 'sharp';
import { getDemoEmail } from './demoPeople.js';

/** Calls the API of a server in this process as any demo person, with no password hashing. */
export function createDemoClient(context, serverUrl) {
  async function getAccessToken(personKey) {
    const { rows } = await context.pool.query(
      `SELECT users.id AS "userId", sessions.id AS "sessionId"
       FROM users
       LEFT JOIN sessions ON user_id = users.id AND revoked_at IS NULL AND expires_at > $2
       WHERE email = $1`,
      [getDemoEmail(personKey), context.clock.now()],
    );
    const [claims] = rows;
    if (claims.sessionId) {
      return signAccessToken(context, claims);
    }
    return (await startSession(context, context.pool, claims.userId)).accessToken;
  }

  /** `route` is a method and a path, such as `POST /visitors`. Resolves to the body, and throws on a refusal. */
  async function requestAs(personKey, route, body) {
    const [method, path] = route.split(' ');
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${await getAccessToken(personKey)}`,
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) {
      throw new Error(`${route} as ${personKey} returned ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? null : response.json();
  }

  /** Renders `dev/seed/illustrations/<name>.svg`, uploads it and resolves to the upload id. */
  async function uploadIllustration(personKey, name) {
    const image = await sharp(`${import.meta.dirname}/illustrations/${name}.svg`)
      .resize({ width: 1200 })
      .png()
      .toBuffer();
    const formData = new FormData();
    formData.append('file', new Blob([image]), `${name}.png`);
    return (await requestAs(personKey, 'POST /uploads', formData)).id;
  }

  return { requestAs, uploadIllustration };
}
