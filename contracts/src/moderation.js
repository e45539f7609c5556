import { object } from 'yup';
import { buildEnumField, buildIdField, buildTextField } from './fields.js';

const MODERATION_TARGET_TYPES = ['post', 'listing'];
export const AUTO_HIDE_REPORT_COUNT = 3;
const MAX_REASON_LENGTH = 500;

export const reportSchema = object({
  targetType: buildEnumField(MODERATION_TARGET_TYPES).required('Choose what to report.'),
  targetId: buildIdField().required('Choose what to report.'),
  reason: buildTextField({ maxLength: MAX_REASON_LENGTH }).default(null),
});
