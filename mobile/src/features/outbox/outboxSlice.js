import { createSlice } from '@reduxjs/toolkit';

const initialState = { ownerId: null, items: [] };

function isPending(item) {
  return item.state === 'pending';
}

/**
 * Mirrors the stored outbox of the signed-in user, oldest item first. An item is
 * `{ id, type, payload, photoUris, uploadIds, state: 'pending' | 'failed', errorMessage, createdAt }`.
 */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    openOutbox: (_state, action) => ({ ownerId: action.payload, items: [] }),
    closeOutbox: () => initialState,
    setOutboxItems(state, action) {
      state.items = action.payload;
    },
  },
  selectors: {
    selectOutboxOwnerId: (state) => state.ownerId,
    selectOutboxItems: (state) => state.items,
    selectNextPendingItem: (state) => state.items.find(isPending),
    selectPendingItemCount: (state) => state.items.filter(isPending).length,
  },
});

export const { openOutbox, closeOutbox, setOutboxItems } = outboxSlice.actions;
export const { selectOutboxOwnerId, selectOutboxItems, selectNextPendingItem, selectPendingItemCount } =
  outboxSlice.selectors;
