import { parsePayload } from '@fanlight/contracts/keycards';
import { mapPage } from '../../db/pagination.js';
import { hashToken } from '../../secrets.js';
import { serializeUserSummaryWithUnit } from '../profiles/userSummary.js';
import { decideAccess } from './accessDecision.js';
import * as accessQueries from './accessQueries.js';
import { InvalidReaderTokenError } from './readerService.js';

export async function verifyReaderScan({ pool, clock }, readerToken, payloadText) {
  const now = clock.now();
  const payload = parsePayload(payloadText);
  const readerWithCard = await accessQueries.findReaderWithCard(pool, {
    tokenHash: hashToken(readerToken),
    cardId: payload?.cardId,
  });
  if (!readerWithCard) {
    throw new InvalidReaderTokenError();
  }
  const { readerId, ...card } = readerWithCard;
  const { granted, reason, holderId } = decideAccess(payload, card.userId ? card : null, now);
  await accessQueries.insertAccessEvent(pool, { readerId, holderId, reason, now });
  return { granted, reason };
}

export async function verifyStaffScan(context, user, payloadText) {
  const now = context.clock.now();
  const payload = parsePayload(payloadText);
  const card = payload && (await accessQueries.findCardWithHolder(context.pool, payload.cardId));
  const { granted, reason, holderId } = decideAccess(payload, card, now);
  await accessQueries.insertAccessEvent(context.pool, { scannedBy: user.id, holderId, reason, now });
  const holder = holderId ? serializeUserSummaryWithUnit(context, card.holder, card.unitLabel) : null;
  return { granted, reason, holder };
}

export async function listAccessEvents(context, { result, search, ...page }) {
  const eventPage = search
    ? await accessQueries.searchAccessEvents(context.pool, { result, search, page })
    : await accessQueries.listAccessEvents(context.pool, { result, page });
  return mapPage(eventPage, ({ holder, unitLabel, ...event }) => ({
    ...event,
    holder: serializeUserSummaryWithUnit(context, holder, unitLabel),
  }));
}
