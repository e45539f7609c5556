import {
  buildPayloadApdu,
  buildSelectApdu,
  getStatusWord,
  STATUS_WORDS,
} from '@fanlight/contracts/doorApdus';
import { getWindowIndex } from '@fanlight/contracts/keycards';
import { captureException } from '@sentry/react-native';
import { useEffect, useRef, useState } from 'react';
import { useSheets } from '../../components/sheets/SheetProvider';
import { announceFailure, announceSuccess } from '../../components/toasts';
import { useAction } from '../../hooks/useAction';
import { useDeviceAdapters } from '../../hooks/useAppContext';
import { getServerTime, signPayload } from './keyCardPayload';

export const NFC_PROMPT = 'Hold your phone against the door reader.';
const FAILURE_MESSAGE = 'We could not reach the reader. Try again or show the code.';

const ENABLE_NFC_CONFIRMATION = {
  title: 'NFC is off',
  message: 'Turn on NFC to open doors by holding your phone near the reader. The code works without it.',
  confirmLabel: 'Open Settings',
};

/** Sends the card to the door, and shows the door's decision. */
async function presentCredential(credential, transceiveApdu) {
  if (getStatusWord(await transceiveApdu(buildSelectApdu())) !== STATUS_WORDS.success) {
    announceFailure('That is not a Fanlight door reader.');
    return;
  }
  // Signed after the connection, because the wait for a reader can outlast a window.
  const payload = await signPayload(credential, getWindowIndex(getServerTime(credential, new Date())));
  const statusWord = getStatusWord(await transceiveApdu(buildPayloadApdu(payload)));
  if (statusWord === STATUS_WORDS.success) {
    announceSuccess('Door unlocked');
  } else if (statusWord === STATUS_WORDS.accessRefused) {
    announceFailure('The door did not accept your card.');
  } else {
    announceFailure('The reader could not check your card. Please try again.');
  }
}

/** The "Hold near reader" mode. Returns `{ isSupported, isWaiting, startSession, cancelSession }`. */
export function useNfcSession(credential) {
  const { nfcReader } = useDeviceAdapters();
  const { confirmAction } = useSheets();
  const [isSupported, setIsSupported] = useState(false);
  const [isWaiting, setIsWaiting] = useState(false);
  const isSessionOpenRef = useRef(false);

  useEffect(() => {
    nfcReader.isSupported().then(setIsSupported, captureException);
    return () => {
      // A locked or closed card must not open a door.
      if (isSessionOpenRef.current) {
        nfcReader.cancelSession();
      }
    };
  }, [nfcReader]);

  async function runSession() {
    isSessionOpenRef.current = true;
    setIsWaiting(true);
    await nfcReader
      .runSession(NFC_PROMPT, (transceiveApdu) => presentCredential(credential, transceiveApdu))
      .catch(() => announceFailure(FAILURE_MESSAGE));
    isSessionOpenRef.current = false;
    setIsWaiting(false);
  }

  const [startSession] = useAction(async () => {
    if (await nfcReader.isEnabled()) {
      await runSession();
    } else if (await confirmAction(ENABLE_NFC_CONFIRMATION)) {
      await nfcReader.openSettings();
    }
  });

  function cancelSession() {
    setIsWaiting(false);
    nfcReader.cancelSession();
  }

  return { isSupported, isWaiting, startSession, cancelSession };
}
