// Tests the input schemas for signing in and for managing users.
import { expect, test } from 'vitest';
import {
  codeRequestSchema,
  codeVerificationSchema,
  invitationSchema,
  userChangesSchema,
} from '../../schemas/accounts.js';
import { getInvalidFields } from '../support/parsing.js';

const EMAIL = 'engineer@example.com';

test('trims the address and the code, and keeps leading zeros', () => {
  expect(codeVerificationSchema.parse({ email: ` ${EMAIL} `, code: ' 001234\n' })).toEqual({
    email: EMAIL,
    code: '001234',
  });
});

test.each(['', 'engineer', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'refuses the address %j',
  (email) => {
    expect(getInvalidFields(codeRequestSchema, { email })).toEqual(['email']);
  },
);

test.each(['12345', '1234567', '12345a', 123456])('refuses the code %j', (code) => {
  expect(getInvalidFields(codeVerificationSchema, { email: EMAIL, code })).toEqual(['code']);
});

test('an invitation needs a name and a known role', () => {
  expect(getInvalidFields(invitationSchema, { email: EMAIL, role: 'owner' })).toEqual(['name', 'role']);
});

test('an edit cannot change the address', () => {
  expect(userChangesSchema.parse({ email: EMAIL, active: false })).toStrictEqual({ active: false });
});
