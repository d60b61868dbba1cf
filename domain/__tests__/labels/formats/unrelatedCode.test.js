// Tests the detection of codes that label no product.
import { expect, test } from 'vitest';

import { isUnitLabel, parseScanPayload } from '../../../labels/index.js';

const UNRELATED_PAYLOADS = [
  'WIFI:T:nopass;S:SiteOffice;;',
  'BEGIN:VCARD\nVERSION:3.0\nORG:Service desk\nSN:Desk\nEND:VCARD',
  'MECARD:N:Service desk;;',
  'mailto:service@example.com',
  'tel:+1-555-0100',
  'SMSTO:5550100:Unit arrived',
  'geo:53.55,9.99',
  'https://example.com',
  'https://example.com/en-gb/?utm_source=label',
  'http://example.com/index.html',
  'www.example.com',
];

test.each(UNRELATED_PAYLOADS)('returns no fields for %j', (payload) => {
  expect(parseScanPayload(payload)).toStrictEqual({ serial: null });
});

test.each(UNRELATED_PAYLOADS)('isUnitLabel(%j) is false', (payload) => {
  expect(isUnitLabel(payload)).toBe(false);
});
