import { hasStaffAccess } from '@fanlight/contracts/roles';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CallDeskButton } from '../../components/CallDeskButton';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { StatusPill } from '../../components/StatusPill';
import { CollectionButton } from '../../features/packages/CollectionButton';
import { DeletePackageButton, UndoCollectionButton } from '../../features/packages/CorrectionButtons';
import { packageApi } from '../../features/packages/packageApi';
import { MailRoomArtwork } from '../../features/packages/PackageArtwork';
import { PackageDetails } from '../../features/packages/PackageDetails';
import { formatPackageTitle, PACKAGE_STATUS_PILLS } from '../../features/packages/packageLabels';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { spacing } from '../../styles/tokens';

function renderFooter(parcel, { isStaff, deskPhone }) {
  if (isStaff) {
    return parcel.status === 'waiting' && <CollectionButton parcel={parcel} />;
  }
  return deskPhone && <CallDeskButton deskPhone={deskPhone} />;
}

export function PackageScreen({ route }) {
  const isStaff = hasStaffAccess(useCurrentUser());
  const { deskPhone } = useBuilding();
  const query = useCachedQuery(packageApi.endpoints.getPackage, route.params.id);

  return (
    <QueryScreen title="Package" query={query}>
      {(parcel) => (
        <HeroScreen
          title={formatPackageTitle(parcel)}
          hero={<MailRoomArtwork />}
          footer={renderFooter(parcel, { isStaff, deskPhone })}
          onRefresh={query.refetch}
        >
          <View style={styles.heading}>
            <AppText role="heading" variant="display" style={styles.title}>
              {formatPackageTitle(parcel)}
            </AppText>
            <StatusPill {...PACKAGE_STATUS_PILLS[parcel.status]} />
          </View>
          <PackageDetails parcel={parcel} />
          {parcel.photoUrl && <PhotoGrid urls={[parcel.photoUrl]} thumbnailUrls={[parcel.thumbnailUrl]} />}
          {isStaff && parcel.status === 'waiting' && <DeletePackageButton parcel={parcel} />}
          {isStaff && parcel.status === 'collected' && <UndoCollectionButton parcel={parcel} />}
        </HeroScreen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
