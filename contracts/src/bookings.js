import { subHours } from 'date-fns';
import { object } from 'yup';
import { buildReasonField } from './amenities.js';
import {
  buildBooleanField,
  buildCalendarDateField,
  buildEnumField,
  buildIdField,
  buildInstantField,
} from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const PAYMENT_HOLD_MINUTES = 10;

export const bookingSchema = object({
  amenityId: buildIdField().required('Choose an amenity.'),
  start: buildInstantField().required('Choose a time.'),
});

export const cancellationSchema = object({ reason: buildReasonField() });

export const bookingListQuerySchema = pageQuerySchema.shape({
  filter: buildEnumField(['all', 'upcoming', 'past', 'cancelled']).default('all'),
  includeCounts: buildBooleanField().default(false),
});

/** `date` defaults to today in the building's zone. */
export const dayBookingsQuerySchema = pageQuerySchema.shape({ date: buildCalendarDateField() });

export function getCancelDeadline(amenity, start) {
  return subHours(start, amenity.cancelHours);
}
