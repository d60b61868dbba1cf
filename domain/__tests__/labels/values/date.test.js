// Tests date parsing.
import { expect, test } from 'vitest';

import { parseDate } from '../../../labels/values/date.js';

test.each([
  '2025-11-24',
  '2025/11/24',
  '20251124',
  '2025年11月24日',
  '2025-11-24T23:30:00-08:00',
  '24.11.2025',
  '11/24/2025',
  '24-NOV-2025',
  'November 24, 2025',
])('reads %s as 2025-11-24', (text) => {
  expect(parseDate(text)).toBe('2025-11-24');
});

test('reads a date whose day equals its month', () => {
  expect(parseDate('5/5/2025')).toBe('2025-05-05');
});

test.each(['04/11/2025', '04.11.2025', '24/11/25', '251124', '2025-11', '2025-02-29', '0001-01-01', '24 Foo 2025'])(
  'returns null for %s',
  (text) => {
    expect(parseDate(text)).toBeNull();
  },
);
