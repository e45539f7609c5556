import { ERROR_CODES } from '@fanlight/contracts/errorCodes';
import { announceSuccess } from '../../components/toasts';
import { updateOutboxItem } from '../outbox/outboxThunks';
import { uploadPhoto } from '../photos/uploadPhotos';
import { NO_REQUEST_FILTER, REQUEST_TAGS, requestApi } from './requestApi';

/** Stores each upload id with the item, so that a later attempt skips the photos already sent. */
async function uploadRemainingPhotos(services, item) {
  let { uploadIds } = item;
  for (const uri of item.photoUris.slice(uploadIds.length)) {
    uploadIds = [...uploadIds, await uploadPhoto(services, uri)];
    await services.store.dispatch(updateOutboxItem(item.id, { uploadIds }));
  }
  return uploadIds;
}

async function postRequest(services, item) {
  const photoIds = await uploadRemainingPhotos(services, item);
  const data = { ...item.payload, id: item.id, photoIds };
  return services.httpClient.sendRequest({ method: 'POST', url: '/requests', data });
}

async function postRequestWithReupload(services, item) {
  try {
    return await postRequest(services, item);
  } catch (error) {
    if (error.code !== ERROR_CODES.uploadNotFound) {
      throw error;
    }
    // The server deletes uploads that stay unattached, as those of a long-queued request do.
    return postRequest(services, { ...item, uploadIds: [] });
  }
}

function prependListedRequest(request) {
  return requestApi.util.updateQueryData('listRequests', NO_REQUEST_FILTER, ({ pages }) => {
    const isListed = pages.some((page) => page.items.some(({ id }) => id === request.id));
    if (!isListed) {
      pages[0].items.unshift(request);
    }
  });
}

export async function sendQueuedRequest(services, item) {
  const request = await postRequestWithReupload(services, item);
  services.store.dispatch(prependListedRequest(request));
  services.store.dispatch(requestApi.util.invalidateTags(REQUEST_TAGS));
  announceSuccess(`Request #${request.number} sent`);
}
