import { differenceInMinutes } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import { FactColumns } from '../../components/FactColumns';
import { SectionHeading } from '../../components/SectionHeading';
import { StepList } from '../../components/StepList';
import { useBuilding } from '../../hooks/useAppContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { colors, radii, spacing } from '../../styles/tokens';
import { formatCount, joinDetails } from '../../utils/textFormat';
import { formatDayAndTime, formatDayAndTimeInSentence } from '../../utils/timeFormat';
import { formatRecipientNames } from './packageLabels';

const CLOCK_INTERVAL_MS = 60_000;

function describeArrival({ createdAt, loggedByName }, timeZone) {
  return {
    icon: 'truck-outline',
    tone: 'success',
    title: `Arrived ${formatDayAndTimeInSentence(createdAt, timeZone)}`,
    detail: `Logged by ${loggedByName}`,
  };
}

function describeNotification(parcel) {
  if (parcel.recipients.length === 0) {
    return {
      icon: 'bell-off-outline',
      tone: 'neutral',
      title: 'No one was notified',
      detail: 'No one in the unit was on Fanlight',
    };
  }
  return {
    icon: 'bell-check-outline',
    tone: 'success',
    title: 'Notification sent',
    detail: `To ${formatRecipientNames(parcel)}`,
  };
}

function describeCollection({ status, collectorName, collectedAt, releasedByName }, timeZone) {
  if (status === 'waiting') {
    return {
      icon: 'map-marker-outline',
      tone: 'warning',
      title: 'At the front desk',
      detail: 'Ready to be collected',
    };
  }
  return {
    icon: 'check-bold',
    tone: 'success',
    title: collectorName ? `Collected by ${collectorName}` : 'Collected',
    detail: joinDetails(formatDayAndTime(collectedAt, timeZone), `From ${releasedByName}`),
  };
}

/** `25 min`, `5 h` or `2 days` */
function formatStorageDuration({ createdAt, collectedAt }, now) {
  const minuteCount = Math.max(1, differenceInMinutes(collectedAt ?? now, createdAt));
  if (minuteCount < minutesInHour) {
    return `${minuteCount} min`;
  }
  if (minuteCount < minutesInDay) {
    return `${Math.floor(minuteCount / minutesInHour)} h`;
  }
  return formatCount(Math.floor(minuteCount / minutesInDay), 'day');
}

export function PackageDetails({ parcel }) {
  const { timeZone } = useBuilding();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const facts = [
    { label: 'Unit', value: parcel.unitLabel },
    { label: 'Stored at', value: parcel.storageLocation },
    { label: 'Held for', value: formatStorageDuration(parcel, now) },
  ];
  const steps = [
    describeArrival(parcel, timeZone),
    describeNotification(parcel),
    describeCollection(parcel, timeZone),
  ];
  return (
    <>
      <View style={styles.facts}>
        <FactColumns facts={facts} />
      </View>
      <SectionHeading title="Tracking" />
      <StepList steps={steps} />
    </>
  );
}

const styles = StyleSheet.create({
  facts: { padding: spacing.lg, borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
});
