import { AMENITY_SCENES, amenitySchema, MAX_FEE_CENTS } from '@fanlight/contracts/amenities';
import { buildAmountInputField, formatAmountInput } from '@fanlight/contracts/money';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { announceSuccess } from '../../components/toasts';
import { useCreateAmenityMutation, useUpdateAmenityMutation } from '../../features/amenities/amenityApi';
import { BookingRuleFields } from '../../features/amenities/BookingRuleFields';
import { PhotoField } from '../../features/photos/PhotoField';
import { buildFormPhotos, usePhotoUploader } from '../../features/photos/uploadPhotos';
import { SceneField } from '../../features/scenes/SceneField';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

const formSchema = amenitySchema.shape({
  feeCents: buildAmountInputField({ maxCents: MAX_FEE_CENTS, maxMessage: 'Enter a lower fee.' }),
});

const NEW_AMENITY_VALUES = {
  name: '',
  rules: '',
  scene: 'lounge',
  photos: [],
  openTime: '09:00',
  closeTime: '21:00',
  slotMinutes: 60,
  capacity: 1,
  feeCents: '',
  cancelHours: 24,
  maxActivePerUser: 2,
  maxAdvanceDays: 365,
};

function buildEditValues(amenity) {
  return {
    ...amenitySchema.cast(amenity, { stripUnknown: true }),
    feeCents: amenity.feeCents === 0 ? '' : formatAmountInput(amenity.feeCents),
    photos: buildFormPhotos([amenity.imageId], [amenity.thumbnailUrl]),
  };
}

/** Edits `params.amenity`, or adds a new amenity. */
export function AmenityFormScreen({ route }) {
  const closeScreen = useCloseScreen();
  const amenity = route.params?.amenity;
  const uploadPhotos = usePhotoUploader();
  const [createAmenity] = useCreateAmenityMutation();
  const [updateAmenity] = useUpdateAmenityMutation();
  const form = useSaveForm({
    schema: formSchema,
    defaultValues: amenity ? buildEditValues(amenity) : NEW_AMENITY_VALUES,
    async onSave({ photos, ...values }) {
      const [imageId = null] = await uploadPhotos(photos);
      const input = { ...values, feeCents: values.feeCents ?? 0, imageId };
      return (amenity ? updateAmenity({ id: amenity.id, ...input }) : createAmenity(input)).unwrap();
    },
    onSaved() {
      announceSuccess(amenity ? 'Amenity updated' : 'Amenity added');
      closeScreen();
    },
  });

  return (
    <FormScreen
      title={amenity ? 'Edit amenity' : 'New amenity'}
      form={form}
      submitLabel={amenity ? 'Save changes' : 'Save amenity'}
    >
      {amenity && <Notice message="Existing bookings keep their time, fee and cancellation deadline." />}
      <TextField form={form} name="name" label="Name" placeholder="Roof terrace" />
      <SceneField form={form} scenes={AMENITY_SCENES} />
      <PhotoField form={form} label="Or use a photo" maxCount={1} />
      <TextField
        form={form}
        name="rules"
        label="House rules"
        isOptional
        multiline
        placeholder="Up to 12 guests. No glass."
        hint="The first line shows on the booking screen."
      />
      <BookingRuleFields form={form} />
    </FormScreen>
  );
}
