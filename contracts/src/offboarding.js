import { object } from 'yup';
import { passwordField } from './sessions.js';

export const accountDeletionSchema = object({ password: passwordField });
