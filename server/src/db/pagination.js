import { isInstantString, isStorableText, isUuid } from '@fanlight/contracts/fields';
import { MalformedRequestError } from '../errors.js';
import { queryRows } from './query.js';

const MAX_INTEGER = 2 ** 31 - 1;

function isSqlInteger(value) {
  return Number.isInteger(value) && Math.abs(value) <= MAX_INTEGER;
}

/** Only the format that `encodeCursor` writes. PostgreSQL refuses some offsets and fractions that ISO 8601 parsers accept. */
function isUtcInstant(value) {
  return isInstantString(value) && new Date(value).toJSON() === value;
}

// Key types. `initialValue` sorts before every row, so the first page runs the same SQL as later pages.
export const TIME_ASCENDING = { initialValue: '-infinity', isValid: isUtcInstant };
export const TIME_DESCENDING = { initialValue: 'infinity', isValid: isUtcInstant };
export const INTEGER_ASCENDING = { initialValue: -MAX_INTEGER, isValid: isSqlInteger };
export const INTEGER_DESCENDING = { initialValue: MAX_INTEGER, isValid: isSqlInteger };
export const TEXT_ASCENDING = { initialValue: '', isValid: isStorableText };
export const ID_TIEBREAK = { initialValue: '00000000-0000-0000-0000-000000000000', isValid: isUuid };

function encodeCursor(row, keyset) {
  const keyValues = Object.keys(keyset).map((propertyName) => row[propertyName]);
  return Buffer.from(JSON.stringify(keyValues)).toString('base64url');
}

function parseCursorJson(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw new MalformedRequestError();
  }
}

function decodeCursor(cursor, keyset) {
  const keyTypes = Object.values(keyset);
  if (!cursor) {
    return keyTypes.map((keyType) => keyType.initialValue);
  }
  const keyValues = parseCursorJson(cursor);
  const isValid =
    Array.isArray(keyValues) &&
    keyValues.length === keyTypes.length &&
    keyTypes.every((keyType, index) => keyType.isValid(keyValues[index]));
  if (!isValid) {
    throw new MalformedRequestError();
  }
  return keyValues;
}

/**
 * Returns one keyset page as `{ items, nextCursor }`.
 *
 * `keyset` maps each ORDER BY column, by its camelCase name in the result, to its key type.
 * The statement's parameters are `values`, then one for each key, then the LIMIT.
 */
export async function queryPage(database, text, values, { keyset, page }) {
  const keyValues = decodeCursor(page.cursor, keyset);
  const rows = await queryRows(database, text, [...values, ...keyValues, page.limit + 1]);
  const items = rows.slice(0, page.limit);
  return { items, nextCursor: rows.length > page.limit ? encodeCursor(items.at(-1), keyset) : null };
}

export function mapPage(page, mapItem) {
  return { ...page, items: page.items.map((item) => mapItem(item)) };
}
