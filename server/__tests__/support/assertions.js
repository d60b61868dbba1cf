// Assertions on the responses of the test API client.
import { expect } from 'vitest';

export function expectApiError(response, status, code) {
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
}

/** Expects a 400 response that names `fieldName` and no other field. */
export function expectFieldError(response, fieldName) {
  expectApiError(response, 400, 'INVALID_INPUT');
  expect(Object.keys(response.body.details.fields)).toEqual([fieldName]);
}

/** Returns an object that maps each HTTP status to the number of `responses` that have it. */
export function countStatuses(responses) {
  const countsByStatus = {};
  for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}

export function getIds(records) {
  return records.map(({ id }) => id);
}
