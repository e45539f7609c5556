import { array, object } from 'yup';
import {
  buildEnumField,
  buildIntegerField,
  buildOptionalTextField,
  buildSearchField,
  buildTextField,
} from './fields.js';
import { buildAmountInputField, formatMoney } from './money.js';
import { pageQuerySchema } from './pagination.js';
import { buildPhotoIdsField } from './uploads.js';

export const LISTING_CONDITIONS = ['new', 'like_new', 'used'];
export const MAX_LISTING_PHOTO_COUNT = 6;
const MAX_PRICE_CENTS = 1_000_000;
const MIN_TITLE_LENGTH = 3;
const MAX_TITLE_LENGTH = 80;
const MAX_DESCRIPTION_LENGTH = 5000;
const PRICE_REQUIRED_MESSAGE = 'Enter a price, or 0 to give it away.';

export const listingSchema = object({
  title: buildTextField({ minLength: MIN_TITLE_LENGTH, maxLength: MAX_TITLE_LENGTH }).required(
    'Say what you are selling.',
  ),
  priceCents: buildIntegerField({ min: 0, max: MAX_PRICE_CENTS }).required(PRICE_REQUIRED_MESSAGE),
  condition: buildEnumField(LISTING_CONDITIONS).required('Choose the item’s condition.'),
  description: buildOptionalTextField({ maxLength: MAX_DESCRIPTION_LENGTH }),
  photoIds: buildPhotoIdsField(MAX_LISTING_PHOTO_COUNT),
});

/** The form holds a typed price, and photos that are not uploaded yet. */
export function buildListingFormSchema(currency) {
  return listingSchema.omit(['photoIds']).shape({
    priceCents: buildAmountInputField({
      maxCents: MAX_PRICE_CENTS,
      maxMessage: `The price can be at most ${formatMoney(MAX_PRICE_CENTS, currency)}.`,
    }).required(PRICE_REQUIRED_MESSAGE),
    photos: array(),
  });
}

export const listingListQuerySchema = pageQuerySchema.shape({
  filter: buildEnumField(['all', 'free', 'mine']).default('all'),
  search: buildSearchField(),
});
