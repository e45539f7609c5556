import { MAX_ALERT_AGE_HOURS } from '@fanlight/contracts/notifications';
import { max, subHours } from 'date-fns';
import { UnauthenticatedError } from '../../errors.js';
import { generateToken, hashToken } from '../../secrets.js';
import { authenticateSession } from '../sessions/sessionService.js';
import * as inboxQueries from './inboxQueries.js';
import * as pushQueries from './pushQueries.js';

const MAX_ALERTS_PER_POLL = 20;

/** Replaces the device token of the user's session. The token stops working when that session ends. */
export async function issuePushToken({ pool }, user) {
  const token = generateToken();
  await pushQueries.upsertPushToken(pool, { sessionId: user.sessionId, tokenHash: hashToken(token) });
  return { token };
}

/** Returns the unread alerts created since the token's session began, latest first. */
export async function listPendingAlerts(context, pushToken) {
  const { pool, clock } = context;
  const session = await pushQueries.findSessionByPushToken(pool, hashToken(pushToken));
  if (!session) {
    throw new UnauthenticatedError();
  }
  const user = await authenticateSession(context, { userId: session.userId, sessionId: session.id });
  const since = max([session.createdAt, subHours(clock.now(), MAX_ALERT_AGE_HOURS)]);
  return {
    items: await inboxQueries.listUnreadAlerts(pool, { userId: user.id, since, limit: MAX_ALERTS_PER_POLL }),
  };
}
