import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const biometrics = {
  // `isEnrolledAsync` would report false for a phone that has only a passcode.
  hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Asks for a face, a fingerprint or the passcode. Resolves to false when the user fails or cancels. */
  authenticateUser: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, requireConfirmation: false })).success,
};
