// Input schemas for signing in and for managing users.
import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH } from '../limits.js';
import { ROLES } from '../permissions.js';
import { createBooleanSchema, createTextSchema } from './fields.js';

const MAX_EMAIL_LENGTH = 254;
const CODE_MESSAGE = 'Enter the six-digit code';

const emailSchema = createTextSchema('e-mail address', MAX_EMAIL_LENGTH).check(z.email('Enter a valid e-mail address'));

export const roleSchema = z.enum(ROLES, 'Choose a role');

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string(CODE_MESSAGE)
    .trim()
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE),
});

export const invitationSchema = z.object({ email: emailSchema, name: createTextSchema('name'), role: roleSchema });

export const userChangesSchema = invitationSchema
  .omit({ email: true })
  .extend({ active: createBooleanSchema('active') })
  .partial();
