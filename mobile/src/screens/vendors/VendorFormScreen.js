import { formatContactUrl } from '@fanlight/contracts/contactUrls';
import { vendorSchema } from '@fanlight/contracts/vendors';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { announceSuccess } from '../../components/toasts';
import { useCreateVendorMutation, useUpdateVendorMutation } from '../../features/vendors/vendorApi';
import { VendorCategoryField } from '../../features/vendors/VendorCategoryField';
import { useSaveForm } from '../../hooks/useSaveForm';

function buildDefaultValues(vendor = {}) {
  const { name = '', category = '', description = '', dealText = '', promoCode = '', active = true } = vendor;
  const contactUrl = formatContactUrl(vendor.contactUrl ?? '');
  return { name, category, description, dealText, promoCode, contactUrl, active };
}

/** Edits `params.vendor`, or adds a new vendor. */
export function VendorFormScreen({ navigation, route }) {
  const vendor = route.params?.vendor;
  const [createVendor] = useCreateVendorMutation();
  const [updateVendor] = useUpdateVendorMutation();
  const form = useSaveForm({
    schema: vendorSchema,
    defaultValues: buildDefaultValues(vendor),
    onSave: (values) => (vendor ? updateVendor({ id: vendor.id, ...values }) : createVendor(values)).unwrap(),
    onSaved({ id }) {
      announceSuccess(vendor ? 'Vendor updated' : 'Vendor added');
      navigation.popTo('Vendor', { id });
    },
  });

  return (
    <FormScreen
      title={vendor ? 'Edit vendor' : 'New vendor'}
      form={form}
      submitLabel={vendor ? 'Save changes' : 'Save vendor'}
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Business name"
        autoCapitalize="words"
        nextField="category"
      />
      <VendorCategoryField form={form} nextField="dealText" />
      <TextField
        isOptional
        form={form}
        name="dealText"
        label="Deal"
        icon="tag-outline"
        placeholder="15% off your first order"
        nextField="promoCode"
      />
      <TextField
        isOptional
        form={form}
        name="promoCode"
        label="Promo code"
        icon="ticket-confirmation-outline"
        placeholder="A code that residents can copy"
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="contactUrl"
      />
      <TextField
        isOptional
        form={form}
        name="contactUrl"
        label="Contact"
        icon="link-variant"
        placeholder="Phone, email or website"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        nextField="description"
      />
      <TextField
        isOptional
        multiline
        form={form}
        name="description"
        label="About"
        placeholder="What they do, where they are and when they are open"
      />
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
