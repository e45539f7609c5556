import { launchOutbox } from '../../../test/outboxFixtures';
import { TIMEOUT_ERROR } from '../../api/apiError';
import { sendQueuedRequest } from './requestSender';

jest.mock('../../components/toasts');

const PHOTO_URIS = ['file:///cache/first.jpg', 'file:///cache/second.jpg'];
const UPLOAD_NOT_FOUND_ERROR = {
  status: 422,
  code: 'upload_not_found',
  message: 'A photo is no longer available.',
};

/** Uploads are numbered in the order of their arrival. */
function createFakeHttpClient() {
  let uploadCount = 0;
  const postRequest = jest.fn(async ({ id }) => ({ id, number: 1042 }));

  async function sendRequest({ url, data }) {
    if (url === '/requests') {
      return postRequest(data);
    }
    uploadCount += 1;
    return { id: `upload-${uploadCount}` };
  }

  return { sendRequest, postRequest };
}

async function launchRequestOutbox() {
  const httpClient = createFakeHttpClient();
  return { httpClient, outbox: await launchOutbox({ sender: sendQueuedRequest, httpClient }) };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('sendQueuedRequest', () => {
  it('posts the payload with the item id and the upload ids', async () => {
    const { outbox, httpClient } = await launchRequestOutbox();

    const id = await outbox.enqueueRequest(PHOTO_URIS);

    expect(httpClient.postRequest.mock.calls).toEqual([
      [{ id, category: 'other', photoIds: ['upload-1', 'upload-2'] }],
    ]);
  });

  it('reuses the uploads of an attempt made before a restart', async () => {
    const { outbox, httpClient } = await launchRequestOutbox();
    httpClient.postRequest.mockRejectedValueOnce(TIMEOUT_ERROR);
    await outbox.enqueueRequest(PHOTO_URIS);

    await launchOutbox({ sender: sendQueuedRequest, httpClient, files: outbox.files });

    expect(httpClient.postRequest).toHaveBeenNthCalledWith(
      2,
      expect.objectContaining({ photoIds: ['upload-1', 'upload-2'] }),
    );
  });

  it('uploads the photos again after upload_not_found', async () => {
    const { outbox, httpClient } = await launchRequestOutbox();
    httpClient.postRequest.mockRejectedValueOnce(UPLOAD_NOT_FOUND_ERROR);

    await outbox.enqueueRequest(PHOTO_URIS);

    expect(httpClient.postRequest).toHaveBeenNthCalledWith(
      2,
      expect.objectContaining({ photoIds: ['upload-3', 'upload-4'] }),
    );
  });

  it('fails the item when the new uploads are not found either', async () => {
    const { outbox, httpClient } = await launchRequestOutbox();
    httpClient.postRequest.mockRejectedValue(UPLOAD_NOT_FOUND_ERROR);

    await outbox.enqueueRequest(PHOTO_URIS);

    expect(outbox.listItems()).toMatchObject([{ state: 'failed' }]);
  });
});
