import { object } from 'yup';
import { buildIntegerField, buildTextField } from './fields.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
const MAX_CURSOR_LENGTH = 4000;

/** The query of every list. Add a list's own filters with `.shape({ ... })`. */
export const pageQuerySchema = object({
  cursor: buildTextField({ maxLength: MAX_CURSOR_LENGTH }),
  limit: buildIntegerField({ min: 1, max: MAX_PAGE_SIZE })
    .default(DEFAULT_PAGE_SIZE)
    .required('Enter a page size.'),
});
