// Storage is the source of truth: each change is written there first, and only then shown.
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { randomUUID } from 'expo-crypto';
import { closeOutbox, selectOutboxItems, selectOutboxOwnerId, setOutboxItems } from './outboxSlice';
import { deleteStoredItems, readStoredItems, writeStoredItems } from './outboxStorage';

let lastOperation = Promise.resolve();

/** Builds a thunk that runs `operation(services, ownerId)` after all earlier ones, so that no write is lost. */
function createSerialThunk(operation) {
  return (_dispatch, getState, services) => {
    const result = lastOperation.then(() => {
      const ownerId = selectOutboxOwnerId(getState());
      return ownerId && operation(services, ownerId);
    });
    lastOperation = Promise.allSettled([result]);
    return result;
  };
}

// Paths are stored relative to the document directory, whose location changes when iOS updates the app.
function getOwnerDirectory(ownerId) {
  return `outbox/${ownerId}`;
}

function getItemDirectory(ownerId, itemId) {
  return `${getOwnerDirectory(ownerId)}/${itemId}`;
}

function publishItems({ store, deviceAdapters }, storedItems) {
  const items = storedItems.map(({ photoPaths, ...item }) => ({
    ...item,
    // Uploading a missing file fails as a network error does, which would block the queue forever.
    photoUris: photoPaths.map((path) => deviceAdapters.files.findDocumentUri(path)).filter(Boolean),
  }));
  store.dispatch(setOutboxItems(copyWithStructuralSharing(selectOutboxItems(store.getState()), items)));
}

async function changeItems(services, ownerId, transformItems) {
  const storedItems = transformItems(await readStoredItems(ownerId));
  await writeStoredItems(ownerId, storedItems);
  publishItems(services, storedItems);
}

export function loadOutboxItems() {
  return createSerialThunk(async (services, ownerId) => {
    publishItems(services, await readStoredItems(ownerId));
  });
}

/** `type` is `message` or `request`. Resolves to the item's UUID once the item and its photos are persisted. */
export function enqueueOutboxItem({ type, payload, photoUris = [] }) {
  return createSerialThunk(async (services, ownerId) => {
    const id = randomUUID();
    const photoPaths = photoUris.map((_uri, index) => `${getItemDirectory(ownerId, id)}/${index}.jpg`);
    for (const [index, uri] of photoUris.entries()) {
      await services.deviceAdapters.files.copyToDocuments(uri, photoPaths[index]);
    }
    const item = {
      id,
      type,
      payload,
      photoPaths,
      uploadIds: [],
      state: 'pending',
      errorMessage: null,
      createdAt: new Date().toISOString(),
    };
    await changeItems(services, ownerId, (items) => [...items, item]);
    return id;
  });
}

export function updateOutboxItem(id, changes) {
  return createSerialThunk((services, ownerId) =>
    changeItems(services, ownerId, (items) =>
      items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
    ),
  );
}

export function retryOutboxItem(id) {
  return updateOutboxItem(id, { state: 'pending', errorMessage: null });
}

export function deleteOutboxItem(id) {
  return createSerialThunk(async (services, ownerId) => {
    await changeItems(services, ownerId, (items) => items.filter((item) => item.id !== id));
    await services.deviceAdapters.files.deleteDocuments(getItemDirectory(ownerId, id));
  });
}

/** Empties the slice. The stored items and photos remain for their owner's next session. */
export function unloadOutbox() {
  return createSerialThunk(({ store }) => store.dispatch(closeOutbox()));
}

export function deleteOutbox() {
  return createSerialThunk(async ({ store, deviceAdapters }, ownerId) => {
    store.dispatch(closeOutbox());
    await deleteStoredItems(ownerId);
    await deviceAdapters.files.deleteDocuments(getOwnerDirectory(ownerId));
  });
}
