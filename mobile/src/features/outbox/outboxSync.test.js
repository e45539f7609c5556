import { captureException } from '@sentry/react-native';
import { flushPromises, launchOutbox } from '../../../test/outboxFixtures';
import { RESIDENT } from '../../../test/userFixtures';
import { NO_CONNECTION_ERROR, TIMEOUT_ERROR } from '../../api/apiError';
import { setHasNetwork } from '../../api/connectivitySlice';
import { deleteOutboxItem, retryOutboxItem } from './outboxThunks';

const CONFLICT_ERROR = { status: 409, code: 'listing_sold', message: 'This item was sold.' };
const SERVER_ERROR = { status: 503, code: 'service_unavailable', message: 'Please try again.' };

beforeEach(() => {
  jest.useFakeTimers();
});

describe('sending', () => {
  it('sends an item when it is enqueued', async () => {
    const outbox = await launchOutbox();

    const id = await outbox.enqueueMessage();

    expect(outbox.listAttemptedIds()).toEqual([id]);
  });

  it('removes an acknowledged item', async () => {
    const outbox = await launchOutbox();

    await outbox.enqueueMessage();

    expect(outbox.listItems()).toEqual([]);
  });

  it('keeps an item pending without a network', async () => {
    const outbox = await launchOutbox({ hasNetwork: false });

    await outbox.enqueueMessage();

    expect(outbox.listItems()).toMatchObject([{ state: 'pending' }]);
  });

  it('sends in order when the network returns', async () => {
    const outbox = await launchOutbox({ hasNetwork: false });
    const ids = [await outbox.enqueueMessage(), await outbox.enqueueRequest(), await outbox.enqueueMessage()];

    await outbox.dispatchAction(setHasNetwork(true));
    outbox.services.syncListeners.notifyListeners();
    await flushPromises();

    expect(outbox.listAttemptedIds()).toEqual(ids);
  });

  it('starts no attempt while another is in flight', async () => {
    const outbox = await launchOutbox({ sender: jest.fn(() => new Promise(() => {})) });
    const firstId = await outbox.enqueueMessage();

    await outbox.enqueueMessage();
    outbox.services.syncListeners.notifyListeners();

    expect(outbox.listAttemptedIds()).toEqual([firstId]);
  });
});

describe('a transient failure', () => {
  it.each([SERVER_ERROR, TIMEOUT_ERROR, NO_CONNECTION_ERROR])(
    'keeps the item pending after $code',
    async (error) => {
      const outbox = await launchOutbox({ sender: jest.fn().mockRejectedValue(error) });

      await outbox.enqueueMessage();

      expect(outbox.listItems()).toMatchObject([{ state: 'pending', errorMessage: null }]);
    },
  );

  it('lets no later item overtake', async () => {
    const outbox = await launchOutbox({ sender: jest.fn().mockRejectedValue(SERVER_ERROR) });
    await outbox.enqueueMessage();

    const secondId = await outbox.enqueueMessage();

    expect(outbox.listAttemptedIds()).not.toContain(secondId);
  });

  it('retries with the same id', async () => {
    const outbox = await launchOutbox({ sender: jest.fn().mockRejectedValueOnce(TIMEOUT_ERROR) });
    const id = await outbox.enqueueMessage();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(outbox.listAttemptedIds()).toEqual([id, id]);
  });

  it('doubles the retry delay up to 60 s', async () => {
    const startTime = Date.now();
    const attemptSeconds = [];
    const outbox = await launchOutbox({
      async sender() {
        attemptSeconds.push((Date.now() - startTime) / 1000);
        throw SERVER_ERROR;
      },
    });
    await outbox.enqueueMessage();

    await jest.advanceTimersByTimeAsync(200_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  it('retries at once on synchronization', async () => {
    const outbox = await launchOutbox({ sender: jest.fn().mockRejectedValue(SERVER_ERROR) });
    await outbox.enqueueMessage();

    outbox.services.syncListeners.notifyListeners();

    expect(outbox.sender).toHaveBeenCalledTimes(2);
  });

  it('stops retrying when the session ends', async () => {
    const outbox = await launchOutbox({ sender: jest.fn().mockRejectedValue(SERVER_ERROR) });
    await outbox.enqueueMessage();

    await outbox.endSession('expired');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(outbox.sender).toHaveBeenCalledTimes(1);
  });
});

describe('a refusal', () => {
  async function launchWithFailedItem(error = CONFLICT_ERROR) {
    const outbox = await launchOutbox({ sender: jest.fn().mockRejectedValueOnce(error) });
    return { outbox, failedId: await outbox.enqueueMessage() };
  }

  it('marks the item failed with the reason', async () => {
    const { outbox } = await launchWithFailedItem();

    expect(outbox.listItems()).toMatchObject([{ state: 'failed', errorMessage: CONFLICT_ERROR.message }]);
  });

  it('does not block later items', async () => {
    const { outbox, failedId } = await launchWithFailedItem();

    const laterId = await outbox.enqueueMessage();

    expect(outbox.listAttemptedIds()).toEqual([failedId, laterId]);
  });

  it('sends the item again on retryOutboxItem', async () => {
    const { outbox, failedId } = await launchWithFailedItem();

    await outbox.dispatchAction(retryOutboxItem(failedId));

    expect(outbox.listAttemptedIds()).toEqual([failedId, failedId]);
  });

  it('removes the item on deleteOutboxItem', async () => {
    const { outbox, failedId } = await launchWithFailedItem();

    await outbox.dispatchAction(deleteOutboxItem(failedId));

    expect(outbox.listItems()).toEqual([]);
  });

  it('marks the item failed when the sender has a programming error', async () => {
    captureException.mockReturnValueOnce('event-id');

    const { outbox } = await launchWithFailedItem(new TypeError('payload.text is undefined'));

    expect(outbox.listItems()).toMatchObject([{ state: 'failed' }]);
  });

  it('sends the item in the next session when a 401 ended the last', async () => {
    const outbox = await launchOutbox();
    outbox.sender.mockImplementationOnce(async () => {
      await outbox.endSession('expired');
      throw { status: 401, code: 'unauthenticated', message: 'Please sign in again.' };
    });
    const id = await outbox.enqueueMessage();

    await outbox.startSession(RESIDENT);

    expect(outbox.listAttemptedIds()).toEqual([id, id]);
  });
});
