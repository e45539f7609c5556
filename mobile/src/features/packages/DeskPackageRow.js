import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '../../components/ItemRow';
import { useBuilding } from '../../hooks/useAppContext';
import { joinDetails } from '../../utils/textFormat';
import { formatClockTime } from '../../utils/timeFormat';
import { CollectionButton } from './CollectionButton';
import { formatRecipientNames } from './packageLabels';
import { PackageThumbnail } from './PackageThumbnail';

/** A package as the front desk sees it, under a heading that names the day. */
export function DeskPackageRow({ parcel }) {
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  const isWaiting = parcel.status === 'waiting';

  return (
    <ItemRow
      leading={<PackageThumbnail parcel={parcel} />}
      title={joinDetails(parcel.unitLabel, parcel.carrier)}
      subtitle={
        isWaiting
          ? joinDetails(parcel.storageLocation, formatRecipientNames(parcel))
          : joinDetails(parcel.collectorName, formatClockTime(parcel.collectedAt, timeZone))
      }
      action={isWaiting && <CollectionButton key={parcel.id} parcel={parcel} variant="tinted" isCompact />}
      onPress={() => navigation.navigate('Package', { id: parcel.id })}
    />
  );
}
