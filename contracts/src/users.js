import { object } from 'yup';
import { personNameField } from './accounts.js';
import { buildEnumField, buildIdField, buildIdListField, buildSearchField } from './fields.js';
import { pageQuerySchema } from './pagination.js';
import { STAFF_ROLES, USER_ROLES, USER_STATUSES } from './roles.js';
import { emailField } from './sessions.js';

const MAX_BULK_APPROVAL_COUNT = 500;

export const residentListQuerySchema = pageQuerySchema.shape({ search: buildSearchField() });

export const userListQuerySchema = pageQuerySchema.shape({
  search: buildSearchField(),
  status: buildEnumField([...USER_STATUSES, 'all']).default('all'),
  group: buildEnumField(['residents', 'team', 'all']).default('all'),
});

export const userAssignmentSchema = object({
  role: buildEnumField(USER_ROLES),
  unitId: buildIdField(),
});

export const unitTransferSchema = object({ unitId: buildIdField().required('Choose a unit.') });

export const bulkApprovalSchema = object({
  userIds: buildIdListField({
    maxCount: MAX_BULK_APPROVAL_COUNT,
    maxCountMessage: `Approve at most ${MAX_BULK_APPROVAL_COUNT} people at a time.`,
  }).min(1, 'Choose who to approve.'),
});

export const invitationSchema = object({
  name: personNameField.required('Enter their name.'),
  email: emailField.required('Enter their email.'),
  role: buildEnumField(STAFF_ROLES).default('staff'),
});
