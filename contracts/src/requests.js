import { object } from 'yup';
import { buildBooleanField, buildEnumField, buildIdField, buildTextField } from './fields.js';
import { pageQuerySchema } from './pagination.js';
import { buildPhotoIdsField } from './uploads.js';

export const REQUEST_CATEGORIES = ['plumbing', 'electrical', 'appliance', 'hvac', 'other'];
const REQUEST_PRIORITIES = ['normal', 'urgent'];
export const REQUEST_STATUSES = ['submitted', 'in_progress', 'on_hold', 'completed', 'cancelled'];
export const MAX_REQUEST_PHOTO_COUNT = 3;
export const MAX_REQUEST_COMMENT_LENGTH = 2000;
const MAX_DESCRIPTION_LENGTH = 5000;

const NEXT_STATUSES_BY_STATUS = {
  submitted: ['in_progress', 'cancelled'],
  in_progress: ['on_hold', 'completed'],
  on_hold: ['in_progress', 'completed'],
  completed: [],
  cancelled: [],
};

export function isValidStatusTransition(currentStatus, nextStatus) {
  return NEXT_STATUSES_BY_STATUS[currentStatus].includes(nextStatus);
}

export function isClosedStatus(status) {
  return status === 'completed' || status === 'cancelled';
}

/** The fields of the form. Staff set `residentId` to file a request for a resident. */
export const requestDetailsSchema = object({
  category: buildEnumField(REQUEST_CATEGORIES).required('Choose the kind of problem.'),
  description: buildTextField({ maxLength: MAX_DESCRIPTION_LENGTH }).required('Describe the problem.'),
  entryAllowed: buildBooleanField().default(false),
  priority: buildEnumField(REQUEST_PRIORITIES).default('normal'),
  residentId: buildIdField().default(null),
});

/** Without an `id` the server generates one, and a replay creates a second request. */
export const requestSchema = requestDetailsSchema.shape({
  id: buildIdField(),
  photoIds: buildPhotoIdsField(MAX_REQUEST_PHOTO_COUNT),
});

export const requestListQuerySchema = pageQuerySchema.shape({
  status: buildEnumField(REQUEST_STATUSES),
  assigneeId: buildIdField(),
});

export const requestStatusSchema = object({
  status: buildEnumField(REQUEST_STATUSES).required('Choose a status.'),
});

/** A null `assigneeId` removes the assignee. */
export const requestAssignmentSchema = object({
  assigneeId: buildIdField().defined('Choose a staff member.'),
});

export const requestCommentSchema = object({
  text: buildTextField({ maxLength: MAX_REQUEST_COMMENT_LENGTH }).required('Write a comment.'),
});
