import { mixed, object } from 'yup';
import {
  buildBooleanField,
  buildCalendarDateField,
  buildEnumField,
  buildIdField,
  buildInstantField,
  buildIntegerField,
  buildOptionalTextField,
  buildTextField,
  isString,
} from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const AMENITY_SCENES = ['lounge', 'terrace', 'gym', 'pool', 'suite', 'meeting'];
export const MAX_FEE_CENTS = 100_000_000;
export const MAX_ADVANCE_DAYS = 730;
const MAX_NAME_LENGTH = 100;
const MAX_RULES_LENGTH = 5000;
const MAX_REASON_LENGTH = 300;
const MAX_BOOKING_COUNT = 100_000;
const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** An `HH:mm` string. `24:00` is stored as `00:00`. */
function buildClockTimeField() {
  return mixed((value) => isString(value) && CLOCK_TIME_PATTERN.test(value))
    .transform((value) => (value === '24:00' ? '00:00' : value))
    .typeError('Choose a time.');
}

export function buildReasonField() {
  return buildTextField({ maxLength: MAX_REASON_LENGTH }).default(null);
}

export const amenitySchema = object({
  name: buildTextField({ maxLength: MAX_NAME_LENGTH }).required('Enter a name.'),
  rules: buildOptionalTextField({ maxLength: MAX_RULES_LENGTH }),
  openTime: buildClockTimeField().required('Choose when it opens.'),
  closeTime: buildClockTimeField().required('Choose when it closes.'),
  slotMinutes: buildIntegerField({ min: 5, max: 24 * 60 }).required('Enter the length of a slot.'),
  capacity: buildIntegerField({ min: 1, max: MAX_BOOKING_COUNT }).required('Enter how many can book a slot.'),
  feeCents: buildIntegerField({ min: 0, max: MAX_FEE_CENTS }).default(0).required('Enter a fee, or 0.'),
  maxActivePerUser: buildIntegerField({ min: 1, max: MAX_BOOKING_COUNT }).required('Enter a limit.'),
  cancelHours: buildIntegerField({ min: 0, max: 365 * 24 }).required('Enter the hours of notice, or 0.'),
  maxAdvanceDays: buildIntegerField({ min: 1, max: MAX_ADVANCE_DAYS })
    .default(365)
    .required('Enter a number of days.'),
  scene: buildEnumField(AMENITY_SCENES).default('lounge'),
  imageId: buildIdField().default(null),
});

export const amenityListQuerySchema = pageQuerySchema.shape({
  includeArchived: buildBooleanField().default(false),
});

export const slotListQuerySchema = object({ date: buildCalendarDateField().required('Choose a date.') });

export const closureSchema = object({
  start: buildInstantField().required('Choose when it closes.'),
  end: buildInstantField()
    .required('Choose when it reopens.')
    .test({
      name: 'afterStart',
      message: 'It must reopen after it closes.',
      skipAbsent: true,
      test: (end, { parent }) => !(parent.start instanceof Date) || end > parent.start,
    }),
  reason: buildReasonField(),
});

/** Without `start` and `end`, the period is unbounded. */
export const affectedBookingsQuerySchema = pageQuerySchema.shape({
  start: buildInstantField().default(null),
  end: buildInstantField().default(null),
});
