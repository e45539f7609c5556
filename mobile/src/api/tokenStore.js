import { parseStoredJson } from '../utils/storedJson';

export const TOKENS_STORAGE_KEY = 'session.tokens';

/** Keeps `{ accessToken, refreshToken }` in secure storage, with a copy in memory for synchronous reads. */
export function createTokenStore(secureStore) {
  let tokens = null;

  return {
    getTokens: () => tokens,

    async loadTokens() {
      tokens = parseStoredJson(await secureStore.getItem(TOKENS_STORAGE_KEY));
      return tokens;
    },

    async saveTokens({ accessToken, refreshToken }) {
      tokens = { accessToken, refreshToken };
      await secureStore.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens));
    },

    async clearTokens() {
      tokens = null;
      await secureStore.deleteItem(TOKENS_STORAGE_KEY);
    },
  };
}
