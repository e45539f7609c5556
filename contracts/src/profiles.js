import { object } from 'yup';
import { personNameField } from './accounts.js';
import {
  buildBooleanField,
  buildEnumField,
  buildIdField,
  buildListField,
  buildPhoneField,
} from './fields.js';
import { MUTABLE_NOTIFICATION_CATEGORIES } from './notifications.js';

export const profileDetailsSchema = object({
  name: personNameField.required('Enter your name.'),
  phone: buildPhoneField(),
  isUnitVisible: buildBooleanField(),
});

export const profileSchema = profileDetailsSchema.shape({
  avatarId: buildIdField(),
  mutedCategories: buildListField(buildEnumField(MUTABLE_NOTIFICATION_CATEGORIES), {
    maxCount: MUTABLE_NOTIFICATION_CATEGORIES.length,
    message: 'Choose from the list.',
  }),
});
