import { REFUSAL_REASONS } from '@fanlight/contracts/keycards';
import { joinDetails } from '../../utils/textFormat';
import { formatInZone } from '../../utils/timeFormat';
import { formatUnit, ROLE_LABELS } from '../people/peopleLabels';

export const CARD_STATE_PILLS = {
  active: { label: 'Active', tone: 'success' },
  expired: { label: 'Expired', tone: 'warning' },
  revoked: { label: 'Disabled', tone: 'danger' },
};

/** `label` is for the access log, and `advice` is for the staff member who scanned the code. */
export const REFUSAL_TEXTS = {
  [REFUSAL_REASONS.malformedPayload]: {
    label: 'Not a key card',
    advice: 'Ask them to open Key card in the Fanlight app.',
  },
  [REFUSAL_REASONS.unknownCard]: {
    label: 'Unknown card',
    advice: 'This card was not issued by this building.',
  },
  [REFUSAL_REASONS.invalidHmac]: {
    label: 'Code not valid',
    advice: 'Ask them to go online and open their key card again.',
  },
  [REFUSAL_REASONS.cardRevoked]: {
    label: 'Card disabled',
    advice: 'Only a manager can issue a new one.',
  },
  [REFUSAL_REASONS.invalidWindow]: {
    label: 'Code out of date',
    advice: 'It may be a screenshot. Ask to see the live card in the app.',
  },
  [REFUSAL_REASONS.cardExpired]: {
    label: 'Card expired',
    advice: 'It renews when they open the app while online.',
  },
};

/** `Unit 12B · Resident` */
export function describeHolder(holder) {
  return joinDetails(formatUnit(holder.unitLabel), ROLE_LABELS[holder.role]);
}

/** The day on which a card entered its current state: `Jun 1, 2026`. */
export function formatStateStartDate({ state, issuedAt, expiresAt, revokedAt }, timeZone) {
  const startTimesByState = { active: issuedAt, expired: expiresAt, revoked: revokedAt };
  return formatInZone(startTimesByState[state], timeZone, 'MMM d, yyyy');
}
