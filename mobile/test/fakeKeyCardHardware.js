export function createFakeKeyCardHardware() {
  return { biometrics: {}, brightness: {}, nfcReader: {} };
}
