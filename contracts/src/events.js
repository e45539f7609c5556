import { isAfter } from 'date-fns';
import { object } from 'yup';
import { buildEnumField, buildInstantField, buildIntegerField, buildTextField } from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const EVENT_SCENES = ['lounge', 'party', 'kitchen', 'meeting', 'gym', 'terrace'];
export const DEFAULT_EVENT_SCENE = 'lounge';

const MAX_TITLE_LENGTH = 120;
const MAX_PLACE_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 4000;
const MAX_CAPACITY = 100_000;

export const eventSchema = object({
  title: buildTextField({ maxLength: MAX_TITLE_LENGTH }).required('Give the event a title.'),
  place: buildTextField({ maxLength: MAX_PLACE_LENGTH }).required('Enter where it takes place.'),
  description: buildTextField({ maxLength: MAX_DESCRIPTION_LENGTH }).default(null),
  scene: buildEnumField(EVENT_SCENES).default(DEFAULT_EVENT_SCENE),
  start: buildInstantField().required('Choose when the event starts.'),
  end: buildInstantField().required('Choose when the event ends.'),
  capacity: buildIntegerField({ min: 1, max: MAX_CAPACITY }).default(null),
});

export const eventListQuerySchema = pageQuerySchema.shape({
  period: buildEnumField(['upcoming', 'past']).default('upcoming'),
});

export function hasEventEnded(event, now) {
  return !isAfter(event.end, now);
}

/** Returns messages by field name for times that break a rule at `now`, or null for valid ones. */
export function findEventTimeErrors(event, now) {
  if (!isAfter(event.end, event.start)) {
    return { end: 'The event must end after it starts.' };
  }
  if (hasEventEnded(event, now)) {
    return { end: 'That time has already passed.' };
  }
  return null;
}

export function isEventFull({ capacity, rsvpCount }) {
  return capacity !== null && rsvpCount >= capacity;
}
