import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizePhoneNumber } from './phone.js';

const CASES = [
  ['0803 000 0042', 'NG', '+2348030000042'],
  ['+234 0803 000 0042', 'NG', '+2348030000042'],
  ['2348030000042', 'NG', '+2348030000042'],
  ['\u202a+234 803-000-0042\u202c', 'GH', '+2348030000042'],
  ['07 00 00 00 42', 'CI', '+2250700000042'],
  ['01 97 00 00 42', 'BJ', '+2290197000042'],
  ['٠١٠٠٠٠٠٠٠٤٢', 'EG', '+201000000042'],
  ['0803 000', 'NG', null],
  ['', 'NG', null],
];

for (const [text, countryCode, expected] of CASES) {
  test(`normalizes "${text}" in ${countryCode} to ${expected}`, () => {
    assert.equal(normalizePhoneNumber(text, countryCode), expected);
  });
}
