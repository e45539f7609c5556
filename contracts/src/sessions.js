import { mixed, object } from 'yup';
import { buildTextField, countCharacters, isStorableText, isString } from './fields.js';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 200;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const emailField = buildTextField({ maxLength: MAX_EMAIL_LENGTH })
  .transform((email) => (isString(email) ? email.toLowerCase() : email))
  .required('Enter your email.')
  .test(
    'email',
    'Enter an email like name@example.com.',
    (email) => email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email),
  );

/** An existing password. It is not trimmed, because spaces are part of a password. */
export const passwordField = mixed(isStorableText)
  .transform((password) => (password === '' ? null : password))
  .typeError('Use ordinary text here.')
  .required('Enter your password.')
  .test(
    'maxLength',
    `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
    (password) => countCharacters(password) <= MAX_PASSWORD_LENGTH,
  );

export const newPasswordField = passwordField
  .required('Choose a password.')
  .test(
    'minLength',
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
  );

export const signInSchema = object({ email: emailField, password: passwordField });

export const refreshTokenSchema = object({
  refreshToken: buildTextField({ maxLength: MAX_TOKEN_LENGTH }).required('Please sign in again.'),
});
