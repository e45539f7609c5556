import { CARD_REVOKED_CODE } from '@fanlight/contracts/keycards';
import { createSlice } from '@reduxjs/toolkit';
import { keyCardApi } from './keyCardApi';

const INITIAL_STATE = { credential: null, isRestored: false, isRevoked: false, hasRefreshFailed: false };

export const keyCardSlice = createSlice({
  name: 'keyCard',
  initialState: INITIAL_STATE,
  reducers: {
    restoreCredential(state, action) {
      state.isRestored = true;
      // A response that arrived first is newer than the stored credential.
      if (!state.credential && !state.isRevoked) {
        state.credential = action.payload;
      }
    },
    resetKeyCard: () => INITIAL_STATE,
  },
  extraReducers(builder) {
    const { matchFulfilled, matchRejected } = keyCardApi.endpoints.getCredential;
    builder.addMatcher(matchFulfilled, (state, action) => {
      state.credential = action.payload;
      state.isRevoked = false;
      state.hasRefreshFailed = false;
    });
    builder.addMatcher(matchRejected, (state, { payload: apiError }) => {
      if (apiError?.code === CARD_REVOKED_CODE) {
        state.credential = null;
        state.isRevoked = true;
      } else if (apiError) {
        state.hasRefreshFailed = true;
      }
    });
  },
  selectors: {
    selectKeyCard: (state) => state,
    selectCredential: (state) => state.credential,
    selectIsCardRevoked: (state) => state.isRevoked,
  },
});

export const { restoreCredential, resetKeyCard } = keyCardSlice.actions;
export const { selectKeyCard, selectCredential, selectIsCardRevoked } = keyCardSlice.selectors;
