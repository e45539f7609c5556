import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '../../components/ItemRow';
import { useBuilding } from '../../hooks/useAppContext';
import { formatLatestActivity, formatPackageTitle, PACKAGE_STATUS_PILLS } from './packageLabels';
import { PackageThumbnail } from './PackageThumbnail';

/** A package as its recipient sees it. */
export function PackageRow({ parcel }) {
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  return (
    <ItemRow
      leading={<PackageThumbnail parcel={parcel} />}
      title={formatPackageTitle(parcel)}
      subtitle={formatLatestActivity(parcel, timeZone)}
      status={parcel.status === 'waiting' ? PACKAGE_STATUS_PILLS.waiting : undefined}
      onPress={() => navigation.navigate('Package', { id: parcel.id })}
    />
  );
}
