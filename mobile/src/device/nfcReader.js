import { isRunningInExpoGo } from 'expo';

/** The library throws on import in Expo Go, which lacks its native module. */
function loadLibrary() {
  return require('react-native-nfc-manager');
}

function getManager() {
  return loadLibrary().default;
}

/**
 * Waits for an ISO 14443-4 target, then resolves to the result of `exchangeApdus(transceiveApdu)`.
 * Resolves to null when the session is cancelled. iOS shows `promptMessage` in its own sheet.
 */
async function runSession(promptMessage, exchangeApdus) {
  const { default: manager, NfcAdapter, NfcError, NfcTech } = loadLibrary();
  try {
    await manager.start();
    await manager.requestTechnology(NfcTech.IsoDep, {
      alertMessage: promptMessage,
      // Reader mode turns off Android's card emulation, so the door cannot open the wallet app.
      isReaderModeEnabled: true,
      readerModeFlags:
        NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_NFC_B | NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
    });
    return await exchangeApdus((apdu) => manager.isoDepHandler.transceive(apdu));
  } catch (error) {
    if (error instanceof NfcError.UserCancel) {
      return null;
    }
    throw error;
  } finally {
    await manager.cancelTechnologyRequest();
  }
}

export const nfcReader = {
  isSupported: async () => !isRunningInExpoGo() && getManager().isSupported(),
  /** Android has a system switch for NFC. On iOS this is always true. */
  isEnabled: () => getManager().isEnabled(),
  openSettings: () => getManager().goToNfcSetting(),
  runSession,
  cancelSession: () => getManager().cancelTechnologyRequest(),
};
