import { object } from 'yup';
import {
  buildBooleanField,
  buildEnumField,
  buildIntegerField,
  buildSearchField,
  buildTextField,
  isString,
} from './fields.js';
import { pageQuerySchema } from './pagination.js';

const MIN_FLOOR = -20;
const MAX_FLOOR = 999;
export const MAX_IMPORT_MEGABYTES = 1;
/** The most units that one import or one generation can hold. */
export const MAX_UNIT_BATCH_SIZE = 10_000;
const MAX_LABEL_LENGTH = 40;
const MAX_PREFIX_LENGTH = 20;
const MAX_UNITS_PER_FLOOR = 99;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

// `position` counts from 1 on each floor, and `sequenceNumber` from 1 on the first floor.
const LABEL_FORMATTERS = {
  floor_letter: ({ floor, position }) => `${floor}${LETTERS[position - 1]}`,
  floor_number: ({ floor, position }) => `${floor}${String(position).padStart(2, '0')}`,
  floor_hyphen_number: ({ floor, position }) => `${floor}-${position}`,
  sequence: ({ sequenceNumber }) => String(sequenceNumber),
};

/** Collapses whitespace and drops zero-width spaces, so that labels which look equal are equal. */
function normalizeLabel(value) {
  if (!isString(value)) {
    return value;
  }
  const label = value.replaceAll('\u200b', '').replace(/\s+/g, ' ').trim();
  return label || null;
}

const floorField = buildIntegerField({ min: MIN_FLOOR, max: MAX_FLOOR }).required('Enter the floor.');

export const unitSchema = object({
  label: buildTextField({ maxLength: MAX_LABEL_LENGTH })
    .transform(normalizeLabel)
    .required('Enter the unit number.'),
  floor: floorField,
});

function findLayoutError({ firstFloor, lastFloor, unitsPerFloor, pattern }) {
  if (![firstFloor, lastFloor, unitsPerFloor].every(Number.isInteger)) {
    return null;
  }
  if (lastFloor < firstFloor) {
    return { path: 'lastFloor', message: `Enter ${firstFloor} or higher.` };
  }
  if (pattern === 'floor_letter' && unitsPerFloor > LETTERS.length) {
    return { path: 'pattern', message: `Letters cover ${LETTERS.length} units a floor. Choose numbers.` };
  }
  if ((lastFloor - firstFloor + 1) * unitsPerFloor > MAX_UNIT_BATCH_SIZE) {
    return { path: 'unitsPerFloor', message: 'Add at most 10,000 units at a time.' };
  }
  return null;
}

export const unitLayoutSchema = object({
  firstFloor: floorField,
  lastFloor: floorField,
  unitsPerFloor: buildIntegerField({ min: 1, max: MAX_UNITS_PER_FLOOR }).required(
    'Enter how many units a floor has.',
  ),
  pattern: buildEnumField(Object.keys(LABEL_FORMATTERS)).default('floor_letter'),
  prefix: buildTextField({ maxLength: MAX_PREFIX_LENGTH }).transform(normalizeLabel).default(null),
  skipsFloor13: buildBooleanField().default(false),
}).test('layout', (layout, { createError }) => {
  const error = findLayoutError(layout);
  return error ? createError(error) : true;
});

export const unitListQuerySchema = pageQuerySchema.shape({ search: buildSearchField() });

export const unitImportQuerySchema = object({ dryRun: buildBooleanField().default(false) });

/** Returns the `{ label, floor }` of every unit of a valid `unitLayoutSchema` value, lowest floor first. */
export function expandUnitLayout({ firstFloor, lastFloor, unitsPerFloor, pattern, prefix, skipsFloor13 }) {
  const formatLabel = LABEL_FORMATTERS[pattern];
  const units = [];
  for (let floor = firstFloor; floor <= lastFloor; floor += 1) {
    if (floor === 13 && skipsFloor13) {
      continue;
    }
    for (let position = 1; position <= unitsPerFloor; position += 1) {
      const label = formatLabel({ floor, position, sequenceNumber: units.length + 1 });
      units.push({ label: `${prefix ?? ''}${label}`, floor });
    }
  }
  return units;
}
