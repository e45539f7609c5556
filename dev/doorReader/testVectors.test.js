import { readFile } from 'node:fs/promises';
import { buildPayloadApdu, buildSelectApdu } from '@fanlight/contracts/doorApdus';
import { parsePayload } from '@fanlight/contracts/keycards';
import { deriveHourKeys } from '@fanlight/server/src/domains/keycards/keyDerivation.js';
import { decideAccess } from '@fanlight/server/src/domains/readers/accessDecision.js';
import { describe, expect, it } from 'vitest';
import { verifyWithSyncedCards } from './verifiers.js';

const documentText = await readFile(new URL('../../docs/door-readers.md', import.meta.url), 'utf8');
const vectors = JSON.parse(/```json\n([^`]+)```/.exec(documentText)[1]);
const { card, scans } = vectors;
const storedCard = {
  credentialSeed: Buffer.from(vectors.seedHex, 'hex'),
  expiresAt: new Date(card.expiresAt),
};

describe('test vectors of docs/door-readers.md', () => {
  it('lists the hour keys that the server derives', () => {
    const { firstHourIndex, hourKeys } = card;

    expect(deriveHourKeys(storedCard, new Date(scans[0].time))).toEqual({ firstHourIndex, hourKeys });
  });

  it.each(scans)('matches the server for $case', ({ payload, time, decision }) => {
    expect(decideAccess(parsePayload(payload), storedCard, new Date(time))).toEqual(decision);
  });

  it.each(scans)('matches the simulator for $case', ({ payload, time, decision }) => {
    expect(verifyWithSyncedCards(payload, new Map([[card.cardId, card]]), new Date(time))).toEqual(decision);
  });

  it('lists the select APDU that the phone sends', () => {
    expect(Buffer.from(buildSelectApdu()).toString('hex')).toBe(vectors.selectApduHex);
  });

  it('lists the payload APDU that the phone sends', () => {
    expect(Buffer.from(buildPayloadApdu(scans[0].payload)).toString('hex')).toBe(vectors.firstPayloadApduHex);
  });
});
