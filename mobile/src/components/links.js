import { Linking } from 'react-native';
import { announceFailure } from './toasts';

export function openLink(url) {
  return Linking.openURL(url).catch(() => announceFailure('This phone has no app that can open that.'));
}

export function callPhoneNumber(phoneNumber) {
  return openLink(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
}

/** Users type their own address, so it is encoded: a `?` in it would otherwise add headers to the draft. */
export function startEmail(address) {
  return openLink(`mailto:${encodeURIComponent(address).replace('%40', '@')}`);
}
