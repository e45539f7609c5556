import { buildEnumField } from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const AUDIT_ACTIONS = [
  'account.approved',
  'account.rejected',
  'account.suspended',
  'account.reinstated',
  'account.role_changed',
  'account.transferred',
  'account.moved_out',
  'account.deleted',
  'account.invited',
  'account.code_issued',
  'keycard.revoked',
  'keycard.reissued',
  'reader.enrolled',
  'reader.revoked',
  'visitor.checked_in',
  'visitor.check_in_undone',
  'moderation.hidden',
  'moderation.restored',
  'moderation.removed',
  'booking.cancelled',
  'booking.refunded',
];

/** An action's category is the part before the dot. */
const AUDIT_CATEGORIES = AUDIT_ACTIONS.map((action) => action.split('.')[0]);

export const auditListQuerySchema = pageQuerySchema.shape({
  category: buildEnumField([...AUDIT_CATEGORIES, 'all']).default('all'),
});
