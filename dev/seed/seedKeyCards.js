import { formatPayload, getWindowIndex } from '@fanlight/contracts/keycards';
import { issueKeyCard, revokeUserKeyCard } from '@fanlight/server/src/domains/keycards/keyCardService.js';
import { verifyReaderScan } from '@fanlight/server/src/domains/readers/accessService.js';
import { subDays, subMinutes } from 'date-fns';
import { computePayloadHmac } from '../doorReader/payloadHmac.js';
import { DEMO_PEOPLE } from './demoPeople.js';

const OLDEST_CARD_AGE_DAYS = 200;
const CARD_ISSUE_INTERVAL_DAYS = 9;
const READER_NAMES = ['Front door', 'Garage', 'Gym', 'Bike room'];

// Oldest first. Theo and Zoë have not opened the app for a day, so their cards are listed as expired.
const SCANS = [
  { holder: 'theo', reader: 'Garage', ageMinutes: 3010 },
  { holder: 'zoe', reader: 'Front door', ageMinutes: 1735 },
  { holder: 'maya', reader: 'Gym', ageMinutes: 1262 },
  { holder: 'omar', reader: 'Front door', ageMinutes: 1171 },
  { holder: 'marco', reader: 'Garage', ageMinutes: 1048 },
  { holder: 'grace', reader: 'Front door', ageMinutes: 506 },
  { holder: 'luis', reader: 'Garage', ageMinutes: 449 },
  { holder: 'dana', reader: 'Front door', ageMinutes: 393 },
  { holder: 'ruth', reader: 'Front door', ageMinutes: 258 },
  { holder: 'elena', reader: 'Gym', ageMinutes: 187 },
  { holder: 'amara', reader: 'Front door', ageMinutes: 132 },
  { holder: 'kenji', reader: 'Garage', ageMinutes: 75, codeAgeMinutes: 20 },
  { holder: 'kenji', reader: 'Garage', ageMinutes: 74 },
  { holder: 'priya', reader: 'Front door', ageMinutes: 51 },
  { holder: 'sam', reader: 'Gym', ageMinutes: 33 },
  { holder: 'maya', reader: 'Front door', ageMinutes: 12 },
];

/** The demo people are inserted without an approval, which is what issues a card. */
async function issueDemoCards({ context, people, now, setClock }) {
  const approvedPeople = Object.entries(DEMO_PEOPLE).filter(([, person]) => person.status !== 'pending');
  for (const [index, [personKey, person]] of approvedPeople.entries()) {
    setClock(subDays(now, OLDEST_CARD_AGE_DAYS - index * CARD_ISSUE_INTERVAL_DAYS));
    await issueKeyCard(context, context.pool, people[personKey].id);
    if (person.status === 'suspended') {
      setClock(subDays(now, 12));
      await revokeUserKeyCard(context, context.pool, people[personKey].id);
    }
  }
}

async function enrollDemoReaders({ now, requestAs, setClock }) {
  const tokensByName = {};
  for (const [index, name] of READER_NAMES.entries()) {
    setClock(subDays(now, 30 - index * 9));
    tokensByName[name] = (await requestAs('dana', 'POST /readers', { name })).token;
  }
  return tokensByName;
}

export async function seedKeyCards(demo) {
  const { context, now, requestAs, setClock } = demo;
  await issueDemoCards(demo);
  const tokensByName = await enrollDemoReaders(demo);

  for (const { holder, reader, ageMinutes, codeAgeMinutes = 0 } of SCANS) {
    setClock(subMinutes(now, ageMinutes + codeAgeMinutes));
    const credential = await requestAs(holder, 'GET /keycard');
    const windowIndex = getWindowIndex(context.clock.now());
    const hmac = computePayloadHmac(credential, windowIndex);
    setClock(subMinutes(now, ageMinutes));
    await verifyReaderScan(
      context,
      tokensByName[reader],
      formatPayload({ ...credential, windowIndex, hmac }),
    );
  }
}
