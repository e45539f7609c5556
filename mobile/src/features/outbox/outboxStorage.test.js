import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { launchOutbox } from '../../../test/outboxFixtures';
import { RESIDENT, STAFF } from '../../../test/userFixtures';
import { setHasNetwork } from '../../api/connectivitySlice';
import { announceFailure } from '../../components/toasts';
import { getOutboxStorageKey } from './outboxStorage';

jest.mock('../../components/toasts');

const PHOTO_URI = 'file:///cache/photo.jpg';

async function listStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

async function launchWithPendingRequest() {
  const outbox = await launchOutbox({ hasNetwork: false });
  return { outbox, id: await outbox.enqueueRequest([PHOTO_URI]) };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('persistence', () => {
  it('does not show an item that could not be stored', async () => {
    const outbox = await launchOutbox({ hasNetwork: false });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await expect(outbox.enqueueMessage()).rejects.toThrow('disk full');

    expect(outbox.listItems()).toEqual([]);
  });

  it('keeps every item of concurrent enqueues in call order', async () => {
    const outbox = await launchOutbox({ hasNetwork: false });

    const ids = await Promise.all([outbox.enqueueRequest([PHOTO_URI]), outbox.enqueueMessage()]);

    expect(outbox.listItems().map((item) => item.id)).toEqual(ids);
  });

  it('sends a pending item after a restart', async () => {
    const { id } = await launchWithPendingRequest();

    const restartedOutbox = await launchOutbox();

    expect(restartedOutbox.listAttemptedIds()).toEqual([id]);
  });

  it('does not send an acknowledged item after a restart', async () => {
    const outbox = await launchOutbox();
    await outbox.enqueueMessage();

    const restartedOutbox = await launchOutbox();

    expect(restartedOutbox.listAttemptedIds()).toEqual([]);
  });

  it('keeps the stored items when the read at launch fails', async () => {
    await launchWithPendingRequest();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
    captureException.mockReturnValueOnce('event-id');
    const restartedOutbox = await launchOutbox({ hasNetwork: false });

    await restartedOutbox.enqueueMessage();

    expect(restartedOutbox.listItems()).toMatchObject([{ type: 'request' }, { type: 'message' }]);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"items":[{"id'],
  ['a malformed item', '{"version":1,"items":[null]}'],
  ['a newer version', '{"version":2,"items":[]}'],
])('a stored row with %s', (_description, storedText) => {
  beforeEach(async () => {
    await AsyncStorage.setItem(getOutboxStorageKey(RESIDENT.id), storedText);
    captureException.mockReturnValueOnce('event-id');
  });

  it('is still stored after a new item is enqueued', async () => {
    await launchWithPendingRequest();

    expect(await listStoredValues()).toContain(storedText);
  });

  it('is reported to the user once', async () => {
    await launchOutbox();
    await launchOutbox();

    expect(announceFailure).toHaveBeenCalledTimes(1);
  });

  it('is deleted on sign-out', async () => {
    const outbox = await launchOutbox();

    await outbox.endSession('signedOut');

    expect(await listStoredValues()).toEqual([]);
  });
});

describe('queued photos', () => {
  it('are copied to the document directory', async () => {
    const { outbox } = await launchWithPendingRequest();

    expect([...outbox.files.documents.values()]).toEqual([PHOTO_URI]);
  });

  it('are found after the document directory has moved', async () => {
    const { outbox } = await launchWithPendingRequest();
    outbox.files.documentDirectory = 'file:///updated';

    const restartedOutbox = await launchOutbox({ files: outbox.files, hasNetwork: false });

    expect(restartedOutbox.listItems()).toMatchObject([
      { photoUris: [expect.stringContaining('file:///updated/')] },
    ]);
  });

  it('are omitted when their files no longer exist', async () => {
    const { outbox } = await launchWithPendingRequest();
    outbox.files.documents.clear();

    const restartedOutbox = await launchOutbox({ files: outbox.files, hasNetwork: false });

    expect(restartedOutbox.listItems()).toMatchObject([{ photoUris: [] }]);
  });

  it('are deleted once the request is acknowledged', async () => {
    const outbox = await launchOutbox();

    await outbox.enqueueRequest([PHOTO_URI]);

    expect(outbox.files.documents.size).toBe(0);
  });

  it('remain while the request is failed', async () => {
    const outbox = await launchOutbox({ sender: jest.fn().mockRejectedValue({ status: 422 }) });

    await outbox.enqueueRequest([PHOTO_URI]);

    expect(outbox.files.documents.size).toBe(1);
  });
});

describe('clearOutbox', () => {
  it.each(['signedOut', 'suspended', 'deleted'])(
    'deletes the stored items for endReason %s',
    async (endReason) => {
      const { outbox } = await launchWithPendingRequest();

      await outbox.endSession(endReason);

      expect(await listStoredValues()).toEqual([]);
    },
  );

  it('deletes the queued photos on sign-out', async () => {
    const { outbox } = await launchWithPendingRequest();

    await outbox.endSession('signedOut');

    expect(outbox.files.documents.size).toBe(0);
  });

  it('keeps the items of an expired session for the same user', async () => {
    const { outbox, id } = await launchWithPendingRequest();
    await outbox.endSession('expired');

    await outbox.startSession(RESIDENT);

    expect(outbox.listItems()).toMatchObject([{ id, photoUris: [expect.any(String)] }]);
  });

  it('does not show the items of an expired session to another user', async () => {
    const { outbox } = await launchWithPendingRequest();
    await outbox.endSession('expired');

    await outbox.startSession(STAFF);

    expect(outbox.listItems()).toEqual([]);
  });

  it('does not send the items of an expired session as another user', async () => {
    const { outbox } = await launchWithPendingRequest();
    await outbox.endSession('expired');
    await outbox.dispatchAction(setHasNetwork(true));

    await outbox.startSession(STAFF);

    expect(outbox.listAttemptedIds()).toEqual([]);
  });
});
