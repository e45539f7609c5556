import { captureException } from '@sentry/react-native';
import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

const MAX_LEVEL = 1;

let previousLevel = null;
let lastChange = Promise.resolve();

/** Runs changes in order, so that a restore cannot overtake the change that it undoes. */
function enqueueChange(applyChange) {
  lastChange = lastChange.then(applyChange).catch(captureException);
  return lastChange;
}

async function setMaxLevel() {
  previousLevel = await getBrightnessAsync();
  await setBrightnessAsync(MAX_LEVEL);
}

// Android overrides the level for this window only. iOS changes the system's level, which has to be set back.
function setPreviousLevel() {
  return Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(previousLevel);
}

export const brightness = {
  maximizeBrightness: () => enqueueChange(setMaxLevel),
  restoreBrightness: () => enqueueChange(setPreviousLevel),
};
