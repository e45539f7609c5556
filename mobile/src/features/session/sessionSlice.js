import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';

export const sessionSlice = createSlice({
  name: 'session',
  // `endReason` is why the last session ended: signedOut, expired, suspended, rejected or deleted.
  initialState: { isLoading: true, user: null, endReason: null },
  reducers: {
    markSessionStarted: (_state, action) => ({ isLoading: false, user: action.payload, endReason: null }),
    markSessionEnding: () => ({ isLoading: true, user: null, endReason: null }),
    markSessionEnded: (_state, action) => ({ isLoading: false, user: null, endReason: action.payload }),
    setCurrentUser(state, action) {
      // An unchanged user keeps its identity, so that a refetch re-renders nothing.
      state.user = copyWithStructuralSharing(original(state).user, action.payload);
    },
  },
  selectors: {
    selectCurrentUser: (state) => state.user,
    selectIsSessionLoading: (state) => state.isLoading,
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const { markSessionStarted, markSessionEnding, markSessionEnded, setCurrentUser } =
  sessionSlice.actions;
export const { selectCurrentUser, selectIsSessionLoading, selectSessionEndReason } = sessionSlice.selectors;

/** Returns the record of `GET /me`. It is stored on the phone, so it is there offline too. */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}
