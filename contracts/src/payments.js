import { mixed, object } from 'yup';
import { isString } from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const PAYMENT_DECLINED_CODE = 'payment_declined';
const CALENDAR_MONTH_PATTERN = /^2\d{3}-(0[1-9]|1[0-2])$/;

export const monthQuerySchema = object({
  month: mixed((value) => isString(value) && CALENDAR_MONTH_PATTERN.test(value))
    .typeError('Choose a month.')
    .required('Choose a month.'),
});

export const monthPageQuerySchema = pageQuerySchema.concat(monthQuerySchema);
