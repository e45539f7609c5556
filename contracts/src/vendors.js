import { object } from 'yup';
import { parseContactUrl } from './contactUrls.js';
import { buildBooleanField, buildOptionalTextField, buildTextField, isString } from './fields.js';
import { pageQuerySchema } from './pagination.js';

const MAX_NAME_LENGTH = 100;
const MAX_CATEGORY_LENGTH = 40;
const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_DEAL_TEXT_LENGTH = 500;
const MAX_PROMO_CODE_LENGTH = 40;
const MAX_CONTACT_URL_LENGTH = 2000;

function buildContactUrlField() {
  return buildTextField({ maxLength: MAX_CONTACT_URL_LENGTH })
    .transform((text) => (isString(text) ? (parseContactUrl(text) ?? text) : text))
    .test({
      name: 'contactUrl',
      message: 'Enter a phone number, email address or website.',
      skipAbsent: true,
      test: (text) => parseContactUrl(text) !== null,
    });
}

export const vendorSchema = object({
  name: buildTextField({ maxLength: MAX_NAME_LENGTH }).required('Enter the vendor’s name.'),
  category: buildTextField({ maxLength: MAX_CATEGORY_LENGTH }).required('Choose or type a category.'),
  description: buildOptionalTextField({ maxLength: MAX_DESCRIPTION_LENGTH }),
  dealText: buildOptionalTextField({ maxLength: MAX_DEAL_TEXT_LENGTH }),
  promoCode: buildTextField({ maxLength: MAX_PROMO_CODE_LENGTH }).default(null),
  contactUrl: buildContactUrlField().default(null),
  active: buildBooleanField().default(true),
});

export const vendorListQuerySchema = pageQuerySchema.shape({
  category: buildTextField({ maxLength: MAX_CATEGORY_LENGTH }).default(null),
});
