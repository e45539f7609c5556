import { describe, expect, it } from 'vitest';
import {
  buildNotificationContent,
  muteCategory,
  sendNotification,
} from '../../../test/notificationFixtures.js';
import { connectSocket, flushSocketEvents, recordEvents } from '../../../test/socketFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { advanceClock, getContext, runQueuedJobs, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident } from '../../../test/userFixtures.js';
import { runInTransaction } from '../../db/transaction.js';
import { enqueueJob } from '../../jobs/jobQueries.js';
import { notifyBuilding, notifyRoles } from './notificationService.js';

setUpTestServer();

/** Resolves to the `notification:new` payloads that `user` receives because of `action`. */
async function collectEvents(user, action) {
  const socket = await connectSocket(user);
  const events = recordEvents(socket, 'notification:new');
  await action();
  await flushSocketEvents(socket);
  return events;
}

function sendBuildingNotification(overrides) {
  return runInTransaction(getContext().pool, (transaction) =>
    notifyBuilding(getContext(), transaction, buildNotificationContent(overrides)),
  );
}

async function rollBackNotification() {
  const transactionResult = runInTransaction(getContext().pool, async (transaction) => {
    await notifyBuilding(getContext(), transaction, buildNotificationContent());
    throw new Error('simulated failure');
  });
  await expect(transactionResult).rejects.toThrow('simulated failure');
}

const ALERT_CASES = [
  { mutedCategory: 'messages', urgent: false, shouldAlert: true },
  { mutedCategory: 'packages', urgent: false, shouldAlert: false },
  { mutedCategory: 'packages', urgent: true, shouldAlert: true },
];

describe('notifyUsers', () => {
  it('emits the record that the inbox lists', async () => {
    const resident = await createResident();

    const events = await collectEvents(resident, () => sendNotification(resident));

    const [listedNotification] = (await resident.client.get('/notifications')).body.items;
    expect(events).toEqual([listedNotification]);
  });

  it('emits nothing to another user', async () => {
    const resident = await createResident();

    const events = await collectEvents(await createResident(), () => sendNotification(resident));

    expect(events).toEqual([]);
  });

  it.each(ALERT_CASES)(
    'sets shouldAlert to $shouldAlert for packages with $mutedCategory muted, urgent $urgent',
    async ({ mutedCategory, urgent, shouldAlert }) => {
      const resident = await createResident();
      await muteCategory(resident, mutedCategory);

      const events = await collectEvents(resident, () => sendNotification(resident, { urgent }));

      expect(events).toMatchObject([{ shouldAlert }]);
    },
  );

  it.each(['pending', 'suspended'])('stores nothing for a %s user', async (status) => {
    const resident = await createResident({ status });

    await sendNotification(resident);

    expect(await listNotifications(resident)).toEqual([]);
  });

  it('truncates a long body between code points', async () => {
    const resident = await createResident();

    await sendNotification(resident, { body: '📦'.repeat(200) });

    expect(await listNotifications(resident)).toMatchObject([{ body: `${'📦'.repeat(160)}…` }]);
  });
});

describe('notifyRoles', () => {
  it.each([
    [1, 'a listed role', createManager],
    [0, 'another role', createResident],
  ])('stores %i notifications for %s', async (expectedCount, _description, createUser) => {
    const user = await createUser();

    await runInTransaction(getContext().pool, (transaction) =>
      notifyRoles(getContext(), transaction, ['manager'], buildNotificationContent()),
    );

    expect(await listNotifications(user)).toHaveLength(expectedCount);
  });
});

describe('notifyBuilding', () => {
  it.each(ALERT_CASES)(
    'sets shouldAlert to $shouldAlert for packages with $mutedCategory muted, urgent $urgent',
    async ({ mutedCategory, urgent, shouldAlert }) => {
      const resident = await createResident();
      await muteCategory(resident, mutedCategory);

      const events = await collectEvents(resident, () => sendBuildingNotification({ urgent }));

      expect(events).toMatchObject([{ shouldAlert }]);
    },
  );

  it('emits nothing to the actor', async () => {
    const manager = await createManager();
    await createResident();

    const events = await collectEvents(manager, () => sendBuildingNotification({ actorId: manager.id }));

    expect(events).toEqual([]);
  });

  it('emits nothing when the transaction rolls back', async () => {
    const events = await collectEvents(await createResident(), rollBackNotification);

    expect(events).toEqual([]);
  });

  it('stores nothing when the transaction rolls back', async () => {
    const resident = await createResident();

    await rollBackNotification();

    expect(await listNotifications(resident)).toEqual([]);
  });
});

describe('prune_notifications', () => {
  it('deletes notifications older than 90 days', async () => {
    const resident = await createResident();
    await sendNotification(resident, { title: '91 days old' });
    advanceClock({ days: 2 });
    await sendNotification(resident, { title: '89 days old' });
    advanceClock({ days: 89 });

    await enqueueJob(getContext().pool, 'prune_notifications', {});
    await runQueuedJobs();

    expect(await listNotifications(resident)).toMatchObject([{ title: '89 days old' }]);
  });
});
