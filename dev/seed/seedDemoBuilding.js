import { getCalendarDate } from '@fanlight/contracts/buildingTime';
import { addCalendarDays, getZonedInstant } from '@fanlight/contracts/calendarDates';
import { createServer } from '@fanlight/server/src/createServer.js';
import { createPool } from '@fanlight/server/src/db/pool.js';
import { createLogger } from '@fanlight/server/src/logger.js';
import { createStandInPaymentGateway } from '../server/standInPaymentGateway.js';
import { createDemoClient } from './demoClient.js';
import { seedAmenities } from './seedAmenities.js';
import { seedConversations } from './seedConversations.js';
import { seedEvents } from './seedEvents.js';
import { seedInbox } from './seedInbox.js';
import { seedKeyCards } from './seedKeyCards.js';
import { seedListings } from './seedListings.js';
import { seedPackages } from './seedPackages.js';
import { DEMO_TIME_ZONE, seedPeople } from './seedPeople.js';
import { seedPolls } from './seedPolls.js';
import { seedPosts } from './seedPosts.js';
import { seedRequests } from './seedRequests.js';
import { seedUpdates } from './seedUpdates.js';
import { seedVendors } from './seedVendors.js';
import { seedVisitors } from './seedVisitors.js';

const SEED_STEPS = [
  seedKeyCards,
  seedVisitors,
  seedPackages,
  seedUpdates,
  seedRequests,
  seedAmenities,
  seedVendors,
  seedPosts,
  seedListings,
  seedConversations,
  seedEvents,
  seedPolls,
  seedInbox,
];

/**
 * Fills a migrated, empty database. Records are created through the API on a clock that the steps move,
 * so they obey every rule and cause the same notifications and history as real use.
 */
export async function seedDemoBuilding({ config, now }) {
  let currentTime = now;
  const logger = createLogger('warn');
  const pool = createPool(config.databaseUrl, logger);
  const server = createServer({
    config: { ...config, host: '127.0.0.1', port: 0 },
    pool,
    logger,
    clock: { now: () => currentTime },
    paymentGateway: createStandInPaymentGateway(),
  });

  const demo = {
    ...createDemoClient(server.context, `http://127.0.0.1:${await server.listen()}`),
    context: server.context,
    people: await seedPeople(pool, now),
    now,
    setClock(instant) {
      currentTime = instant;
    },
    /** Returns the instant of `time` (`HH:mm`) in the building, `dayOffset` days from today. */
    getLocalTime(dayOffset, time) {
      const date = addCalendarDays(getCalendarDate(now, DEMO_TIME_ZONE), dayOffset);
      return getZonedInstant(date, time, DEMO_TIME_ZONE);
    },
  };

  try {
    for (const runStep of SEED_STEPS) {
      demo.setClock(now);
      await runStep(demo);
    }
  } finally {
    await server.close();
    await pool.end();
  }
}
