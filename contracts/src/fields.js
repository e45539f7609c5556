// yup field builders shared by the phone's forms and the server's request validation.
// They start from `mixed` because yup's `string` and `number` coerce arbitrary JSON values.
import { isValid, parseISO } from 'date-fns';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { array, mixed } from 'yup';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const INTEGER_PATTERN = /^-?\d+$/;
const PHONE_PATTERN = /^\(?\+?[\s(]*(\d[\s().\u2010-\u2015-]*){3,15}$/;
const MAX_PHONE_LENGTH = 32;
const INSTANT_PATTERN = /^2\d{3}-\d{2}-\d{2}T\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}:\d{2})$/;
const CALENDAR_DATE_PATTERN = /^2\d{3}-\d{2}-\d{2}$/;
// PostgreSQL can store neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
// The time to normalize a run of combining marks is quadratic in its length. Stream-safe text (UAX #15) has at most 30.
// NFKC maps U+FF9E and U+FF9F to marks.
const LONG_MARK_RUN_PATTERN = /[\p{Mark}\uFF9E\uFF9F]{31}/u;
// A grapheme can hold any number of combining marks. This bounds the stored size and admits a family emoji.
const MAX_CODE_UNITS_PER_CHARACTER = 11;
const BOOLEANS_BY_TEXT = new Map([
  ['true', true],
  ['false', false],
]);

export const MAX_SEARCH_LENGTH = 100;

export function isString(value) {
  return typeof value === 'string';
}

export function isUuid(value) {
  return isString(value) && UUID_PATTERN.test(value);
}

export function isInstantString(value) {
  return isString(value) && INSTANT_PATTERN.test(value) && isValid(parseISO(value));
}

export function isStorableText(value) {
  return isString(value) && !UNSTORABLE_CHARACTER_PATTERN.test(value) && !LONG_MARK_RUN_PATTERN.test(value);
}

/** Counts graphemes, so an emoji or an accented letter is one character. */
export function countCharacters(text) {
  return countGraphemes(text);
}

function isWithinMaxLength(text, maxLength) {
  if (text.length <= maxLength) {
    return true;
  }
  return text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER && countCharacters(text) <= maxLength;
}

/** Trims storable text and maps a blank to null. Other values pass through to the type check. */
function trimToNull(value) {
  return isStorableText(value) ? value.normalize('NFC').trim() || null : value;
}

/** Text that is trimmed, and null when blank. Chain `.required(message)` to refuse a blank. */
export function buildTextField({ minLength = 1, maxLength }) {
  return mixed(isStorableText)
    .transform(trimToNull)
    .nullable()
    .typeError('Use ordinary text here.')
    .test({
      name: 'maxLength',
      message: `Use at most ${maxLength} characters.`,
      skipAbsent: true,
      test: (text) => isWithinMaxLength(text, maxLength),
    })
    .test({
      name: 'minLength',
      message: `Use at least ${minLength} characters.`,
      skipAbsent: true,
      test: (text) => minLength === 1 || countCharacters(text) >= minLength,
    });
}

/** Text that is trimmed, and the empty string when blank or absent. */
export function buildOptionalTextField({ maxLength }) {
  return buildTextField({ maxLength })
    .transform((text) => text ?? '')
    .default('');
}

export function buildPhoneField() {
  return (
    buildTextField({ maxLength: MAX_PHONE_LENGTH })
      // A number copied from the phone's contacts carries invisible direction marks.
      .transform((text) => (isString(text) ? text.replace(/[\u200e\u200f\u202a-\u202e]/g, '') : text))
      .test({
        name: 'phone',
        message: 'Enter a phone number like +1 212 555 0100.',
        skipAbsent: true,
        test: (text) => PHONE_PATTERN.test(text),
      })
  );
}

/** A `search` query parameter. The empty string, its default, matches everything. */
export function buildSearchField() {
  return buildOptionalTextField({ maxLength: MAX_SEARCH_LENGTH });
}

/** An integer, given as a number or as the digits that a form field or query string holds. */
export function buildIntegerField({ min, max }) {
  return mixed((value) => Number.isInteger(value) && value >= min && value <= max)
    .transform(trimToNull)
    .transform((value) => (isString(value) && INTEGER_PATTERN.test(value) ? Number(value) : value))
    .nullable()
    .typeError(`Enter a whole number from ${min} to ${max.toLocaleString('en')}.`);
}

export function buildBooleanField() {
  const message = 'Choose yes or no.';
  return mixed((value) => typeof value === 'boolean')
    .transform((value) => BOOLEANS_BY_TEXT.get(value) ?? value)
    .nonNullable(message)
    .typeError(message);
}

export function buildEnumField(allowedValues) {
  const message = 'Choose one of the options.';
  return mixed((value) => allowedValues.includes(value))
    .nonNullable(message)
    .typeError(message);
}

export function buildIdField() {
  return mixed(isUuid)
    .transform((value) => (isString(value) ? value.toLowerCase() : value))
    .nullable()
    .typeError('Choose one from the list.');
}

export function buildListField(itemField, { maxCount, message, maxCountMessage = message }) {
  return (
    array(itemField)
      // yup validates and reports every item, even of a list that is too long. One extra item is enough to fail.
      .transform((value) => (Array.isArray(value) ? value.slice(0, maxCount + 1) : value))
      .nonNullable(message)
      .typeError(message)
      .max(maxCount, maxCountMessage)
  );
}

/** A list of distinct ids that defaults to empty. */
export function buildIdListField({ maxCount, maxCountMessage }) {
  const message = 'Choose from the list.';
  return buildListField(buildIdField().required(message), { maxCount, message, maxCountMessage })
    .test('distinct', 'Choose each one only once.', (ids = []) => new Set(ids).size === ids.length)
    .default(() => []);
}

/** A Date, given as a Date or as an ISO 8601 string with an offset. */
export function buildInstantField() {
  return mixed((value) => value instanceof Date && isValid(value))
    .transform((value) => (isInstantString(value) ? parseISO(value) : value))
    .nullable()
    .typeError('Choose a date and time.');
}

/** A `YYYY-MM-DD` string that names an existing day. */
export function buildCalendarDateField() {
  return mixed((value) => isString(value) && CALENDAR_DATE_PATTERN.test(value) && isValid(parseISO(value)))
    .nullable()
    .typeError('Choose a date.');
}
