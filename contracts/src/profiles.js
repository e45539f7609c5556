import { array, object } from 'yup';
import { personNameField } from './accounts.js';
import { buildBooleanField, buildEnumField, buildIdField, buildPhoneField } from './fields.js';
import { MUTABLE_NOTIFICATION_CATEGORIES } from './notifications.js';

const CATEGORY_LIST_MESSAGE = 'Choose from the list.';

export const profileDetailsSchema = object({
  name: personNameField.required('Enter your name.'),
  phone: buildPhoneField(),
  isUnitVisible: buildBooleanField(),
});

export const profileSchema = profileDetailsSchema.shape({
  avatarId: buildIdField(),
  mutedCategories: array(buildEnumField(MUTABLE_NOTIFICATION_CATEGORIES))
    .nonNullable(CATEGORY_LIST_MESSAGE)
    .typeError(CATEGORY_LIST_MESSAGE)
    .max(MUTABLE_NOTIFICATION_CATEGORIES.length, CATEGORY_LIST_MESSAGE),
});
