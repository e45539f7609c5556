import { packageSchema } from '@fanlight/contracts/packages';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { announceSuccess } from '../../components/toasts';
import { useLogPackageMutation } from '../../features/packages/packageApi';
import { formatRecipientNames } from '../../features/packages/packageLabels';
import { PhotoField } from '../../features/photos/PhotoField';
import { usePhotoUploader } from '../../features/photos/uploadPhotos';
import { UnitField } from '../../features/units/UnitField';
import { useSaveForm } from '../../hooks/useSaveForm';

const OTHER_CARRIER = 'Other';
const CARRIERS = ['Amazon', 'UPS', 'FedEx', 'USPS', 'DHL', OTHER_CARRIER];
const CARRIER_OPTIONS = CARRIERS.map((carrier) => ({ value: carrier, label: carrier }));
const DEFAULT_VALUES = { unitId: null, carrier: null, otherCarrier: '', storageLocation: '', photos: [] };

const formSchema = packageSchema.shape({
  otherCarrier: packageSchema.fields.carrier
    .notRequired()
    .when('carrier', { is: OTHER_CARRIER, then: (field) => field.required('Enter who delivered it.') }),
});

function describeLoggedPackage(parcel) {
  const summary = `Logged for ${parcel.unitLabel}.`;
  return parcel.recipients.length > 0
    ? { tone: 'success', message: `${summary} We told ${formatRecipientNames(parcel)}.` }
    : { tone: 'warning', message: `${summary} No one there is on Fanlight, so no one was told.` };
}

/** Stays open after a save and keeps the carrier and the storage location, because packages arrive in batches. */
export function PackageFormScreen({ navigation }) {
  const [logPackage] = useLogPackageMutation();
  const uploadPhotos = usePhotoUploader();
  const [lastParcel, setLastParcel] = useState(null);
  const form = useSaveForm({
    schema: formSchema,
    defaultValues: DEFAULT_VALUES,
    async onSave({ unitId, carrier, otherCarrier, storageLocation, photos }) {
      const [photoId] = await uploadPhotos(photos);
      const carrierName = carrier === OTHER_CARRIER ? otherCarrier : carrier;
      return logPackage({ unitId, carrier: carrierName, storageLocation, photoId }).unwrap();
    },
    onSaved(parcel) {
      announceSuccess('Package logged');
      setLastParcel(parcel);
      form.reset({ ...form.getValues(), unitId: null, photos: [] });
    },
  });
  const selectedCarrier = useWatch({ control: form.control, name: 'carrier' });

  return (
    <FormScreen
      title="Log a package"
      headerAction={lastParcel && <TextButton label="Done" onPress={navigation.goBack} />}
      form={form}
      submitLabel="Log and notify"
    >
      {lastParcel && <Notice {...describeLoggedPackage(lastParcel)} />}
      <UnitField form={form} />
      <ChoiceField form={form} name="carrier" label="Carrier" options={CARRIER_OPTIONS} />
      {selectedCarrier === OTHER_CARRIER && (
        <TextField form={form} name="otherCarrier" label="Delivered by" autoCapitalize="words" autoFocus />
      )}
      <TextField
        form={form}
        name="storageLocation"
        label="Stored at"
        isOptional
        placeholder="Shelf, locker or fridge"
        returnKeyType="done"
      />
      <PhotoField form={form} label="Photo" maxCount={1} />
    </FormScreen>
  );
}
