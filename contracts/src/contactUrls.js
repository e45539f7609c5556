const WEB_ADDRESS_PATTERN = /^[^\s@/:.?#\\]+(\.[^\s@/:.?#\\]+)+(:\d{1,5})?([/?#]\S*)?$/;
const EMAIL_ADDRESS_PATTERN = /^[^\s@/:]+@[^\s@/.]+(\.[^\s@/.]+)+$/;
const PHONE_NUMBER_PATTERN = /^\+?\d{3,15}$/;
// Includes the invisible direction marks in a number copied from the phone's contacts.
const PHONE_SEPARATOR_PATTERN = /[\s().\u200e-\u2015\u202a-\u202e-]/;

/**
 * Converts a phone number, email address, domain or link to a `tel:`, `mailto:`, `https:` or `http:` URL.
 * Returns null for any other text.
 */
export function parseContactUrl(text) {
  const digitGroups = text.replace(/^tel:/i, '').split(PHONE_SEPARATOR_PATTERN).filter(Boolean);
  if (PHONE_NUMBER_PATTERN.test(digitGroups.join(''))) {
    // RFC 3966 allows hyphens, which keep the number readable where it is displayed.
    return `tel:${digitGroups.join('-')}`;
  }
  const emailAddress = text.replace(/^mailto:/i, '');
  if (EMAIL_ADDRESS_PATTERN.test(emailAddress)) {
    return `mailto:${emailAddress}`;
  }
  const webAddress = text.replace(/^https?:\/\//i, '');
  if (WEB_ADDRESS_PATTERN.test(webAddress)) {
    return /^http:/i.test(text) ? `http://${webAddress}` : `https://${webAddress}`;
  }
  return null;
}

/** Returns the text that a person would type for `contactUrl`. `parseContactUrl` reverses it. */
export function formatContactUrl(contactUrl) {
  return contactUrl.replace(/^(tel:|mailto:|https:\/\/)/, '');
}
