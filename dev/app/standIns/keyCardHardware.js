// Preview flags: noScreenLock, biometricsRefused, noNfc, nfcRefused and nfcOutOfRange.
import { hasPreviewFlag } from './previewFlags';
import { systemSettings } from './systemSettings';

const TARGET_DETECTION_DELAY_MS = 1500;
const SELECT_INSTRUCTION = 0xa4;
const APDU_DATA_OFFSET = 5;
const SUCCESS_RESPONSE = [0x90, 0x00];
const REFUSAL_RESPONSE = [0x69, 0x82];

export const biometrics = {
  hasScreenLock: async () => !hasPreviewFlag('noScreenLock'),
  authenticateUser: async () => !hasPreviewFlag('biometricsRefused'),
};

/** A browser cannot change the brightness of the screen. */
export const brightness = { maximizeBrightness() {}, restoreBrightness() {} };

let cancelDetection = null;

/** Resolves to false when the session is cancelled first. */
function waitForTarget() {
  return new Promise((resolve) => {
    cancelDetection = () => resolve(false);
    if (!hasPreviewFlag('nfcOutOfRange')) {
      setTimeout(() => resolve(true), TARGET_DETECTION_DELAY_MS);
    }
  });
}

/** Responds as a door would, without verifying. Paste the logged payload into `npm run door-reader` for that. */
async function transceiveApdu(apdu) {
  if (apdu[1] === SELECT_INSTRUCTION) {
    return SUCCESS_RESPONSE;
  }
  console.info(String.fromCharCode(...apdu.slice(APDU_DATA_OFFSET)));
  return hasPreviewFlag('nfcRefused') ? REFUSAL_RESPONSE : SUCCESS_RESPONSE;
}

async function runSession(_promptMessage, exchangeApdus) {
  return (await waitForTarget()) ? exchangeApdus(transceiveApdu) : null;
}

export const nfcReader = {
  isSupported: async () => !hasPreviewFlag('noNfc'),
  isEnabled: async () => true,
  openSettings: systemSettings.openSettings,
  runSession,
  cancelSession: () => cancelDetection?.(),
};
