import { object } from 'yup';
import { buildEnumField, buildSearchField, buildTextField } from './fields.js';
import { pageQuerySchema } from './pagination.js';

const MAX_READER_NAME_LENGTH = 80;

export const readerSchema = object({
  name: buildTextField({ maxLength: MAX_READER_NAME_LENGTH }).required('Enter a name, such as Front door.'),
});

export const accessEventListQuerySchema = pageQuerySchema.shape({
  search: buildSearchField(),
  result: buildEnumField(['refused', 'all']).default('all'),
});
