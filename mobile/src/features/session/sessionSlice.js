import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';

const INITIAL_STATE = {
  isLoading: true,
  user: null,
  // Why the last session ended: signedOut, expired, suspended or deleted.
  endReason: null,
  // The pending user whose sign-up was just rejected. The waiting screen still shows their details.
  rejectedUser: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_STATE,
  reducers: {
    markSessionStarted: (_state, action) => ({ ...INITIAL_STATE, isLoading: false, user: action.payload }),
    markSessionEnding: () => INITIAL_STATE,
    markSessionEnded: (_state, action) => ({ ...INITIAL_STATE, isLoading: false, endReason: action.payload }),
    markUserRejected: (_state, action) => ({
      ...INITIAL_STATE,
      isLoading: false,
      rejectedUser: action.payload,
    }),
    setCurrentUser(state, action) {
      // An unchanged user keeps its identity, so that a refetch re-renders nothing.
      state.user = copyWithStructuralSharing(original(state).user, action.payload);
    },
  },
  selectors: {
    selectCurrentUser: (state) => state.user,
    selectIsSessionLoading: (state) => state.isLoading,
    selectSessionEndReason: (state) => state.endReason,
    selectRejectedUser: (state) => state.rejectedUser,
  },
});

export const { markSessionStarted, markSessionEnding, markSessionEnded, markUserRejected, setCurrentUser } =
  sessionSlice.actions;
export const { selectCurrentUser, selectIsSessionLoading, selectSessionEndReason, selectRejectedUser } =
  sessionSlice.selectors;

/** Returns the record of `GET /me`. It is stored on the phone, so it is there offline too. */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}
