import { formatDayAndTimeInSentence } from '../../utils/timeFormat';

export const PACKAGE_STATUS_PILLS = {
  waiting: { label: 'Waiting', tone: 'warning' },
  collected: { label: 'Collected', tone: 'success' },
};

export function formatPackageTitle(parcel) {
  return `${parcel.carrier} package`;
}

export function formatRecipientNames(parcel) {
  return parcel.recipients.map((recipient) => recipient.name).join(', ');
}

/** `Arrived today, 2:10 PM` or `Collected yesterday, 6:05 PM` */
export function formatLatestActivity({ createdAt, collectedAt }, timeZone) {
  const timeText = formatDayAndTimeInSentence(collectedAt ?? createdAt, timeZone);
  return `${collectedAt ? 'Collected' : 'Arrived'} ${timeText}`;
}
