// A form's photo is `{ uri }` when it is new, and `{ id, uri }` when the record already has it.
import { useRef } from 'react';
import { useServices } from '../../hooks/useAppContext';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Posts a local file as the multipart part `file`. It bypasses RTK Query, where a pending request delays invalidation. */
export async function uploadFile({ httpClient, deviceAdapters }, request, { uri, name, type }) {
  const formData = new FormData();
  formData.append('file', await deviceAdapters.files.buildUploadPart({ uri, name, type }));
  return httpClient.sendRequest({ ...request, method: 'POST', data: formData, timeout: UPLOAD_TIMEOUT_MS });
}

/** Resolves to the upload id. */
export async function uploadPhoto(services, uri) {
  const upload = await uploadFile(
    services,
    { url: '/uploads' },
    { uri, name: 'photo.jpg', type: 'image/jpeg' },
  );
  return upload.id;
}

/** Returns `uploadPhotos(photos)`, which resolves to their upload ids. A retry skips the photos already sent. */
export function usePhotoUploader() {
  const services = useServices();
  const uploadIdsRef = useRef(new Map());

  return async function uploadPhotos(photos) {
    const uploadIdsByUri = uploadIdsRef.current;
    for (const { id, uri } of photos) {
      if (!uploadIdsByUri.has(uri)) {
        uploadIdsByUri.set(uri, id ?? (await uploadPhoto(services, uri)));
      }
    }
    return photos.map(({ uri }) => uploadIdsByUri.get(uri));
  };
}

/** The initial photos of an edit form. Null ids are skipped. */
export function buildFormPhotos(uploadIds, thumbnailUrls) {
  return uploadIds.map((id, index) => ({ id, uri: thumbnailUrls[index] })).filter((photo) => photo.id);
}
