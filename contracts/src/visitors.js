import { addHours, addMinutes, isAfter } from 'date-fns';
import { object } from 'yup';
import {
  buildEnumField,
  buildIdField,
  buildInstantField,
  buildSearchField,
  buildTextField,
} from './fields.js';
import { pageQuerySchema } from './pagination.js';

const VISITOR_TYPES = ['guest', 'delivery'];
export const PASS_CODE_LENGTH = 6;
export const MAX_VISIT_ADVANCE_DAYS = 30;
export const CHECK_IN_UNDO_MINUTES = 5;
const MAX_VISITOR_NAME_LENGTH = 100;
const MAX_VISITOR_NOTE_LENGTH = 500;

const visitorDetailsSchema = object({
  name: buildTextField({ maxLength: MAX_VISITOR_NAME_LENGTH }).required('Enter the visitor’s name.'),
  type: buildEnumField(VISITOR_TYPES).required('Choose guest or delivery.'),
  note: buildTextField({ maxLength: MAX_VISITOR_NOTE_LENGTH }).default(null),
});

export const visitorSchema = visitorDetailsSchema.shape({
  windowStart: buildInstantField().required('Choose when the visit starts.'),
  windowEnd: buildInstantField().required('Choose when the visit ends.'),
});

export const walkInSchema = visitorDetailsSchema.shape({
  unitId: buildIdField().required('Choose the unit they are visiting.'),
});

export const visitorListQuerySchema = pageQuerySchema.shape({
  period: buildEnumField(['upcoming', 'past']).default('upcoming'),
});

export const deskListQuerySchema = pageQuerySchema.shape({
  search: buildSearchField(),
  status: buildEnumField(['expected', 'checked_in', 'all']).default('all'),
});

/** Returns messages by field name for a window that breaks a rule at `now`, or null for a valid one. */
export function findVisitWindowErrors({ windowStart, windowEnd }, now) {
  if (!isAfter(windowEnd, windowStart)) {
    return { windowEnd: 'The visit must end after it starts.' };
  }
  if (!isAfter(windowEnd, now)) {
    return { windowEnd: 'That time has already passed.' };
  }
  if (isAfter(windowStart, addHours(now, MAX_VISIT_ADVANCE_DAYS * 24))) {
    return { windowStart: `A visit can start at most ${MAX_VISIT_ADVANCE_DAYS} days from now.` };
  }
  return null;
}

export function canUndoCheckIn(visitor, now) {
  return (
    visitor.status === 'checked_in' && !isAfter(now, addMinutes(visitor.checkedInAt, CHECK_IN_UNDO_MINUTES))
  );
}
