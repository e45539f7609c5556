import { object } from 'yup';
import { buildTextField, isString } from './fields.js';
import { emailField, newPasswordField, passwordField } from './sessions.js';

export const ONE_TIME_CODE_LENGTH = 8;
export const ONE_TIME_CODE_LIFETIME_HOURS = 48;
const MAX_PERSON_NAME_LENGTH = 80;
const MAX_UNIT_TEXT_LENGTH = 80;
const MAX_CODE_TEXT_LENGTH = 40;

/** `k7mq-2xrd` and `K7MQ 2XRD` both become `K7MQ2XRD`. */
export function normalizeOneTimeCode(code) {
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export const personNameField = buildTextField({ maxLength: MAX_PERSON_NAME_LENGTH });

export const signUpSchema = object({
  name: personNameField.required('Enter your name.'),
  unit: buildTextField({ maxLength: MAX_UNIT_TEXT_LENGTH }).required('Enter your unit number.'),
  email: emailField,
  password: newPasswordField,
});

export const passwordResetSchema = object({
  email: emailField,
  code: buildTextField({ maxLength: MAX_CODE_TEXT_LENGTH })
    .transform((code) => (isString(code) ? normalizeOneTimeCode(code) : code))
    .required('Enter the code from your manager.'),
  password: newPasswordField,
});

export const passwordChangeSchema = object({
  currentPassword: passwordField.required('Enter your current password.'),
  newPassword: newPasswordField,
});
