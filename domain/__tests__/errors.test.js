// Tests the API error type.
import { expect, test } from 'vitest';
import { ApiError, createFieldError } from '../errors.js';

test('takes the status and message from the catalogue', () => {
  expect(new ApiError('UNIT_ALREADY_REGISTERED')).toMatchObject({ status: 409, message: 'Unit already registered' });
});

test('keeps a code that the catalogue lacks, with the given status and message', () => {
  const error = new ApiError('NEWER_CODE', { status: 409, message: 'Refused' });

  expect(error).toMatchObject({ code: 'NEWER_CODE', status: 409, message: 'Refused' });
});

test('does not serialize its cause', () => {
  const error = new ApiError('UNIT_NOT_FOUND', { cause: new Error('Internal detail') });

  expect(JSON.stringify(error)).toBe('{"code":"UNIT_NOT_FOUND","message":"Unit not found"}');
});

test('createFieldError joins the distinct messages of its fields', () => {
  const fields = { serial: 'Enter the serial', capacityKwh: 'Enter a number', powerKw: 'Enter a number' };

  expect(createFieldError(fields)).toMatchObject({
    status: 400,
    message: 'Enter the serial. Enter a number',
    details: { fields },
  });
});
