import { View } from 'react-native';
import { ItemRow } from '../../components/ItemRow';
import { useBuilding } from '../../hooks/useAppContext';
import { joinDetails } from '../../utils/textFormat';
import { formatDayAndTime, formatDayAndTimeInSentence } from '../../utils/timeFormat';
import { formatUnit } from '../people/peopleLabels';
import { formatRecipientNames } from './packageLabels';

export function PackageDetails({ parcel }) {
  const { timeZone } = useBuilding();
  return (
    <View>
      {parcel.status === 'collected' ? (
        <ItemRow
          isExpanded
          icon="check-bold"
          tone="success"
          title={parcel.collectorName ? `Collected by ${parcel.collectorName}` : 'Collected'}
          subtitle={joinDetails(
            formatDayAndTime(parcel.collectedAt, timeZone),
            `From ${parcel.releasedByName}`,
          )}
        />
      ) : (
        <ItemRow icon="map-marker-outline" title="At the front desk" subtitle={parcel.storageLocation} />
      )}
      <ItemRow
        isExpanded
        icon="door"
        title={formatUnit(parcel.unitLabel)}
        subtitle={formatRecipientNames(parcel) || 'No one there was on Fanlight to notify'}
      />
      <ItemRow
        icon="truck-outline"
        title={`Arrived ${formatDayAndTimeInSentence(parcel.createdAt, timeZone)}`}
        subtitle={`Logged by ${parcel.loggedByName}`}
      />
    </View>
  );
}
