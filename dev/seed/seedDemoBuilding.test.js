import { getZonedInstant } from '@fanlight/contracts/calendarDates';
import { getContext, setUpTestServer } from '@fanlight/server/test/testServer.js';
import { describe, expect, it } from 'vitest';
import { seedDemoBuilding } from './seedDemoBuilding.js';
import { DEMO_TIME_ZONE } from './seedPeople.js';

const SEED_TIMEOUT_MS = 120_000;

setUpTestServer();

async function getLatestNotificationTime() {
  const { rows } = await getContext().pool.query('SELECT max(created_at) AS created_at FROM notifications');
  return rows[0].created_at.getTime();
}

// The seed goes through the API, so it rejects when any of its records breaks a rule at that time of day.
describe('seedDemoBuilding', { timeout: SEED_TIMEOUT_MS }, () => {
  it.each([
    ['just after midnight', '2027-01-08', '00:10'],
    ['before the amenities open', '2027-01-08', '05:30'],
    ['just before midnight at the end of a month', '2027-01-31', '23:50'],
    ['just after daylight saving starts', '2027-03-14', '03:10'],
    ['in the hour that repeats when daylight saving ends', '2027-11-07', '01:30'],
  ])('creates a history that ends by now when run %s', async (_description, date, time) => {
    const now = getZonedInstant(date, time, DEMO_TIME_ZONE);

    await seedDemoBuilding({ config: getContext().config, now });

    expect(await getLatestNotificationTime()).toBeLessThanOrEqual(now.getTime());
  });
});
