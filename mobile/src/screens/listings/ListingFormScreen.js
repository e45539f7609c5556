import {
  buildListingFormSchema,
  LISTING_CONDITIONS,
  MAX_LISTING_PHOTO_COUNT,
} from '@fanlight/contracts/listings';
import { formatAmountInput } from '@fanlight/contracts/money';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { announceSuccess } from '../../components/toasts';
import { useCreateListingMutation, useUpdateListingMutation } from '../../features/listings/listingApi';
import { CONDITION_LABELS } from '../../features/listings/listingLabels';
import { PhotoField } from '../../features/photos/PhotoField';
import { buildFormPhotos, usePhotoUploader } from '../../features/photos/uploadPhotos';
import { useBuilding } from '../../hooks/useAppContext';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

const CONDITION_OPTIONS = LISTING_CONDITIONS.map((value) => ({ value, label: CONDITION_LABELS[value] }));

function buildDefaultValues(listing) {
  if (!listing) {
    return { photos: [], title: '', priceCents: '', condition: 'used', description: '' };
  }
  return {
    photos: buildFormPhotos(listing.photoIds, listing.thumbnailUrls),
    title: listing.title,
    priceCents: formatAmountInput(listing.priceCents),
    condition: listing.condition,
    description: listing.description,
  };
}

/** Edits `params.listing`, or creates a listing. */
export function ListingFormScreen({ route }) {
  const replaceScreen = useReplaceScreen();
  const listing = route.params?.listing;
  const { currency } = useBuilding();
  const uploadPhotos = usePhotoUploader();
  const [createListing] = useCreateListingMutation();
  const [updateListing] = useUpdateListingMutation();
  const form = useSaveForm({
    schema: buildListingFormSchema(currency),
    defaultValues: buildDefaultValues(listing),
    async onSave({ photos, ...details }) {
      const input = { ...details, photoIds: await uploadPhotos(photos) };
      return (listing ? updateListing({ id: listing.id, ...input }) : createListing(input)).unwrap();
    },
    onSaved({ id }) {
      announceSuccess(listing ? 'Listing updated' : 'Your item is listed');
      replaceScreen('Listing', { id });
    },
  });

  return (
    <FormScreen
      title={listing ? 'Edit listing' : 'Sell an item'}
      form={form}
      submitLabel={listing ? 'Save changes' : 'Publish listing'}
    >
      <PhotoField
        form={form}
        maxCount={MAX_LISTING_PHOTO_COUNT}
        hasCover
        emptyHint={`Up to ${MAX_LISTING_PHOTO_COUNT}. The first is the cover.`}
      />
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="What are you selling?"
        nextField="priceCents"
      />
      <TextField
        form={form}
        name="priceCents"
        label="Price"
        hint={`In ${currency}. Enter 0 to give it away.`}
        inputMode="decimal"
        icon="tag-outline"
      />
      <ChoiceField form={form} name="condition" label="Condition" options={CONDITION_OPTIONS} />
      <TextField
        form={form}
        name="description"
        label="Description"
        placeholder="Size, age, any marks, and when it can be picked up"
        isOptional
        multiline
      />
    </FormScreen>
  );
}
