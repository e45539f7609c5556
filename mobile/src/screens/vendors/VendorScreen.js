import { isManager } from '@fanlight/contracts/roles';
import { View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { TextButton } from '../../components/TextButton';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { DealCoupon } from '../../features/vendors/DealCoupon';
import { useDeleteVendorMutation, vendorApi } from '../../features/vendors/vendorApi';
import { VendorArtwork } from '../../features/vendors/VendorArtwork';
import { VendorContactButton, VendorContactRow } from '../../features/vendors/VendorContact';
import { useAction } from '../../hooks/useAction';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCloseScreen } from '../../hooks/useCloseScreen';

const HERO_HEIGHT = 200;

function RemoveVendorButton({ vendor, onRemoved }) {
  const [deleteVendor] = useDeleteVendorMutation();
  const [removeVendor, isRemoving] = useAction(
    async () => {
      await deleteVendor(vendor.id).unwrap();
      onRemoved();
    },
    {
      successMessage: 'Vendor removed',
      confirmation: {
        title: 'Remove this vendor?',
        message: `${vendor.name} and its deal will no longer be listed.`,
        confirmLabel: 'Yes, remove it',
        cancelLabel: 'Keep vendor',
        isDestructive: true,
      },
    },
  );
  return <TextButton label="Remove vendor" tone="danger" disabled={isRemoving} onPress={removeVendor} />;
}

export function VendorScreen({ navigation, route }) {
  const closeScreen = useCloseScreen();
  const canEdit = isManager(useCurrentUser());
  const query = useCachedQuery(vendorApi.endpoints.getVendor, route.params.id);
  const editAction = {
    icon: 'pencil-outline',
    label: 'Edit vendor',
    onPress: () => navigation.navigate('VendorForm', { vendor: query.data }),
  };

  return (
    <QueryScreen title="Vendor" query={query}>
      {(vendor) => (
        <HeroScreen
          title={vendor.name}
          hero={<VendorArtwork category={vendor.category} />}
          heroHeight={HERO_HEIGHT}
          headerAction={canEdit && editAction}
          footer={vendor.contactUrl && <VendorContactButton contactUrl={vendor.contactUrl} />}
          onRefresh={query.refetch}
        >
          <View>
            <AppText role="heading" variant="display">
              {vendor.name}
            </AppText>
            <Caption>{vendor.category}</Caption>
          </View>
          {!vendor.active && <Notice tone="neutral" icon="eye-off-outline" message="Hidden from residents" />}
          <DealCoupon dealText={vendor.dealText} promoCode={vendor.promoCode} />
          {vendor.description !== '' && (
            <>
              <SectionHeading title="About" />
              <AppText selectable>{vendor.description}</AppText>
            </>
          )}
          {vendor.contactUrl && <VendorContactRow contactUrl={vendor.contactUrl} />}
          {canEdit && <RemoveVendorButton vendor={vendor} onRemoved={closeScreen} />}
        </HeroScreen>
      )}
    </QueryScreen>
  );
}
