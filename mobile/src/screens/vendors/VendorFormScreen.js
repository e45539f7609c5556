import { formatContactUrl } from '@fanlight/contracts/contactUrls';
import { vendorSchema } from '@fanlight/contracts/vendors';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { announceSuccess } from '../../components/toasts';
import { useCreateVendorMutation, useUpdateVendorMutation } from '../../features/vendors/vendorApi';
import { BusinessFields, ContactFields, DealFields } from '../../features/vendors/VendorFields';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

function buildDefaultValues(vendor) {
  return {
    name: vendor?.name ?? '',
    category: vendor?.category ?? '',
    description: vendor?.description ?? '',
    dealText: vendor?.dealText ?? '',
    promoCode: vendor?.promoCode ?? '',
    contactUrl: formatContactUrl(vendor?.contactUrl ?? ''),
    active: vendor?.active ?? true,
  };
}

/** Edits `params.vendor`, or adds a new vendor. */
export function VendorFormScreen({ route }) {
  const replaceScreen = useReplaceScreen();
  const vendor = route.params?.vendor;
  const [createVendor] = useCreateVendorMutation();
  const [updateVendor] = useUpdateVendorMutation();
  const form = useSaveForm({
    schema: vendorSchema,
    defaultValues: buildDefaultValues(vendor),
    onSave: (values) => (vendor ? updateVendor({ id: vendor.id, ...values }) : createVendor(values)).unwrap(),
    onSaved({ id }) {
      announceSuccess(vendor ? 'Vendor updated' : 'Vendor added');
      replaceScreen('Vendor', { id });
    },
  });

  return (
    <FormScreen
      title={vendor ? 'Edit vendor' : 'New vendor'}
      form={form}
      submitLabel={vendor ? 'Save changes' : 'Save vendor'}
    >
      <BusinessFields form={form} />
      <DealFields form={form} />
      <ContactFields form={form} />
      <SwitchField
        form={form}
        name="active"
        icon="eye-outline"
        label="Show to residents"
        hint="Turn off to hide it for now."
      />
    </FormScreen>
  );
}
