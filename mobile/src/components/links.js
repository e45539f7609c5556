import { Linking } from 'react-native';
import { announceFailure } from './toasts';

export function openLink(url) {
  return Linking.openURL(url).catch(() => announceFailure('This phone has no app that can open that.'));
}

export function callPhoneNumber(phoneNumber) {
  return openLink(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
}
