import { object } from 'yup';
import { buildBooleanField, buildIdField, buildTextField } from './fields.js';

const MAX_UPDATE_TITLE_LENGTH = 150;
const MAX_UPDATE_BODY_LENGTH = 10_000;

export const updateSchema = object({
  title: buildTextField({ maxLength: MAX_UPDATE_TITLE_LENGTH }).required('Enter a title.'),
  body: buildTextField({ maxLength: MAX_UPDATE_BODY_LENGTH }).required('Write what residents need to know.'),
  urgent: buildBooleanField().default(false),
  imageId: buildIdField().default(null),
});
