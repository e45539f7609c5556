const SUCCESS_RESPONSE = [0x90, 0x00];

/** `nfcReader.transceiveApdu` is the door's side of an NFC session. */
export function createFakeKeyCardHardware() {
  const transceiveApdu = jest.fn(async () => SUCCESS_RESPONSE);
  return {
    biometrics: { hasScreenLock: jest.fn(async () => true), authenticateUser: jest.fn(async () => true) },
    brightness: { maximizeBrightness: jest.fn(), restoreBrightness: jest.fn() },
    nfcReader: {
      transceiveApdu,
      isSupported: jest.fn(async () => true),
      isEnabled: jest.fn(async () => true),
      openSettings: jest.fn(),
      runSession: jest.fn((_promptMessage, exchangeApdus) => exchangeApdus(transceiveApdu)),
      cancelSession: jest.fn(),
    },
  };
}
