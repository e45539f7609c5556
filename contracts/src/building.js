import { object } from 'yup';
import { buildPhoneField, buildSearchField, buildTextField, isString } from './fields.js';

const MAX_BUILDING_NAME_LENGTH = 100;
const MAX_CODE_LENGTH = 64;
// Excludes offsets and abbreviations, which JavaScript engines and PostgreSQL interpret differently.
const TIME_ZONE_PATTERN = /^(UTC|[A-Za-z]+\/[\w/+-]+)$/;
const CURRENCY_PATTERN = /^[A-Z]{3}$/;

export function isTimeZone(value) {
  try {
    return TIME_ZONE_PATTERN.test(value) && Boolean(new Intl.DateTimeFormat('en', { timeZone: value }));
  } catch {
    return false;
  }
}

/** `America/New_York` becomes `New York`. */
export function getTimeZoneCity(timeZone) {
  return timeZone.split('/').pop().replaceAll('_', ' ');
}

export const buildingSchema = object({
  name: buildTextField({ maxLength: MAX_BUILDING_NAME_LENGTH }).required('Enter the building’s name.'),
  timeZone: buildTextField({ maxLength: MAX_CODE_LENGTH })
    .required('Choose a time zone.')
    .test('timeZone', 'Choose a time zone from the list.', isTimeZone),
  currency: buildTextField({ maxLength: MAX_CODE_LENGTH })
    .transform((code) => (isString(code) ? code.toUpperCase() : code))
    .required('Choose a currency.')
    .test('currency', 'Choose a currency from the list.', (code) => CURRENCY_PATTERN.test(code)),
  deskPhone: buildPhoneField().default(null),
});

export const optionListQuerySchema = object({ search: buildSearchField() });
