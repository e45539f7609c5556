import { MAX_ALERT_AGE_HOURS } from '@fanlight/contracts/notifications';
import { beforeEach, describe, expect, it } from 'vitest';
import { suspendUser } from '../../../test/accountFixtures.js';
import { muteCategory, sendNotification } from '../../../test/notificationFixtures.js';
import { advanceClock, createApiClient, getSuccessBody, setUpTestServer } from '../../../test/testServer.js';
import { createResident, signInAs } from '../../../test/userFixtures.js';

setUpTestServer();

let resident;
let deviceClient;

async function createDeviceClient(user) {
  const { token } = await getSuccessBody(user.client.post('/push/token'));
  return createApiClient(token);
}

async function pollAlerts(client = deviceClient) {
  return (await getSuccessBody(client.get('/push/notifications'))).items;
}

beforeEach(async () => {
  resident = await createResident();
  deviceClient = await createDeviceClient(resident);
});

describe('GET /push/notifications', () => {
  it('returns the alerts of its own user only', async () => {
    await sendNotification(resident, { title: 'Own' });
    await sendNotification(await createResident(), { title: 'Other' });

    expect(await pollAlerts()).toMatchObject([{ title: 'Own' }]);
  });

  it('omits a muted notification', async () => {
    await muteCategory(resident, 'packages');
    await sendNotification(resident, { category: 'packages' });

    expect(await pollAlerts()).toEqual([]);
  });

  it('omits a read notification', async () => {
    await sendNotification(resident);
    await resident.client.post('/notifications/read-all');

    expect(await pollAlerts()).toEqual([]);
  });

  it('omits a notification from before the session', async () => {
    await sendNotification(resident);
    advanceClock({ minutes: 1 });
    const laterDeviceClient = await createDeviceClient(await signInAs(resident));

    expect(await pollAlerts(laterDeviceClient)).toEqual([]);
  });

  it('omits a notification older than MAX_ALERT_AGE_HOURS', async () => {
    await sendNotification(resident);
    advanceClock({ hours: MAX_ALERT_AGE_HOURS, minutes: 1 });

    expect(await pollAlerts()).toEqual([]);
  });

  it('returns 401 for an access token', async () => {
    expect((await resident.client.get('/push/notifications')).status).toBe(401);
  });
});

describe('a device token', () => {
  it.each(['/me', '/keycard', '/notifications'])('is refused by GET %s', async (path) => {
    expect((await deviceClient.get(path)).status).toBe(401);
  });

  it('stops working when its session issues another', async () => {
    await createDeviceClient(resident);

    expect((await deviceClient.get('/push/notifications')).status).toBe(401);
  });

  it('stops working at sign-out', async () => {
    await resident.client.post('/auth/logout', { refreshToken: resident.refreshToken });

    expect((await deviceClient.get('/push/notifications')).status).toBe(401);
  });

  it('stops working at suspension', async () => {
    await suspendUser(resident);

    expect((await deviceClient.get('/push/notifications')).status).toBe(403);
  });
});
